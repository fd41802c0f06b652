import { View } from "react-native";
import { useFormatters } from "../../context/FormattersContext";
import { colors } from "../../theme/theme";
import { formatRelativeTime } from "../../utils/dates";
import { AppText } from "../shared/AppText";
import { PhotoStrip } from "./PhotoStrip";

export function ListingSummary({ review: { listing, account, changes } }) {
  const { formatCount, formatPriceWithPeriod } = useFormatters();
  const { price, pricePeriod, city, submittedAt } = listing;
  const offerParts = [price && formatPriceWithPeriod(price, pricePeriod), city];
  const submission = submittedAt
    ? `${changes ? "Edited" : "Submitted"} ${formatRelativeTime(submittedAt)}`
    : "Not submitted";
  const providerRecord = formatCount(account.verifiedListingCount, "verified listing");

  return (
    <>
      <PhotoStrip photos={listing.photos} photoHeight={140} />
      <View>
        <AppText role="heading" variant="heading">
          {listing.title ?? "Untitled listing"}
        </AppText>
        <AppText variant="label">{offerParts.filter(Boolean).join(" · ")}</AppText>
        <AppText variant="bodySmall" color={colors.textSecondary}>
          {submission} · provider has {providerRecord}
        </AppText>
      </View>
    </>
  );
}
