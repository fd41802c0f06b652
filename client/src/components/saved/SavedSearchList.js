import { useNavigation } from "@react-navigation/native";
import { useSavedSearches } from "../../hooks/useSavedSearches";
import { EmptyState } from "../shared/EmptyState";
import { OfflineBanner } from "../shared/OfflineBanner";
import { QueryContent } from "../shared/QueryContent";
import { ScreenScrollView } from "../shared/ScreenScrollView";
import { SavedSearchCard } from "./SavedSearchCard";

export function SavedSearchList() {
  const navigation = useNavigation();
  const query = useSavedSearches();

  function renderSearches(savedSearches) {
    if (savedSearches.length === 0) {
      return (
        <EmptyState
          icon="bell"
          title="No saved searches"
          message="Set your filters in Browse and tap Save search to hear about new spaces first."
          actionLabel="Start a search"
          onAction={() => navigation.navigate("Browse")}
        />
      );
    }
    return (
      <ScreenScrollView onRefresh={query.refetch}>
        {savedSearches.map((savedSearch) => (
          <SavedSearchCard key={savedSearch.id} savedSearch={savedSearch} />
        ))}
      </ScreenScrollView>
    );
  }

  return (
    <>
      {query.data && <OfflineBanner />}
      <QueryContent query={query}>{renderSearches}</QueryContent>
    </>
  );
}
