import { StyleSheet, View } from "react-native";
import { padBounds } from "../../../services/device/maps/mapGeometry";
import { spacing } from "../../../theme/theme";
import { QueryContent } from "../../shared/QueryContent";
import { Skeleton } from "../../shared/Skeleton";
import { SkeletonGroup } from "../../shared/SkeletonGroup";
import { FloatingButton } from "../FloatingButton";
import { ResultsMap } from "./ResultsMap";

/** The map view, shown once its position is known: the search's bounds, or its matches' extent. */
export function BrowseMap({ search, summaryQuery, onShowList, ...mapProps }) {
  const summary = summaryQuery.data;
  const searchBounds = search.filter.bounds ?? (summary?.bounds && padBounds(summary.bounds));

  if (searchBounds) {
    return (
      <ResultsMap
        search={search}
        searchBounds={searchBounds}
        listingCount={summary?.listingCount}
        onShowList={onShowList}
        {...mapProps}
      />
    );
  }
  const skeleton = (
    <SkeletonGroup style={styles.fill}>
      <Skeleton height="100%" borderRadius={0} />
    </SkeletonGroup>
  );
  return (
    <View style={styles.fill}>
      <QueryContent query={summaryQuery} skeleton={skeleton}>
        {() => skeleton}
      </QueryContent>
      <FloatingButton icon="list" label="List" bottom={spacing.lg} onPress={onShowList} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
