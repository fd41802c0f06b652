import { StyleSheet, View } from "react-native";
import { radius, sizes, spacing } from "../../theme/theme";
import { Card } from "../shared/Card";
import { Skeleton } from "../shared/Skeleton";
import { SkeletonGroup } from "../shared/SkeletonGroup";

const CARD_COUNT = 3;

export function ViewingSkeleton() {
  return (
    <SkeletonGroup style={styles.list}>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index}>
          <Skeleton width="60%" height={18} />
          <View style={styles.listing}>
            <Skeleton
              width={sizes.thumbnail}
              height={sizes.thumbnail}
              borderRadius={radius.control}
            />
            <View style={styles.lines}>
              <Skeleton width="85%" />
              <Skeleton width="55%" height={12} />
            </View>
          </View>
          <Skeleton height={sizes.touchTarget} borderRadius={radius.control} />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, gap: spacing.md, padding: spacing.gutter, overflow: "hidden" },
  listing: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
