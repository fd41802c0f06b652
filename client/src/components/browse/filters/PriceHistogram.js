import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../../context/FormattersContext";
import { colors, spacing } from "../../../theme/theme";
import { AppText } from "../../shared/AppText";

const BAR_MAX_HEIGHT = 48;
const BAR_MIN_HEIGHT = 3;
export const HISTOGRAM_HEIGHT = 68;

function isBucketInRange(bucket, priceMin, priceMax) {
  return (bucket.priceMax ?? Infinity) > priceMin && bucket.priceMin <= priceMax;
}

/** The price distribution of the search, with the buckets inside the chosen range highlighted. */
export function PriceHistogram({ histogram, priceMin = 0, priceMax = Infinity }) {
  const { formatPrice } = useFormatters();
  const { buckets, pricePeriod } = histogram;

  if (buckets.length === 0) {
    return (
      <View style={styles.histogram}>
        <AppText variant="bodySmall" color={colors.textSecondary} align="center">
          No matching space is priced by the {pricePeriod}.
        </AppText>
      </View>
    );
  }
  const largestCount = Math.max(...buckets.map((bucket) => bucket.listingCount));
  const largestBucket = buckets.find((bucket) => bucket.listingCount === largestCount);

  return (
    <View
      accessible
      role="img"
      accessibilityLabel={`Price distribution. The most common prices start at ${formatPrice(largestBucket.priceMin)}.`}
      style={styles.histogram}
    >
      <View style={styles.bars}>
        {buckets.map((bucket) => (
          <Bar
            key={bucket.priceMin}
            heightRatio={bucket.listingCount / largestCount}
            isInRange={isBucketInRange(bucket, priceMin, priceMax)}
          />
        ))}
      </View>
      <View style={styles.axis}>
        <AppText variant="caption" color={colors.textSecondary}>
          {formatPrice(buckets[0].priceMin)}
        </AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {formatPrice(buckets.at(-1).priceMin)}+
        </AppText>
      </View>
    </View>
  );
}

function Bar({ heightRatio, isInRange }) {
  const height = BAR_MIN_HEIGHT + (BAR_MAX_HEIGHT - BAR_MIN_HEIGHT) * heightRatio;
  const isHighlighted = isInRange && heightRatio > 0;
  return <View style={[styles.bar, { height }, isHighlighted && styles.highlightedBar]} />;
}

const styles = StyleSheet.create({
  histogram: { minHeight: HISTOGRAM_HEIGHT, justifyContent: "center", gap: spacing.xs },
  bars: { height: BAR_MAX_HEIGHT, flexDirection: "row", alignItems: "flex-end", gap: 3 },
  bar: {
    flex: 1,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    backgroundColor: colors.divider,
  },
  highlightedBar: { backgroundColor: colors.chart },
  axis: { flexDirection: "row", justifyContent: "space-between" },
});
