import { useAuth } from "../../context/AuthContext";
import { useUpdatedSearchCount } from "../../hooks/useSavedSearches";
import { Screen } from "../shared/Screen";
import { ScreenHeader } from "../shared/ScreenHeader";
import { SegmentedControl } from "../shared/SegmentedControl";
import { SignedOutState } from "../shared/SignedOutState";
import { FavouriteList } from "./FavouriteList";
import { SavedSearchList } from "./SavedSearchList";

export function SavedScreen({ navigation, route }) {
  const { isSignedIn } = useAuth();
  const updatedSearchCount = useUpdatedSearchCount();
  const section = route.params?.section === "searches" ? "searches" : "spaces";

  if (!isSignedIn) {
    return (
      <Screen>
        <ScreenHeader title="Saved" variant="tab" />
        <SignedOutState
          icon="heart"
          title="Keep a shortlist"
          message="Save spaces, compare them side by side and hear when a new one matches your search."
        />
      </Screen>
    );
  }

  const sectionOptions = [
    { value: "spaces", label: "Spaces" },
    {
      value: "searches",
      label: updatedSearchCount > 0 ? `Searches · ${updatedSearchCount}` : "Searches",
    },
  ];

  return (
    <Screen>
      <ScreenHeader title="Saved" variant="tab">
        <SegmentedControl
          options={sectionOptions}
          value={section}
          onChange={(nextSection) => navigation.setParams({ section: nextSection })}
        />
      </ScreenHeader>
      {section === "spaces" ? <FavouriteList /> : <SavedSearchList />}
    </Screen>
  );
}
