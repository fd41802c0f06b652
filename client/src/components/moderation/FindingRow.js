import { StyleSheet, View } from "react-native";
import { colors, spacing } from "../../theme/theme";
import { AppText } from "../shared/AppText";
import { IconCircle } from "../shared/IconCircle";

/** One fact of a review: a tinted icon, `title`, `detail` and an optional quoted `reason`. */
export function FindingRow({ icon, tone, title, detail, reason }) {
  return (
    <View accessible style={styles.row}>
      <IconCircle icon={icon} tone={tone} />
      <View style={styles.text}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="bodySmall" color={colors.textSecondary}>
          {detail}
        </AppText>
        {reason ? <AppText variant="bodySmall">“{reason}”</AppText> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md },
  text: { flex: 1 },
});
