import { StyleSheet, Text, View } from "react-native";
import { colors, radius, shadows, sizes, typography } from "../../../theme/theme";

const CHARACTER_WIDTH = 9;
const HORIZONTAL_PADDING = 10;
const SHADOW_MARGIN = 5;

const VARIANTS = {
  default: { foreground: colors.text, background: colors.card },
  viewed: { foreground: colors.textSecondary, background: colors.divider },
  selected: { foreground: colors.textInverse, background: colors.brandBar },
};

export function getPinVariant(pinId, selectedPinId, viewedPinIds) {
  if (pinId === selectedPinId) {
    return "selected";
  }
  return viewedPinIds.has(pinId) ? "viewed" : "default";
}

// Android clips a marker whose view has no fixed size or is flattened into its parent.
export function PricePin({ label, variant }) {
  const { foreground, background } = VARIANTS[variant];
  const width = label.length * CHARACTER_WIDTH + 2 * (HORIZONTAL_PADDING + SHADOW_MARGIN);
  return (
    <View collapsable={false} style={[styles.frame, { width }]}>
      <View style={[styles.pill, { backgroundColor: background }]}>
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          style={[styles.label, { color: foreground }]}
        >
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: sizes.touchTarget, justifyContent: "center", paddingHorizontal: SHADOW_MARGIN },
  pill: {
    height: 32,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
    ...shadows.card,
  },
  label: { ...typography.label, fontWeight: "700" },
});
