import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../context/FormattersContext";
import { colors, spacing } from "../../theme/theme";
import { describePriceBasis } from "../../utils/listingCardText";
import { AppText } from "../shared/AppText";

/** "$5,200 / month" with what the price covers beside it, or below it when `stacked`. */
export function ListingPrice({ listing, stacked = false, showBasis = true, style }) {
  const formatters = useFormatters();

  return (
    <View style={[!stacked && styles.row, style]}>
      <AppText variant="heading" style={styles.price}>
        {formatters.formatPrice(listing.price)}
        <AppText variant="bodySmall" color={colors.textSecondary} style={styles.period}>
          {` / ${listing.pricePeriod}`}
        </AppText>
      </AppText>
      {showBasis && (
        <AppText variant="caption" color={colors.textSecondary}>
          {describePriceBasis(listing, formatters)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.sm,
  },
  price: { fontSize: 20, lineHeight: 26 },
  period: { lineHeight: 26, letterSpacing: 0 },
});
