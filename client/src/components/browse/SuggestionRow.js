import { StyleSheet } from "react-native";
import { useFormatters } from "../../context/FormattersContext";
import { colors, spacing } from "../../theme/theme";
import { AppText } from "../shared/AppText";
import { ListRow } from "../shared/ListRow";

/** A row that leads to another search, with the number of spaces that it finds. */
export function SuggestionRow({ title, listingCount, ...rowProps }) {
  const { formatCount } = useFormatters();
  const hasListings = listingCount > 0;
  const countText = hasListings ? formatCount(listingCount, "space") : "No spaces yet";

  return (
    <ListRow
      title={title}
      accessibilityLabel={`${title}, ${countText}`}
      trailing={
        <AppText
          variant={hasListings ? "label" : "bodySmall"}
          color={hasListings ? colors.primary : colors.textSecondary}
        >
          {countText}
        </AppText>
      }
      style={styles.row}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingRight: spacing.md },
});
