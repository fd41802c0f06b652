import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../context/FormattersContext";
import { colors, spacing } from "../../theme/theme";
import { describeLocation } from "../../utils/listingCardText";
import { LISTING_TYPE_LABELS } from "../../utils/listingLabels";
import { AppText } from "../shared/AppText";
import { Badge } from "../shared/Badge";

export function ListingHeading({ listing }) {
  const formatters = useFormatters();

  return (
    <View style={styles.heading}>
      <View style={styles.badges}>
        {listing.status === "verified" && (
          <Badge label="Verified" icon="check-circle" tone="success" />
        )}
        {listing.type && <Badge label={LISTING_TYPE_LABELS[listing.type]} />}
        {listing.isNew && <Badge label="New today" tone="primary" />}
      </View>
      <AppText role="heading" variant="title">
        {listing.title || "Untitled listing"}
      </AppText>
      {listing.city ? (
        <AppText variant="bodySmall" color={colors.textSecondary}>
          {describeLocation(listing, formatters)} {listing.postalCode}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm, marginBottom: spacing.sm },
});
