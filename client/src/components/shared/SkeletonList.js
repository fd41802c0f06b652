import { StyleSheet, View } from "react-native";
import { radius, sizes, spacing } from "../../theme/theme";
import { Card } from "./Card";
import { Skeleton } from "./Skeleton";
import { SkeletonGroup } from "./SkeletonGroup";

/** The loading layout of a list of cards, each with a thumbnail and two lines. */
export function SkeletonList({ rowCount = 5 }) {
  return (
    <SkeletonGroup style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.card}>
          <Skeleton
            width={sizes.thumbnail}
            height={sizes.thumbnail}
            borderRadius={radius.control}
          />
          <View style={styles.lines}>
            <Skeleton width="80%" />
            <Skeleton width="50%" height={12} />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, gap: spacing.md, padding: spacing.gutter, overflow: "hidden" },
  card: { flexDirection: "row", alignItems: "center" },
  lines: { flex: 1, gap: spacing.sm },
});
