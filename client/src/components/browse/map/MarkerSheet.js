import BottomSheet, { BottomSheetFlatList } from "@gorhom/bottom-sheet";
import { StyleSheet } from "react-native";
import { useFormatters } from "../../../context/FormattersContext";
import { useMarkerListings } from "../../../hooks/useListingSearch";
import { colors, radius, shadows, spacing } from "../../../theme/theme";
import { flattenPages } from "../../../utils/pagination";
import { ErrorNotice } from "../../shared/ErrorNotice";
import { Notice } from "../../shared/Notice";
import { SheetHandle, SheetHeader } from "../../shared/SheetHeader";
import { MarkerCard, MarkerCardSkeleton } from "./MarkerCard";

/**
 * The listings behind the selected marker: one card, or a paginated list when several share a
 * coordinate. It is not modal, so the map stays usable and the sheet remains after going back.
 */
export function MarkerSheet({ filter, selection, onListingView, onHeightChange, onClose }) {
  const { formatCount } = useFormatters();
  const query = useMarkerListings(filter, selection.bounds);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching && !query.isError) query.fetchNextPage();
  }

  const header =
    selection.listingCount > 1 ? (
      <SheetHeader
        title={`${formatCount(selection.listingCount, "space")} at this address`}
        onClose={onClose}
      />
    ) : (
      <SheetHandle />
    );

  return (
    <BottomSheet
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      enablePanDownToClose
      handleComponent={null}
      backgroundComponent={null}
      onClose={onClose}
      style={styles.sheet}
    >
      <BottomSheetFlatList
        testID="marker-listings"
        data={flattenPages(query.data)}
        renderItem={({ item }) => <MarkerCard listing={item} onOpen={onListingView} />}
        ListHeaderComponent={header}
        stickyHeaderIndices={[0]}
        ListFooterComponent={<LoadStatus query={query} />}
        onEndReached={loadNextPage}
        onContentSizeChange={(_width, height) => onHeightChange(height)}
        contentContainerStyle={styles.content}
      />
    </BottomSheet>
  );
}

function LoadStatus({ query }) {
  if (query.isError) {
    const retryRequest = query.isFetchNextPageError ? query.fetchNextPage : query.refetch;
    return <ErrorNotice error={query.error} onRetry={() => retryRequest()} style={styles.notice} />;
  }
  if (query.isPaused) {
    return (
      <Notice
        tone="warning"
        icon="wifi-off"
        message="This will load as soon as you're back online."
        style={styles.notice}
      />
    );
  }
  if (query.isPending || query.isFetchingNextPage) return <MarkerCardSkeleton />;
  if (flattenPages(query.data).length === 0) {
    return (
      <Notice icon="info" message="This space is no longer available." style={styles.notice} />
    );
  }
  return null;
}

const styles = StyleSheet.create({
  sheet: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
    ...shadows.floating,
  },
  content: { paddingBottom: spacing.sm },
  notice: { marginHorizontal: spacing.gutter, marginVertical: spacing.md },
});
