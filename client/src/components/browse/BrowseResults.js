import { useCallback, useState } from "react";
import { StyleSheet } from "react-native";
import { useSearchSummary } from "../../hooks/useListingSearch";
import { colors, spacing } from "../../theme/theme";
import { Banner } from "../shared/Banner";
import { IconButton } from "../shared/IconButton";
import { BrowseList } from "./BrowseList";
import { BrowseMap } from "./map/BrowseMap";

/** The results of `search`, as the list or the map. */
export function BrowseResults({ search, onSearchChange }) {
  /** @type {["list" | "map" | "mapFailed", Function]} */
  const [viewMode, setViewMode] = useState("list");
  const [viewedListingIds, setViewedListingIds] = useState(() => new Set());
  const summaryQuery = useSearchSummary(search.filter);

  const markListingViewed = useCallback(
    (listingId) => setViewedListingIds((listingIds) => new Set(listingIds).add(listingId)),
    [],
  );
  const handleTileError = useCallback(() => setViewMode("mapFailed"), []);
  const showList = () => setViewMode("list");
  const viewProps = { search, summaryQuery, onSearchChange, onListingView: markListingViewed };

  // With neither matches nor bounds the map has no position, and the list offers the next step.
  const hasMapPosition = Boolean(search.filter.bounds) || summaryQuery.data?.listingCount !== 0;
  if (viewMode === "map" && hasMapPosition) {
    return (
      <BrowseMap
        {...viewProps}
        viewedListingIds={viewedListingIds}
        onShowList={showList}
        onTileError={handleTileError}
      />
    );
  }
  return (
    <>
      {viewMode === "mapFailed" && (
        <Banner
          icon="map"
          message="The map couldn't load. Showing the list."
          trailing={
            <IconButton
              icon="x"
              iconSize={18}
              label="Dismiss notice"
              color={colors.warning}
              onPress={showList}
              style={styles.dismissButton}
            />
          }
        />
      )}
      <BrowseList {...viewProps} onShowMap={() => setViewMode("map")} />
    </>
  );
}

const styles = StyleSheet.create({
  dismissButton: { marginRight: -spacing.md },
});
