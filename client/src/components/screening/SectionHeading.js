import { StyleSheet, View } from "react-native";
import { colors, spacing } from "../../theme/theme";
import { AppText } from "../shared/AppText";
import { Badge } from "../shared/Badge";

/** A section's title, its status as `Badge` props, and one sentence about it. */
export function SectionHeading({ title, badge, message }) {
  return (
    <View style={styles.heading}>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <Badge {...badge} />
      </View>
      <AppText variant="bodySmall" color={colors.textSecondary}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  titleRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.xs,
  },
});
