import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../context/FormattersContext";
import { addPriceBasis } from "../../services/listingPricing";
import { colors, radius, sizes, spacing } from "../../theme/theme";
import { describePrice } from "../../utils/listingCardText";
import {
  LISTING_STATUSES,
  describeMissingFields,
  getListingTitle,
  isListingComplete,
  prefixUnitCode,
} from "../../utils/ownListings";
import { AppText } from "../shared/AppText";
import { Badge } from "../shared/Badge";
import { ListingPhoto } from "../shared/ListingPhoto";

/** Cover, title, unit code and status, with the price or with what the listing still needs. */
export function MyListingSummary({ listing }) {
  const formatters = useFormatters();
  const { photos, status, submitErrors } = listing;
  const isComplete = isListingComplete(listing);
  const detail = isComplete
    ? describePrice(addPriceBasis(listing), formatters)
    : describeMissingFields(submitErrors);

  return (
    <View style={styles.row}>
      <ListingPhoto url={photos[0]?.thumbnailUrl} style={styles.thumbnail} />
      <View style={styles.text}>
        <AppText variant="subheading" numberOfLines={2}>
          {getListingTitle(listing)}
        </AppText>
        <View style={styles.detailRow}>
          <AppText
            variant="bodySmall"
            color={isComplete ? colors.textSecondary : colors.warning}
            style={styles.detail}
          >
            {prefixUnitCode(listing, detail)}
          </AppText>
          <Badge {...LISTING_STATUSES[status]} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  thumbnail: { width: sizes.thumbnail, height: sizes.thumbnail, borderRadius: radius.control },
  text: { flex: 1, gap: 2 },
  detailRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  detail: { flexShrink: 1 },
});
