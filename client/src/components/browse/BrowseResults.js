import { useCallback, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useListingSearch, useSearchSummary } from "../../hooks/useListingSearch";
import { colors } from "../../theme/theme";
import { OfflineBanner } from "../shared/OfflineBanner";
import { BrowseList } from "./BrowseList";
import { BrowseMap } from "./map/BrowseMap";
import { TileErrorBanner } from "./map/TileErrorBanner";

/** The results of `search`. The map covers the list, which thereby keeps its scroll offset. */
export function BrowseResults({ search, onSearchChange }) {
  /** @type {["list" | "map" | "tileError", Function]} */
  const [viewMode, setViewMode] = useState("list");
  const [viewedListingIds, setViewedListingIds] = useState(() => new Set());
  const listingsQuery = useListingSearch(search);
  const summaryQuery = useSearchSummary(search.filter);

  const markListingViewed = useCallback(
    (listingId) => setViewedListingIds((listingIds) => new Set(listingIds).add(listingId)),
    [],
  );
  const showList = () => setViewMode("list");
  const viewProps = { search, summaryQuery, onSearchChange, onListingView: markListingViewed };

  // With neither matches nor bounds the map has no position, and the list offers the next step.
  const hasMapPosition = Boolean(search.filter.bounds) || summaryQuery.data?.listingCount !== 0;
  const isMapVisible = viewMode === "map" && hasMapPosition;

  return (
    <View style={styles.fill}>
      <View
        collapsable={false}
        accessibilityElementsHidden={isMapVisible}
        importantForAccessibility={isMapVisible ? "no-hide-descendants" : "auto"}
        style={styles.fill}
      >
        {viewMode === "tileError" ? (
          <TileErrorBanner onDismiss={showList} />
        ) : (
          listingsQuery.data && <OfflineBanner message="Offline. Showing your last results." />
        )}
        <BrowseList
          {...viewProps}
          listingsQuery={listingsQuery}
          onShowMap={() => setViewMode("map")}
        />
      </View>
      {isMapVisible && (
        <View style={[StyleSheet.absoluteFill, styles.map]}>
          <BrowseMap
            {...viewProps}
            viewedListingIds={viewedListingIds}
            onShowList={showList}
            onTileError={() => setViewMode("tileError")}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  map: { backgroundColor: colors.page },
});
