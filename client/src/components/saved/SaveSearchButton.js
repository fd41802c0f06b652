import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useDevice } from "../../context/DeviceContext";
import { useSnackbar } from "../../context/SnackbarContext";
import { useRequireOnline } from "../../hooks/useRequireOnline";
import { useRequireSignIn } from "../../hooks/useRequireSignIn";
import { useCreateSavedSearch, useSavedSearches } from "../../hooks/useSavedSearches";
import { colors } from "../../theme/theme";
import { getFilterKey, suggestSearchName } from "../../utils/savedSearches";
import { Button } from "../shared/Button";
import { IconButton } from "../shared/IconButton";
import { TextButton } from "../shared/TextButton";
import { SearchNameSheet } from "./SearchNameSheet";

const BUTTONS_BY_VARIANT = {
  text: TextButton,
  icon: (props) => <IconButton color={colors.primary} iconSize={20} {...props} />,
  button: (props) => <Button variant="secondary" {...props} />,
};

/**
 * Saves `filter`, which has the shape of the API's SearchFilter. `variant` is text or icon, for a
 * result header, or button, for an empty state.
 */
export function SaveSearchButton({ filter, placeLabel = null, variant = "text" }) {
  const navigation = useNavigation();
  const { playHaptic } = useDevice();
  const showSnackbar = useSnackbar();
  const requireOnline = useRequireOnline();
  const requireSignIn = useRequireSignIn();
  const { data: savedSearches = [] } = useSavedSearches();
  const createMutation = useCreateSavedSearch();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const filterKey = getFilterKey(filter);
  const isSaved = savedSearches.some((search) => getFilterKey(search.filter) === filterKey);

  const openSheet = () => requireOnline(() => requireSignIn(() => setIsSheetVisible(true)));
  const openSavedSearches = () => navigation.navigate("Saved", { section: "searches" });

  function handleSaved() {
    setIsSheetVisible(false);
    playHaptic("success");
    showSnackbar("Saved. We'll tell you about new matches.", {
      actionLabel: "View",
      onAction: openSavedSearches,
    });
  }

  const VariantButton = BUTTONS_BY_VARIANT[variant];
  const saveLabel = variant === "button" ? "Tell me when one is listed" : "Save search";
  const buttonProps = isSaved
    ? { icon: "check", label: "Search saved", onPress: openSavedSearches }
    : { icon: "bell", label: saveLabel, onPress: openSheet };

  return (
    <>
      <VariantButton {...buttonProps} />
      <SearchNameSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title="Save this search"
        hint="You get a notification when a new space matches, and at most one email a day."
        subjectKey={filterKey}
        initialText={suggestSearchName(filter, placeLabel)}
        submitLabel="Save and get alerts"
        mutation={createMutation}
        onSubmit={(name) =>
          createMutation.mutate({ name, filter, placeLabel }, { onSuccess: handleSaved })
        }
      />
    </>
  );
}
