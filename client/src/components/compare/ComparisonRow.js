import { StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";
import { colors, spacing } from "../../theme/theme";
import { AppText } from "../shared/AppText";
import { Icon } from "../shared/Icon";
import { Columns } from "./Columns";

export function ComparisonRow({ row, listings, labelStyle }) {
  return (
    <View style={styles.row}>
      <Animated.View style={[styles.label, labelStyle]}>
        <AppText role="heading" variant="caption" color={colors.textSecondary}>
          {row.label}
        </AppText>
      </Animated.View>
      <Columns>
        {listings.map(({ id, title }, index) => (
          <Cell key={id} listingTitle={title} {...row.cells[index]} />
        ))}
      </Columns>
    </View>
  );
}

function Cell({ listingTitle, text, isBest }) {
  const accessibleName = [text, isBest && "best", listingTitle].filter(Boolean).join(", ");

  return (
    <View accessible role="group" aria-label={accessibleName} style={styles.cell}>
      <AppText
        variant={isBest ? "subheading" : "body"}
        color={isBest ? colors.primary : colors.text}
        style={styles.text}
      >
        {text}
      </AppText>
      {isBest && <Icon name="check-circle" size={14} color={colors.primary} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: 2,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  label: { alignSelf: "flex-start" },
  cell: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  text: { flexShrink: 1 },
});
