import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../context/FormattersContext";
import { colors, spacing } from "../../theme/theme";
import { listMissingFields } from "../../utils/ownListings";
import { AppText } from "../shared/AppText";
import { Notice } from "../shared/Notice";
import { getMissingDetails, hasDistantPin, isIncompleteRow } from "./importRows";

/** The chosen file, and what a provider should know about it before importing. */
export function ImportNotices({ preview: { file, rows, ignoredColumns, ignoredSheets } }) {
  const { formatCount } = useFormatters();
  const leavingCount = rows.filter((row) => row.leavesBrowse).length;
  const incompleteCount = rows.filter(isIncompleteRow).length;
  const distantPinCount = rows.filter(hasDistantPin).length;

  return (
    <View style={styles.notices}>
      <View>
        <AppText role="heading" variant="heading" numberOfLines={2}>
          {file.name}
        </AppText>
        <AppText variant="bodySmall" color={colors.textSecondary}>
          {formatCount(rows.length, "row")}. Nothing is saved yet.
        </AppText>
      </View>
      {rows.length === 0 && (
        <Notice
          icon="info"
          message="This file has only column names. Add one row for each space."
        />
      )}
      {leavingCount > 0 && (
        <Notice
          tone="warning"
          icon="eye-off"
          message={`${formatCount(leavingCount, "listing")} will leave Browse until verified again.`}
        />
      )}
      {incompleteCount > 0 && (
        <Notice
          tone="warning"
          icon="edit-3"
          title={`${formatCount(incompleteCount, "listing")} can't be submitted yet`}
          message={`Still needed: ${listMissingFields(rows.map(getMissingDetails))}. Complete your file now, or each listing later.`}
        />
      )}
      {distantPinCount > 0 && (
        <Notice
          tone="warning"
          icon="map-pin"
          message={`${formatCount(distantPinCount, "map pin is", "map pins are")} far from the postal code.`}
        />
      )}
      {ignoredColumns.length > 0 && (
        <Notice icon="info" message={`Ignored columns: ${ignoredColumns.join(", ")}`} />
      )}
      {ignoredSheets.length > 0 && (
        <Notice icon="info" message={`Ignored sheets: ${ignoredSheets.join(", ")}`} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.md, paddingTop: spacing.md },
});
