import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../../context/FormattersContext";
import { colors, radius, spacing } from "../../../theme/theme";
import { describeLocation, describeSpace } from "../../../utils/listingCardText";
import { SaveButton } from "../../saved/SaveButton";
import { AppText } from "../../shared/AppText";
import { ListingPhoto } from "../../shared/ListingPhoto";
import { Skeleton } from "../../shared/Skeleton";
import { SkeletonGroup } from "../../shared/SkeletonGroup";
import { ListingBadges } from "../ListingBadges";
import { ListingHeadline } from "../ListingHeadline";
import { ListingLink } from "../ListingLink";

const PHOTO_SIZE = 104;

/** The horizontal form of `ListingCard`, for the sheet over the map. */
export const MarkerCard = memo(function MarkerCard({ listing, onOpen }) {
  const formatters = useFormatters();

  return (
    <View>
      <ListingLink listing={listing} onOpen={onOpen} style={styles.card}>
        <ListingPhoto url={listing.thumbnailUrl} style={styles.photo} />
        <View style={styles.text}>
          <ListingHeadline
            listing={listing}
            titleLineCount={1}
            showBasis={listing.priceBasis === "per_person"}
            priceStyle={styles.price}
          />
          <AppText variant="bodySmall" color={colors.textSecondary} numberOfLines={1}>
            {describeSpace(listing, formatters)}
          </AppText>
          <AppText variant="bodySmall" color={colors.textSecondary} numberOfLines={1}>
            {describeLocation(listing, formatters)}
          </AppText>
          <ListingBadges listing={listing} style={styles.badges} />
        </View>
      </ListingLink>
      <View style={styles.saveButton}>
        <SaveButton listingId={listing.id} variant="plain" />
      </View>
    </View>
  );
});

export function MarkerCardSkeleton() {
  return (
    <SkeletonGroup style={styles.card}>
      <Skeleton width={PHOTO_SIZE} height={116} borderRadius={radius.control} />
      <View style={[styles.text, styles.skeletonLines]}>
        <Skeleton width="50%" height={20} />
        <Skeleton width="90%" />
        <Skeleton width="70%" height={14} />
      </View>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  photo: { width: PHOTO_SIZE, minHeight: PHOTO_SIZE, borderRadius: radius.control },
  text: { flex: 1 },
  price: { justifyContent: "flex-start", marginRight: spacing.xxxl },
  badges: { marginTop: spacing.xs },
  saveButton: { position: "absolute", top: 0, right: spacing.xs },
  skeletonLines: { justifyContent: "center", gap: spacing.md },
});
