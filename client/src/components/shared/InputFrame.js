import { StyleSheet, View } from "react-native";
import { colors, radius, sizes, spacing } from "../../theme/theme";

/** The 48-point bordered box shared by text, select and date inputs. */
export function InputFrame({ isFocused = false, isInvalid = false, style, children }) {
  return (
    <View style={[styles.frame, isFocused && styles.focused, isInvalid && styles.invalid, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
});
