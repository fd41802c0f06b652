import { StyleSheet, View } from "react-native";
import { radius, sizes, spacing } from "../../theme/theme";
import { Skeleton } from "../shared/Skeleton";
import { SkeletonGroup } from "../shared/SkeletonGroup";

/** The loading layout of the provider and description, and with `includesSummary` of the rest. */
export function DetailSkeleton({ includesSummary = false }) {
  return (
    <SkeletonGroup style={[styles.group, includesSummary && styles.padded]}>
      {includesSummary && (
        <>
          <Skeleton height={220} borderRadius={radius.card} />
          <Skeleton width="85%" height={28} />
          <Skeleton width="55%" />
          <Skeleton height={60} borderRadius={radius.control} />
        </>
      )}
      <View style={styles.provider}>
        <Skeleton width={sizes.touchTarget} height={sizes.touchTarget} borderRadius={radius.full} />
        <Skeleton width="35%" />
      </View>
      <Skeleton />
      <Skeleton />
      <Skeleton width="70%" />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
  padded: { padding: spacing.gutter },
  provider: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    marginBottom: spacing.sm,
  },
});
