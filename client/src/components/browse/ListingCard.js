import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../context/FormattersContext";
import { colors, radius, shadows, spacing } from "../../theme/theme";
import { describeLocation, describeSpace } from "../../utils/listingCardText";
import { SaveButton } from "../saved/SaveButton";
import { AppText } from "../shared/AppText";
import { Icon } from "../shared/Icon";
import { ListingPhoto } from "../shared/ListingPhoto";
import { ListingBadges } from "./ListingBadges";
import { ListingHeadline } from "./ListingHeadline";
import { ListingLink } from "./ListingLink";

export const CARD_PHOTO_ASPECT_RATIO = 16 / 9;

/** A search result. Children appear below the text, outside the pressable area. */
export const ListingCard = memo(function ListingCard({ listing, onOpen, children }) {
  const formatters = useFormatters();

  return (
    <View style={styles.card}>
      <ListingLink listing={listing} onOpen={onOpen}>
        <ListingPhoto url={listing.thumbnailUrl} style={styles.photo} />
        <View style={styles.text}>
          <ListingHeadline listing={listing} titleLineCount={2} />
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
      <View style={styles.saveButton}>
        <SaveButton listingId={listing.id} variant="floating" />
      </View>
      {children}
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
  location: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  locationText: { flex: 1 },
});
