import { useState } from "react";
import { StyleSheet } from "react-native";
import { padBounds } from "../../../services/device/maps/mapGeometry";
import { spacing } from "../../../theme/theme";
import { isDeepEqual } from "../../../utils/isDeepEqual";
import { QueryContent } from "../../shared/QueryContent";
import { Skeleton } from "../../shared/Skeleton";
import { SkeletonGroup } from "../../shared/SkeletonGroup";
import { FloatingButton } from "../FloatingButton";
import { ResultsMap } from "./ResultsMap";

/** The map view, shown once its position is known. */
export function BrowseMap(mapProps) {
  const { search, summaryQuery, onShowList } = mapProps;
  const searchBounds = useSearchBounds(search.filter, summaryQuery.data);

  if (searchBounds) return <ResultsMap {...mapProps} searchBounds={searchBounds} />;

  const skeleton = (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton height="100%" borderRadius={0} />
    </SkeletonGroup>
  );
  return (
    <>
      <QueryContent query={summaryQuery} skeleton={skeleton}>
        {() => skeleton}
      </QueryContent>
      <FloatingButton icon="list" label="List" bottom={spacing.lg} onPress={onShowList} />
    </>
  );
}

/**
 * Returns the filter's bounds, or the extent of its matches. The previous value remains while
 * `summary` loads, so that a filter change does not remount the native map.
 */
function useSearchBounds(filter, summary) {
  const currentBounds = filter.bounds ?? (summary?.bounds && padBounds(summary.bounds));
  const [bounds, setBounds] = useState(currentBounds);
  if (currentBounds && !isDeepEqual(currentBounds, bounds)) setBounds(currentBounds);
  return bounds;
}

const styles = StyleSheet.create({
  skeleton: { flex: 1 },
});
