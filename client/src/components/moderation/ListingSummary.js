import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../context/FormattersContext";
import { colors, spacing } from "../../theme/theme";
import { formatRelativeTime } from "../../utils/dates";
import { countFlags } from "../../utils/moderation/describeRisks";
import { AppText } from "../shared/AppText";
import { Badge } from "../shared/Badge";
import { PhotoStrip } from "./PhotoStrip";

function describeSubmission({ listing: { status, submittedAt }, changes }) {
  if (!submittedAt) return "Not sent yet";
  const isEdit = status === "pending" && changes !== null;
  return `${isEdit ? "Edited" : "Sent"} ${formatRelativeTime(submittedAt)}`;
}

/** The top of a listing review. It counts the flags, whose card may be below the fold. */
export function ListingSummary({ review }) {
  const { formatCount, formatPriceWithPeriod } = useFormatters();
  const { title, photos, price, pricePeriod, city } = review.listing;
  const offerParts = [price && formatPriceWithPeriod(price, pricePeriod), city];
  const providerRecord = formatCount(review.account.verifiedListingCount, "verified listing");
  const flagCount = countFlags(review.riskIndicators);

  return (
    <>
      <PhotoStrip photos={photos} photoHeight={140} />
      <View>
        {flagCount > 0 && (
          <Badge
            tone="warning"
            icon="alert-triangle"
            label={`${formatCount(flagCount, "thing")} to check`}
            style={styles.badge}
          />
        )}
        <AppText role="heading" variant="heading">
          {title ?? "Untitled listing"}
        </AppText>
        <AppText variant="label">{offerParts.filter(Boolean).join(" · ")}</AppText>
        <AppText variant="bodySmall" color={colors.textSecondary}>
          {describeSubmission(review)} · provider has {providerRecord}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: "flex-start", marginBottom: spacing.sm },
});
