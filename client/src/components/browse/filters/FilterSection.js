import { StyleSheet, View } from "react-native";
import { spacing } from "../../../theme/theme";
import { AppText } from "../../shared/AppText";

/** A filter's heading, with an optional `control` beside it and its inputs below. */
export function FilterSection({ title, control, children }) {
  return (
    <View style={styles.section}>
      {title ? (
        <View style={styles.titleRow}>
          <AppText role="heading" variant="subheading">
            {title}
          </AppText>
          {control}
        </View>
      ) : (
        control
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  titleRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.sm,
  },
});
