import { StyleSheet } from "react-native";
import { colors, sizes, spacing } from "../../theme/theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

/** A text-only action with a 44-point target, for headers and inline links. */
export function TextButton({ label, icon, color = colors.primary, style, ...touchableProps }) {
  return (
    <Touchable accessibilityLabel={label} style={[styles.button, style]} {...touchableProps}>
      {icon ? <Icon name={icon} size={18} color={color} /> : null}
      <AppText variant="label" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
});
