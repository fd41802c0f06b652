import { useScrollToTop } from "@react-navigation/native";
import { useCallback, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { useIsOnline } from "../../hooks/useIsOnline";
import { sizes, spacing } from "../../theme/theme";
import { ErrorNotice } from "../shared/ErrorNotice";
import { PaginatedList } from "../shared/PaginatedList";
import { BrowseSkeleton } from "./BrowseSkeleton";
import { FloatingButton } from "./FloatingButton";
import { ListingCard } from "./ListingCard";
import { NoResults } from "./NoResults";
import { ResultsHeader } from "./ResultsHeader";

/** The results as cards, with the button that switches to the map. */
export function BrowseList({
  search,
  listingsQuery,
  summaryQuery,
  onSearchChange,
  onListingView,
  onShowMap,
}) {
  const isOnline = useIsOnline();
  const listRef = useRef(null);
  useScrollToTop(listRef);
  const hasResults = listingsQuery.data?.pages[0].items.length > 0;

  const renderCard = useCallback(
    ({ item }) => <ListingCard listing={item} onOpen={onListingView} />,
    [onListingView],
  );
  const refreshResults = () => Promise.all([listingsQuery.refetch(), summaryQuery.refetch()]);

  const header = (
    <>
      {listingsQuery.isRefetchError && isOnline && (
        <ErrorNotice
          error={listingsQuery.error}
          onRetry={refreshResults}
          style={styles.refreshError}
        />
      )}
      <ResultsHeader
        search={search}
        listingCount={summaryQuery.data?.listingCount}
        onSearchChange={onSearchChange}
      />
    </>
  );

  return (
    <View style={styles.container}>
      <PaginatedList
        // Another search starts at the top.
        key={JSON.stringify(search)}
        ref={listRef}
        testID="browse-list"
        query={listingsQuery}
        renderItem={renderCard}
        onRefresh={refreshResults}
        ListHeaderComponent={header}
        skeleton={<BrowseSkeleton />}
        empty={
          <NoResults search={search} summaryQuery={summaryQuery} onSearchChange={onSearchChange} />
        }
        contentStyle={styles.content}
      />
      {hasResults && (
        <FloatingButton icon="map" label="Map" bottom={spacing.lg} onPress={onShowMap} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  // The bottom padding lets the last card scroll clear of the Map button.
  content: { paddingTop: 0, paddingBottom: sizes.touchTarget + spacing.xxxl },
  refreshError: { marginTop: spacing.md },
});
