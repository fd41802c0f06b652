import { StyleSheet, View } from "react-native";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { radius, spacing, tones } from "../../theme/theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { TextButton } from "./TextButton";

/** An inline tinted message with an optional action. The error tone is announced. */
export function Notice({ tone = "neutral", icon, title, message, actionLabel, onAction, style }) {
  const { foreground, background } = tones[tone];
  const isError = tone === "error";
  useAnnouncement(isError ? message : null);

  return (
    <View style={[styles.notice, { backgroundColor: background }, style]}>
      {icon ? <Icon name={icon} size={18} color={foreground} style={styles.icon} /> : null}
      <View accessible role={isError ? "alert" : undefined} style={styles.text}>
        {title ? (
          <AppText variant="label" color={foreground}>
            {title}
          </AppText>
        ) : null}
        <AppText variant="bodySmall" color={foreground}>
          {message}
        </AppText>
      </View>
      {onAction ? (
        <TextButton
          label={actionLabel}
          color={foreground}
          onPress={onAction}
          style={styles.action}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.control,
  },
  icon: { marginTop: 1 },
  text: { flex: 1 },
  action: { alignSelf: "center", maxWidth: "40%", marginVertical: -spacing.md },
});
