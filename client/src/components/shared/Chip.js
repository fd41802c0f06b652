import { StyleSheet, View } from "react-native";
import { colors, radius, sizes, spacing } from "../../theme/theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

/** A selectable tag, or a static one without `onPress`. `role` is checkbox, radio or button. */
export function Chip({
  label,
  icon,
  selected = false,
  role = "checkbox",
  onPress,
  ...touchableProps
}) {
  const color = selected ? colors.primary : colors.textSecondary;
  const content = (
    <View style={[styles.chip, selected && styles.selected]}>
      {icon ? <Icon name={icon} size={15} color={color} /> : null}
      <AppText
        variant="label"
        color={color}
        style={[styles.label, !selected && styles.unselectedLabel]}
      >
        {label}
      </AppText>
    </View>
  );
  if (!onPress) return content;

  return (
    <Touchable
      role={role}
      accessibilityLabel={label}
      aria-checked={role === "button" ? undefined : selected}
      onPress={onPress}
      style={styles.target}
      {...touchableProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    maxWidth: "100%",
    justifyContent: "center",
    paddingVertical: 3,
  },
  chip: {
    minHeight: 38,
    minWidth: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.muted,
    backgroundColor: colors.muted,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primarySurface },
  label: { flexShrink: 1 },
  unselectedLabel: { fontWeight: "500" },
});
