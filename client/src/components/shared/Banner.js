import { StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { colors, spacing } from "../../theme/theme";
import { AppText, BarFontScale } from "./AppText";
import { Icon } from "./Icon";

/** A full-width amber message below a header, announced when it appears. */
export function Banner({ icon, message, trailing }) {
  useAnnouncement(message);

  return (
    <BarFontScale>
      <Animated.View entering={FadeIn} style={styles.banner}>
        <Icon name={icon} size={16} color={colors.warning} />
        <AppText role="alert" variant="label" color={colors.warning} style={styles.message}>
          {message}
        </AppText>
        {trailing}
      </Animated.View>
    </BarFontScale>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.warningTint,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
});
