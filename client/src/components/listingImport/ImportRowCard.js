import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../context/FormattersContext";
import { addPriceBasis } from "../../services/listingPricing";
import { colors, spacing } from "../../theme/theme";
import { describePrice } from "../../utils/listingCardText";
import { LISTING_TYPE_LABELS } from "../../utils/listingLabels";
import { AppText } from "../shared/AppText";
import { Badge } from "../shared/Badge";
import { Card } from "../shared/Card";
import { ImportRowNotes } from "./ImportRowNotes";
import { IMPORT_ACTIONS } from "./importRows";

const joinFacts = (facts) => facts.filter(Boolean).join(" · ");

export function ImportRowCard({ row }) {
  const formatters = useFormatters();
  const { listing } = row;
  const { label, tone } = IMPORT_ACTIONS[row.action];
  const factLines = [
    joinFacts([
      listing.price && describePrice(addPriceBasis(listing), formatters),
      listing.capacity && formatters.formatCount(listing.capacity, "person", "people"),
      listing.sizeSqm && formatters.formatSize(listing.sizeSqm),
    ]),
    joinFacts([listing.address, listing.city && `${listing.city} ${listing.postalCode}`]),
  ].filter(Boolean);

  return (
    <Card accessible tone={tone}>
      <View style={styles.summary}>
        <View style={styles.topLine}>
          <AppText variant="caption" color={colors.textSecondary} style={styles.rowLabel}>
            {joinFacts([
              `Row ${row.rowNumber}`,
              listing.externalId,
              LISTING_TYPE_LABELS[listing.type],
            ])}
          </AppText>
          <Badge label={label} tone={tone} />
        </View>
        <AppText variant="subheading" numberOfLines={2}>
          {listing.title ?? "No title yet"}
        </AppText>
        {factLines.map((line) => (
          <AppText key={line} variant="bodySmall" color={colors.textSecondary} numberOfLines={2}>
            {line}
          </AppText>
        ))}
      </View>
      <ImportRowNotes row={row} />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 2 },
  topLine: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  rowLabel: { flex: 1 },
});
