import { StyleSheet, View } from "react-native";
import { colors, sizes, spacing } from "../../../theme/theme";
import { AppText } from "../../shared/AppText";

/** The heading above a group of rows in a lookup sheet. */
export function LookupHeading({ title, action }) {
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="label" color={colors.textSecondary} style={styles.title}>
        {title}
      </AppText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    marginTop: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
  title: { flex: 1 },
});
