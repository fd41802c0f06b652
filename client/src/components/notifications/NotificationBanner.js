import { StyleSheet, View } from "react-native";
import Animated, { FadeInUp, FadeOutUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { colors, radius, shadows, spacing } from "../../theme/theme";
import { getTargetIcon } from "../../utils/notificationTargets";
import { AppText } from "../shared/AppText";
import { IconButton } from "../shared/IconButton";
import { IconCircle } from "../shared/IconCircle";
import { Touchable } from "../shared/Touchable";

export function NotificationBanner({ notification, onOpen, onDismiss }) {
  const { title, body, target } = notification;
  const insets = useSafeAreaInsets();
  const spokenText = `${title}. ${body}`;
  useAnnouncement(spokenText);

  return (
    <Animated.View
      role="alert"
      entering={FadeInUp}
      exiting={FadeOutUp}
      style={[styles.banner, { top: insets.top + spacing.sm }]}
    >
      <Touchable accessibilityLabel={spokenText} onPress={onOpen} style={styles.content}>
        <IconCircle icon={getTargetIcon(target)} />
        <View style={styles.text}>
          <AppText variant="label" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="bodySmall" color={colors.textSecondary} numberOfLines={2}>
            {body}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        icon="x"
        label="Dismiss notification"
        color={colors.textSecondary}
        onPress={onDismiss}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: "absolute",
    left: spacing.sm,
    right: spacing.sm,
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.chart,
    backgroundColor: colors.primarySurface,
    ...shadows.floating,
  },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingLeft: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
