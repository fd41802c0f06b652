import { StyleSheet, View } from "react-native";
import { radius, sizes, spacing } from "../../theme/theme";
import { Skeleton } from "../shared/Skeleton";
import { SkeletonGroup } from "../shared/SkeletonGroup";

const ROW_COUNT = 7;

export function InboxSkeleton() {
  return (
    <SkeletonGroup style={styles.list}>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton
            width={sizes.thumbnail}
            height={sizes.thumbnail}
            borderRadius={radius.control}
          />
          <View style={styles.lines}>
            <Skeleton width="35%" />
            <Skeleton width="90%" height={12} />
            <Skeleton width="60%" height={10} />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, overflow: "hidden" },
  row: { flexDirection: "row", alignItems: "center", gap: spacing.lg, padding: spacing.gutter },
  lines: { flex: 1, gap: spacing.sm },
});
