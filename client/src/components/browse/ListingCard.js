import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../context/FormattersContext";
import { colors, radius, shadows, spacing } from "../../theme/theme";
import { describeLocation, describePriceBasis, describeSpace } from "../../utils/listingCardText";
import { SaveButton } from "../saved/SaveButton";
import { AppText } from "../shared/AppText";
import { Icon } from "../shared/Icon";
import { ListingPhoto } from "../shared/ListingPhoto";
import { ListingBadges } from "./ListingBadges";
import { ListingLink } from "./ListingLink";
import { ListingPrice } from "./ListingPrice";

export const CARD_PHOTO_ASPECT_RATIO = 16 / 9;

/** A search result in the list. */
export const ListingCard = memo(function ListingCard({ listing, onOpen }) {
  const formatters = useFormatters();

  return (
    <View style={styles.card}>
      <ListingLink listing={listing} onOpen={onOpen}>
        <ListingPhoto url={listing.thumbnailUrl} style={styles.photo} />
        <View style={styles.text}>
          <View style={styles.headline}>
            <AppText variant="subheading" numberOfLines={2}>
              {listing.title}
            </AppText>
            <ListingPrice
              listing={listing}
              caption={describePriceBasis(listing, formatters)}
              style={styles.price}
            />
          </View>
          <AppText variant="bodySmall" color={colors.textSecondary}>
            {describeSpace(listing, formatters)}
          </AppText>
          <View style={styles.location}>
            <Icon name="map-pin" size={13} color={colors.textSecondary} />
            <AppText
              variant="bodySmall"
              color={colors.textSecondary}
              numberOfLines={1}
              style={styles.locationText}
            >
              {describeLocation(listing, formatters)}
            </AppText>
          </View>
        </View>
        <ListingBadges listing={listing} isOverPhoto style={styles.badges} />
      </ListingLink>
      <SaveButton listingId={listing.id} variant="floating" style={styles.saveButton} />
    </View>
  );
});

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, backgroundColor: colors.card, ...shadows.card },
  photo: {
    aspectRatio: CARD_PHOTO_ASPECT_RATIO,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  badges: { position: "absolute", top: spacing.md, left: spacing.md, right: 64 },
  saveButton: { position: "absolute", top: spacing.sm, right: spacing.sm },
  text: { gap: 2, padding: spacing.lg, paddingTop: spacing.md },
  // Reversed, so that a screen reader starts with the title.
  headline: { flexDirection: "column-reverse", gap: 2 },
  price: { justifyContent: "space-between" },
  location: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  locationText: { flex: 1 },
});
