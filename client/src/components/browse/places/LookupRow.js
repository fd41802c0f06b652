import { StyleSheet } from "react-native";
import { spacing } from "../../../theme/theme";
import { IconCircle } from "../../shared/IconCircle";
import { ListRow } from "../../shared/ListRow";
import { SuggestionRow } from "../SuggestionRow";

/** One choice in a lookup, with the number of spaces when `listingCount` is known. */
export function LookupRow({ icon, tone = "neutral", ...rowProps }) {
  const Row = rowProps.listingCount === undefined ? ListRow : SuggestionRow;
  return (
    <Row
      leading={<IconCircle icon={icon} tone={tone} />}
      showChevron={false}
      style={styles.row}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
});
