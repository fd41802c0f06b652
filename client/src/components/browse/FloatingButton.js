import { StyleSheet, View } from "react-native";
import { BAR_FONT_SCALE_LIMIT, colors, radius, shadows, sizes, spacing } from "../../theme/theme";
import { AppText } from "../shared/AppText";
import { Icon } from "../shared/Icon";
import { Touchable } from "../shared/Touchable";

const VARIANTS = {
  dark: { background: colors.brandBar, foreground: colors.textInverse, textVariant: "subheading" },
  light: { background: colors.card, foreground: colors.primary, textVariant: "label" },
};

/** A centered pill over the list or map, `top` or `bottom` points from that edge. */
export function FloatingButton({ icon, label, variant = "dark", top, bottom, onPress }) {
  const { background, foreground, textVariant } = VARIANTS[variant];

  return (
    <View style={[styles.anchor, { top, bottom }]}>
      <Touchable
        accessibilityLabel={label}
        onPress={onPress}
        style={[styles.button, { backgroundColor: background }]}
      >
        <Icon name={icon} size={16} color={foreground} />
        <AppText
          variant={textVariant}
          color={foreground}
          maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
        >
          {label}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: "absolute",
    left: 0,
    right: 0,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    borderRadius: radius.full,
    ...shadows.floating,
  },
});
