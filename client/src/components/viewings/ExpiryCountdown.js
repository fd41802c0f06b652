import { StyleSheet, View } from "react-native";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { colors, spacing } from "../../theme/theme";
import { formatCountdown } from "../../utils/viewingTiming";
import { AppText } from "../shared/AppText";
import { Icon } from "../shared/Icon";

export function ExpiryCountdown({ viewing }) {
  const now = useCurrentTime();

  return (
    <View style={styles.row}>
      <Icon name="clock" size={16} color={colors.textSecondary} />
      <AppText variant="bodySmall" color={colors.textSecondary} style={styles.text}>
        Expires in {formatCountdown(viewing.closesAt, now)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: spacing.sm },
  text: { flexShrink: 1 },
});
