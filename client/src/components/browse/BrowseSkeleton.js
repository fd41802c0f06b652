import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme/theme";
import { Card } from "../shared/Card";
import { Skeleton } from "../shared/Skeleton";
import { SkeletonGroup } from "../shared/SkeletonGroup";
import { CARD_PHOTO_ASPECT_RATIO } from "./ListingCard";

/** The loading layout of a count and the `ListingCard`s below it. */
export function BrowseSkeleton() {
  return (
    <SkeletonGroup style={styles.list}>
      <Skeleton width={96} style={styles.count} />
      <CardSkeleton />
      <CardSkeleton />
    </SkeletonGroup>
  );
}

function CardSkeleton() {
  return (
    <Card style={styles.card}>
      <Skeleton height="auto" borderRadius={0} style={styles.photo} />
      <View style={styles.lines}>
        <Skeleton width="40%" height={20} />
        <Skeleton width="84%" />
        <Skeleton width="60%" height={14} />
        <Skeleton width="45%" height={14} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, gap: spacing.md, padding: spacing.gutter, overflow: "hidden" },
  count: { marginBottom: spacing.xs },
  card: { gap: 0, padding: 0, overflow: "hidden" },
  photo: { aspectRatio: CARD_PHOTO_ASPECT_RATIO },
  lines: { gap: spacing.sm, padding: spacing.lg },
});
