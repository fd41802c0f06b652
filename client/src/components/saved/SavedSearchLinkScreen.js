import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useAuth } from "../../context/AuthContext";
import { useOpenSavedSearch } from "../../hooks/useOpenSavedSearch";
import { useSavedSearches } from "../../hooks/useSavedSearches";
import { EmptyState } from "../shared/EmptyState";
import { QueryContent } from "../shared/QueryContent";
import { Screen } from "../shared/Screen";
import { ScreenHeader } from "../shared/ScreenHeader";
import { SignedOutState } from "../shared/SignedOutState";
import { SkeletonList } from "../shared/SkeletonList";

/** The target of an alert's link or notification. It loads the search and passes it to Browse. */
export function SavedSearchLinkScreen({ navigation, route }) {
  const { isSignedIn } = useAuth();
  const query = useSavedSearches();
  const openSavedSearch = useOpenSavedSearch();
  const savedSearch = query.data?.find(({ id }) => id === route.params.savedSearchId);
  // The sign-in screens can still be above this one when the search loads.
  const canOpen = useIsFocused() && savedSearch !== undefined;

  const openSearch = useEffectEvent(() => openSavedSearch(savedSearch));
  useEffect(() => {
    if (canOpen) openSearch();
  }, [canOpen]);

  function renderResult() {
    if (savedSearch || query.isFetching) return <SkeletonList />;
    return (
      <EmptyState
        icon="bell-off"
        tone="neutral"
        title="Search not found"
        message="This search was deleted, or belongs to another account."
        actionLabel="See my searches"
        onAction={() =>
          navigation.popTo("Tabs", { screen: "Saved", params: { section: "searches" } })
        }
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title="Saved search" />
      {isSignedIn ? (
        <QueryContent query={query}>{renderResult}</QueryContent>
      ) : (
        <SignedOutState
          icon="bell"
          title="See your new matches"
          message="Sign in to open this saved search."
        />
      )}
    </Screen>
  );
}
