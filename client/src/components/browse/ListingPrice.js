import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../context/FormattersContext";
import { colors, spacing } from "../../theme/theme";
import { AppText } from "../shared/AppText";

/** "$5,200 / month", followed by an optional `caption` that says what the price covers. */
export function ListingPrice({ listing, caption, style }) {
  const { formatPrice } = useFormatters();

  return (
    <View style={[styles.row, style]}>
      <AppText variant="heading" style={styles.price}>
        {formatPrice(listing.price)}
        <AppText variant="bodySmall" color={colors.textSecondary} style={styles.period}>
          {` /\u00a0${listing.pricePeriod}`}
        </AppText>
      </AppText>
      {caption ? (
        <AppText variant="caption" color={colors.textSecondary}>
          {caption}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
  price: { fontSize: 20, lineHeight: 26 },
  period: { lineHeight: 26, letterSpacing: 0 },
});
