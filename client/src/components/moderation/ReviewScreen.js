import { StyleSheet, View } from "react-native";
import { useReview } from "../../hooks/useModeration";
import { colors, radius, spacing } from "../../theme/theme";
import { AppText } from "../shared/AppText";
import { QueryContent } from "../shared/QueryContent";
import { ScreenHeader } from "../shared/ScreenHeader";
import { Skeleton } from "../shared/Skeleton";
import { SkeletonGroup } from "../shared/SkeletonGroup";
import { ModeratorScreen } from "./ModeratorScreen";

/** Loads the review of one item, and renders `children(review)` below its queue position. */
export function ReviewScreen({ title, itemType, id, children }) {
  const query = useReview(itemType, id);
  const queue = query.data?.queue;

  const positionText = queue?.position ? (
    <AppText variant="bodySmall" color={colors.textSecondary}>
      {queue.position} of {queue.itemCount}
    </AppText>
  ) : null;

  return (
    <ModeratorScreen header={<ScreenHeader title={title} action={positionText} />}>
      <QueryContent query={query} skeleton={<ReviewSkeleton hasPhotos={itemType === "listing"} />}>
        {children}
      </QueryContent>
    </ModeratorScreen>
  );
}

function ReviewSkeleton({ hasPhotos }) {
  return (
    <SkeletonGroup style={styles.skeleton}>
      {hasPhotos && (
        <>
          <View style={styles.photos}>
            <Skeleton width={210} height={140} borderRadius={radius.control} />
            <Skeleton width={210} height={140} borderRadius={radius.control} />
          </View>
          <Skeleton width="75%" height={20} />
          <Skeleton width="90%" height={14} />
        </>
      )}
      <Skeleton height={130} borderRadius={radius.card} />
      <Skeleton height={200} borderRadius={radius.card} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, gap: spacing.md, padding: spacing.gutter, overflow: "hidden" },
  photos: { flexDirection: "row", gap: spacing.sm },
});
