import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../context/FormattersContext";
import { colors, radius, sizes, spacing } from "../../theme/theme";
import { AVAILABILITY_LABELS } from "../../utils/listingLabels";
import { AppText } from "./AppText";
import { ListingPhoto } from "./ListingPhoto";
import { Touchable } from "./Touchable";

/**
 * A listing reference: thumbnail, title, `subtitle` (default: the price) and a `trailing` element.
 * A listing that is being updated or is unavailable says so.
 */
export function ListingRow({ listing, subtitle, trailing, onPress, style, ...containerProps }) {
  const { formatPriceWithPeriod } = useFormatters();
  const Container = onPress ? Touchable : View;
  const availabilityLabel = AVAILABILITY_LABELS[listing.availability];
  const detail =
    subtitle ?? (listing.price && formatPriceWithPeriod(listing.price, listing.pricePeriod));

  return (
    <Container onPress={onPress} style={[styles.row, style]} {...containerProps}>
      <ListingPhoto url={listing.thumbnailUrl} style={styles.thumbnail} />
      <View style={styles.text}>
        <AppText variant="subheading" numberOfLines={1}>
          {listing.title}
        </AppText>
        {detail ? (
          <AppText variant="bodySmall" color={colors.textSecondary} numberOfLines={2}>
            {detail}
          </AppText>
        ) : null}
        {availabilityLabel && (
          <AppText variant="captionStrong" color={colors.warning}>
            {availabilityLabel}
          </AppText>
        )}
      </View>
      {trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  thumbnail: { width: sizes.thumbnail, height: sizes.thumbnail, borderRadius: radius.control },
  text: { flex: 1 },
});
