import { StyleSheet, View } from "react-native";
import { colors, radius, sizes, spacing } from "../../theme/theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

/** A bordered radio option with a `label` and an optional `hint` line. */
export function OptionRow({
  label,
  hint,
  hintColor = colors.textSecondary,
  selected,
  style,
  ...touchableProps
}) {
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      style={[styles.option, selected && styles.selected, style]}
      {...touchableProps}
    >
      <Icon
        name={selected ? "check-circle" : "circle"}
        color={selected ? colors.primary : colors.inputBorder}
      />
      <View style={styles.text}>
        <AppText variant={selected ? "subheading" : "body"}>{label}</AppText>
        {hint ? (
          <AppText variant="caption" color={hintColor}>
            {hint}
          </AppText>
        ) : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primarySurface },
  text: { flex: 1 },
});
