import { StyleSheet } from "react-native";
import { colors, radius, shadows, sizes } from "../../theme/theme";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

/**
 * A 44-point icon-only button; `label` is its accessible name. `variant` is plain, outlined
 * (beside secondary buttons), round or floating (over a photo or map).
 */
export function IconButton({
  icon,
  label,
  variant = "plain",
  iconSize = variant === "plain" ? 22 : 20,
  color,
  style,
  ...touchableProps
}) {
  return (
    <Touchable
      accessibilityLabel={label}
      style={[styles.button, styles[variant], style]}
      {...touchableProps}
    >
      <Icon name={icon} size={iconSize} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
  outlined: { borderRadius: radius.control, borderWidth: 1, borderColor: colors.outline },
  round: { borderRadius: radius.full, borderWidth: 1, borderColor: colors.inputBorder },
  floating: { borderRadius: radius.full, backgroundColor: colors.card, ...shadows.floating },
});
