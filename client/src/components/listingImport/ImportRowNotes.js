import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../context/FormattersContext";
import { colors, spacing } from "../../theme/theme";
import { FIELD_LABELS, describeMissingFields, joinLabels } from "../../utils/ownListings";
import { AppText } from "../shared/AppText";
import { Divider } from "../shared/Divider";
import { Icon } from "../shared/Icon";
import { getMissingDetails, hasDistantPin, isIncompleteRow } from "./importRows";
import { describeRowError } from "./rowErrorText";

// City and time zone have no label, because they only follow from other fields.
function describeChanges({ changedFields, leavesBrowse }) {
  const labels = changedFields.map((fieldName) => FIELD_LABELS[fieldName]).filter(Boolean);
  return `Changes ${joinLabels(labels)}.${leavesBrowse ? " Goes back to review." : ""}`;
}

function buildNotes(row, formatters) {
  const warnings = [
    row.action === "update" && { icon: "refresh-cw", message: describeChanges(row) },
    isIncompleteRow(row) && {
      icon: "edit-3",
      message: `${describeMissingFields(getMissingDetails(row))}.`,
    },
    hasDistantPin(row) && { icon: "map-pin", message: "Check the latitude and longitude." },
  ];
  const errors = row.errors.map((error) => ({
    ...describeRowError(error, formatters),
    icon: "alert-circle",
    color: colors.error,
  }));
  return [...errors, ...warnings.filter(Boolean)];
}

/** A row's errors, changes and warnings. */
export function ImportRowNotes({ row }) {
  const notes = buildNotes(row, useFormatters());
  if (notes.length === 0) return null;

  return (
    <>
      <Divider />
      {notes.map((note, index) => (
        <RowNote key={index} {...note} />
      ))}
    </>
  );
}

function RowNote({ icon, title, message, color = colors.warning }) {
  return (
    <View style={styles.note}>
      <Icon name={icon} size={16} color={color} style={styles.icon} />
      <View style={styles.text}>
        {title ? (
          <AppText variant="label" color={color}>
            {title}
          </AppText>
        ) : null}
        <AppText variant="bodySmall" color={color}>
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: "row", gap: spacing.sm },
  icon: { marginTop: 2 },
  text: { flex: 1 },
});
