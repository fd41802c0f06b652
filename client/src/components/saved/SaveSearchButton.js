import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useDevice } from "../../context/DeviceContext";
import { useSnackbar } from "../../context/SnackbarContext";
import { useIsNarrowScreen } from "../../hooks/useIsNarrowScreen";
import { useRequireOnline } from "../../hooks/useRequireOnline";
import { useRequireSignIn } from "../../hooks/useRequireSignIn";
import { useCreateSavedSearch, useSavedSearches } from "../../hooks/useSavedSearches";
import { getFilterKey, suggestSearchName } from "../../utils/savedSearches";
import { Button } from "../shared/Button";
import { TextButton } from "../shared/TextButton";
import { SearchNameSheet } from "./SearchNameSheet";

/** Saves Browse's `search`. `variant` is text, for a result header, or button, for an empty state. */
export function SaveSearchButton({ search: { filter, placeLabel }, variant = "text" }) {
  const navigation = useNavigation();
  const { playHaptic } = useDevice();
  const showSnackbar = useSnackbar();
  const requireOnline = useRequireOnline();
  const requireSignIn = useRequireSignIn();
  const { data: savedSearches = [] } = useSavedSearches();
  const createMutation = useCreateSavedSearch();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const filterKey = getFilterKey(filter);
  const isSaved = savedSearches.some((entry) => getFilterKey(entry.filter) === filterKey);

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

  const SaveControl = variant === "button" ? AlertButton : HeaderButton;

  return (
    <>
      <SaveControl
        isSaved={isSaved}
        icon={isSaved ? "check" : "bell"}
        onPress={isSaved ? openSavedSearches : openSheet}
      />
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

function AlertButton({ isSaved, ...buttonProps }) {
  const label = isSaved ? "Search saved" : "Tell me when one is listed";
  return <Button variant="secondary" label={label} {...buttonProps} />;
}

function HeaderButton({ isSaved, ...buttonProps }) {
  const isNarrow = useIsNarrowScreen();
  const label = isSaved ? "Search saved" : "Save search";
  const shortLabel = isSaved ? "Saved" : "Save";
  return (
    <TextButton label={isNarrow ? shortLabel : label} accessibilityLabel={label} {...buttonProps} />
  );
}
