import { StyleSheet } from "react-native";
import { radius, spacing } from "../../theme/theme";
import { Skeleton } from "../shared/Skeleton";
import { SkeletonGroup } from "../shared/SkeletonGroup";

export function ThreadSkeleton() {
  return (
    <SkeletonGroup style={styles.thread}>
      <Skeleton width="70%" height={60} borderRadius={radius.card} style={styles.own} />
      <Skeleton width="75%" height={60} borderRadius={radius.card} />
      <Skeleton width="45%" height={44} borderRadius={radius.card} />
      <Skeleton width="55%" height={44} borderRadius={radius.card} style={styles.own} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  thread: {
    flex: 1,
    justifyContent: "flex-end",
    gap: spacing.md,
    padding: spacing.gutter,
    overflow: "hidden",
  },
  own: { alignSelf: "flex-end" },
});
