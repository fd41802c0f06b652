import { StyleSheet, View } from "react-native";
import { radius, spacing, tones } from "../../theme/theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

/** A status label. `tone` is a key of `tones`. */
export function Badge({ label, icon, tone = "neutral", style }) {
  const { foreground, background } = tones[tone];

  // The outer row keeps the badge at its content width inside a stretching column.
  return (
    <View style={[styles.row, style]}>
      <View style={[styles.badge, { backgroundColor: background }]}>
        {icon ? <Icon name={icon} size={13} color={foreground} /> : null}
        <AppText variant="captionStrong" color={foreground} style={styles.label}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  badge: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
  },
  label: { flexShrink: 1 },
});
