import { StyleSheet, View } from "react-native";
import { radius, spacing } from "../../theme/theme";
import { Skeleton } from "../shared/Skeleton";
import { SkeletonGroup } from "../shared/SkeletonGroup";

const LINE_WIDTHS = ["90%", "55%", "45%", "60%", "40%", "50%"];

export function CompareSkeleton() {
  return (
    <SkeletonGroup style={styles.columns}>
      <SkeletonColumn />
      <SkeletonColumn />
    </SkeletonGroup>
  );
}

function SkeletonColumn() {
  return (
    <View style={styles.column}>
      <Skeleton height={116} borderRadius={radius.control} />
      {LINE_WIDTHS.map((width) => (
        <Skeleton key={width} width={width} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row", gap: spacing.md, padding: spacing.gutter },
  column: { flex: 1, gap: spacing.xxl },
});
