import { StyleSheet, View } from "react-native";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { colors, spacing } from "../../theme/theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

/** The frame of every input: `label` and `counter` above, `error` or else `hint` below. */
export function Field({ label, counter, hint, error, style, children }) {
  useAnnouncement(error);

  return (
    <View style={[styles.field, style]}>
      {label ? (
        <View style={styles.labelRow}>
          <AppText variant="label" style={styles.text}>
            {label}
          </AppText>
          {counter ? (
            <AppText variant="caption" color={colors.textSecondary}>
              {counter}
            </AppText>
          ) : null}
        </View>
      ) : null}
      {children}
      {error ? (
        <View accessible role="alert" style={styles.errorRow}>
          <Icon name="alert-circle" size={14} color={colors.error} style={styles.errorIcon} />
          <AppText variant="bodySmall" color={colors.error} style={styles.text}>
            {error}
          </AppText>
        </View>
      ) : null}
      {hint && !error ? (
        <AppText variant="bodySmall" color={colors.textSecondary}>
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelRow: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  errorRow: { flexDirection: "row", gap: 6 },
  errorIcon: { marginTop: 3 },
  text: { flex: 1 },
});
