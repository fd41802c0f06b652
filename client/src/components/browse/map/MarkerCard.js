import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { radius, spacing } from "../../../theme/theme";
import { SaveButton } from "../../saved/SaveButton";
import { Skeleton } from "../../shared/Skeleton";
import { SkeletonGroup } from "../../shared/SkeletonGroup";
import { COMPACT_PHOTO_WIDTH, CompactListing } from "../CompactListing";
import { ListingBadges } from "../ListingBadges";
import { ListingLink } from "../ListingLink";

/** A search result in the sheet over the map. */
export const MarkerCard = memo(function MarkerCard({ listing, onOpen }) {
  return (
    <View>
      <ListingLink listing={listing} onOpen={onOpen} style={styles.card}>
        <CompactListing listing={listing} titleLineCount={1}>
          <ListingBadges listing={listing} style={styles.badges} />
        </CompactListing>
      </ListingLink>
      <SaveButton listingId={listing.id} variant="plain" style={styles.saveButton} />
    </View>
  );
});

export function MarkerCardSkeleton() {
  return (
    <SkeletonGroup style={[styles.card, styles.skeleton]}>
      <Skeleton width={COMPACT_PHOTO_WIDTH} height={112} borderRadius={radius.control} />
      <View style={styles.skeletonLines}>
        <Skeleton width="50%" height={20} />
        <Skeleton width="90%" />
        <Skeleton width="70%" height={14} />
      </View>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  badges: { marginTop: 2 },
  saveButton: { position: "absolute", top: 0, right: spacing.xs },
  skeleton: { flexDirection: "row", gap: spacing.md },
  skeletonLines: { flex: 1, justifyContent: "center", gap: spacing.md },
});
