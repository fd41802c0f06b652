import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, spacing } from "../../theme/theme";
import { AppText, BarFontScale } from "./AppText";

/** The fixed bar for a screen's main action, inside the safe area. `note` is a line above it. */
export function Footer({ note, style, children }) {
  const insets = useSafeAreaInsets();

  return (
    <BarFontScale>
      <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.md) }, style]}>
        {note ? (
          <AppText variant="bodySmall" color={colors.textSecondary} align="center">
            {note}
          </AppText>
        ) : null}
        {children}
      </View>
    </BarFontScale>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
});
