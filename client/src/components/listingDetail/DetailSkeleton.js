import { StyleSheet, View } from "react-native";
import { radius, sizes, spacing } from "../../theme/theme";
import { Skeleton } from "../shared/Skeleton";
import { SkeletonGroup } from "../shared/SkeletonGroup";
import { CAROUSEL_ASPECT_RATIO } from "./PhotoCarousel";

/** The loading layout of a whole listing. */
export function ListingSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height="auto" borderRadius={0} style={styles.photo} />
      <View style={[styles.lines, styles.body]}>
        <Skeleton width="85%" height={28} />
        <Skeleton width="55%" />
        <Skeleton height={60} borderRadius={radius.control} />
        <DetailLines />
      </View>
    </SkeletonGroup>
  );
}

/** The loading layout of what a search result lacks: the provider and the description. */
export function DetailSkeleton() {
  return (
    <SkeletonGroup style={styles.lines}>
      <DetailLines />
    </SkeletonGroup>
  );
}

function DetailLines() {
  return (
    <>
      <View style={styles.provider}>
        <Skeleton width={sizes.touchTarget} height={sizes.touchTarget} borderRadius={radius.full} />
        <Skeleton width="35%" />
      </View>
      <Skeleton />
      <Skeleton />
      <Skeleton width="70%" />
    </>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: CAROUSEL_ASPECT_RATIO },
  body: { padding: spacing.gutter },
  lines: { gap: spacing.md },
  provider: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    marginBottom: spacing.sm,
  },
});
