import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../context/FormattersContext";
import { spacing } from "../../theme/theme";
import { IconCircle } from "../shared/IconCircle";
import { ListGroup } from "../shared/ListGroup";
import { ListRow } from "../shared/ListRow";
import { Notice } from "../shared/Notice";

/** The chosen file, and what a provider should know about it before importing. */
export function ImportNotices({ preview: { file, rows, ignoredColumns, ignoredSheets } }) {
  const { formatCount } = useFormatters();
  const leavingCount = rows.filter((row) => row.leavesBrowse).length;

  return (
    <View style={styles.notices}>
      <ListGroup>
        <ListRow
          leading={<IconCircle icon="file-text" />}
          title={file.name}
          subtitle={`${formatCount(rows.length, "row", "rows")}. Nothing is saved yet.`}
        />
      </ListGroup>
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
          message={`${formatCount(leavingCount, "listing", "listings")} will leave Browse until verified again.`}
        />
      )}
      {ignoredColumns.length > 0 && (
        <Notice icon="info" title="Ignored columns" message={ignoredColumns.join(", ")} />
      )}
      {ignoredSheets.length > 0 && (
        <Notice icon="info" title="Ignored sheets" message={ignoredSheets.join(", ")} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.md },
});
