import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { colors, spacing } from "../../theme/theme";
import { AppText } from "../shared/AppText";
import { Divider } from "../shared/Divider";

export const DaySeparator = memo(function DaySeparator({ label }) {
  return (
    <View style={styles.separator}>
      <Divider style={styles.line} />
      <AppText role="heading" variant="caption" color={colors.textSecondary}>
        {label}
      </AppText>
      <Divider style={styles.line} />
    </View>
  );
});

const styles = StyleSheet.create({
  separator: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  line: { flex: 1 },
});
