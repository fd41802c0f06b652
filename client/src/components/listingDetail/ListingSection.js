import { StyleSheet, View } from "react-native";
import { colors, spacing } from "../../theme/theme";
import { AppText } from "../shared/AppText";

/** A block of the listing below a divider, with an optional heading. */
export function ListingSection({ title, children }) {
  return (
    <View style={styles.section}>
      {title ? (
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: {
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});
