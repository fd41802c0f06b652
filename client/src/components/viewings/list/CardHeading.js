import { StyleSheet, View } from "react-native";
import { spacing } from "../../../theme/theme";
import { VIEWING_STATUSES } from "../../../utils/viewingLabels";
import { AppText } from "../../shared/AppText";
import { Badge } from "../../shared/Badge";

/** A title with the status badge beside it, or above it when they do not fit on one line. */
export function CardHeading({ title, status }) {
  const { label, tone } = VIEWING_STATUSES[status];

  return (
    <View style={styles.row}>
      <AppText variant="subheading" style={styles.title}>
        {title}
      </AppText>
      <Badge label={label} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap-reverse",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
  title: { flexShrink: 1, fontWeight: "700" },
});
