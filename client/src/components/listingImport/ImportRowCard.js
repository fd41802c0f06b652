import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../context/FormattersContext";
import { colors, spacing } from "../../theme/theme";
import { AppText } from "../shared/AppText";
import { Badge } from "../shared/Badge";
import { Card } from "../shared/Card";
import { Notice } from "../shared/Notice";
import { IMPORT_ACTIONS } from "./importActions";
import { describeRowError, FIELD_LABELS } from "./rowErrorText";

const joinFacts = (facts) => facts.filter(Boolean).join(" · ");

function describeChanges({ changedFields, leavesBrowse }) {
  const labels = changedFields.map((field) => FIELD_LABELS[field]).filter(Boolean);
  return `Changes ${labels.join(", ")}.${leavesBrowse ? " Goes back to review." : ""}`;
}

export function ImportRowCard({ row }) {
  const formatters = useFormatters();
  const { listing } = row;
  const { label, tone } = IMPORT_ACTIONS[row.action];
  const factLines = [
    joinFacts([
      listing.price && formatters.formatPriceWithPeriod(listing.price, listing.pricePeriod),
      listing.capacity && formatters.formatCount(listing.capacity, "person", "people"),
      listing.sizeSqm && formatters.formatSize(listing.sizeSqm),
    ]),
    joinFacts([listing.address, listing.city && `${listing.city} ${listing.postalCode}`]),
  ].filter(Boolean);

  return (
    <Card tone={tone}>
      <View style={styles.summary}>
        <View style={styles.topLine}>
          <AppText variant="caption" color={colors.textSecondary} style={styles.rowLabel}>
            {joinFacts([`Row ${row.rowNumber}`, listing.externalId])}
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
      {row.action === "update" && <Notice tone="warning" message={describeChanges(row)} />}
      {row.errors.map((error, index) => (
        <Notice key={index} icon="alert-circle" {...describeRowError(error, formatters)} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 2 },
  topLine: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  rowLabel: { flex: 1 },
});
