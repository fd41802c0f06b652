import { ActivityIndicator, StyleSheet, View } from "react-native";
import { colors, radius, sizes, spacing } from "../../theme/theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

const VARIANTS = {
  primary: { foreground: colors.textInverse, background: colors.primary },
  booking: { foreground: colors.textInverse, background: colors.booking },
  danger: { foreground: colors.textInverse, background: colors.error },
  secondary: { foreground: colors.text, background: colors.card, border: colors.outline },
  secondaryDanger: { foreground: colors.error, background: colors.card, border: colors.outline },
};

/**
 * A 48-point button, or 44 when `compact`. `variant` is primary, booking, danger, secondary or
 * secondaryDanger. A `busy` button keeps its size and ignores presses.
 */
export function Button({
  label,
  icon,
  variant = "primary",
  compact = false,
  busy = false,
  onPress,
  accessibilityLabel = label,
  style,
  ...touchableProps
}) {
  const { foreground, background, border = background } = VARIANTS[variant];
  const variantStyle = { backgroundColor: background, borderColor: border };

  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      style={[styles.button, compact && styles.compact, variantStyle, style]}
      {...touchableProps}
    >
      {/* Fabric would flatten this view when `busy` ends, which crashes a closing Android screen. */}
      <View collapsable={false} style={[styles.content, busy && styles.hidden]}>
        {icon ? <Icon name={icon} size={compact ? 16 : 18} color={foreground} /> : null}
        <AppText
          variant={compact ? "label" : "subheading"}
          color={foreground}
          align="center"
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
      {busy && <ActivityIndicator aria-hidden color={foreground} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    justifyContent: "center",
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  content: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
