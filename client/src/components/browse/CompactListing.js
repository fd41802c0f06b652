import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useFormatters } from "../../context/FormattersContext";
import { colors, opacity, radius, spacing } from "../../theme/theme";
import { describeLocation, describeSpace } from "../../utils/listingCardText";
import { AVAILABILITY_LABELS } from "../../utils/listingLabels";
import { AppText } from "../shared/AppText";
import { Badge } from "../shared/Badge";
import { ListingPhoto } from "../shared/ListingPhoto";
import { ListingPrice } from "./ListingPrice";

export const COMPACT_PHOTO_WIDTH = "32%";

// With enlarged text, a price no longer fits beside the photo below this width.
const MIN_ROW_WIDTH = 250;
const AVAILABILITY_TONES = { updating: "warning", unavailable: "neutral" };

/**
 * A photo beside a listing's facts, with children below them. `listing` is a search result, or the
 * reference of a listing that is not available, which says so in place of its price.
 */
export function CompactListing({ listing, titleLineCount = 2, children }) {
  const formatters = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  const isRow = width / fontScale >= MIN_ROW_WIDTH;
  const availabilityLabel = AVAILABILITY_LABELS[listing.availability];
  const isAvailable = availabilityLabel === undefined;

  return (
    <View style={[styles.listing, isRow && styles.row]}>
      <ListingPhoto
        url={listing.thumbnailUrl}
        style={[styles.photo, !isAvailable && styles.dimmed]}
      />
      <View style={[styles.text, isRow && styles.rowText]}>
        <View style={styles.headline}>
          <AppText variant="label" numberOfLines={titleLineCount}>
            {listing.title}
          </AppText>
          {isAvailable ? (
            <ListingPrice
              listing={listing}
              caption={listing.priceBasis === "per_person" ? "Per person" : null}
              style={styles.firstLine}
            />
          ) : (
            <Badge
              label={availabilityLabel}
              tone={AVAILABILITY_TONES[listing.availability]}
              style={styles.firstLine}
            />
          )}
        </View>
        {isAvailable && (
          <AppText variant="caption" color={colors.textSecondary}>
            {describeSpace(listing, formatters)}
          </AppText>
        )}
        <AppText variant="caption" color={colors.textSecondary} numberOfLines={1}>
          {describeLocation(listing, formatters)}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  listing: { gap: spacing.md },
  row: { flexDirection: "row" },
  photo: { width: COMPACT_PHOTO_WIDTH, minHeight: 88, borderRadius: radius.control },
  dimmed: { opacity: opacity.disabled },
  text: { gap: 2 },
  rowText: { flex: 1 },
  // Reversed, so that a screen reader starts with the title.
  headline: { flexDirection: "column-reverse", gap: 2 },
  // Leaves room for the parent's save button.
  firstLine: { marginRight: spacing.xxxl },
});
