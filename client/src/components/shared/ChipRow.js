import { ScrollView, StyleSheet } from "react-native";
import { spacing } from "../../theme/theme";

/** One horizontally scrolling line of chips, with the screen gutter at both ends. */
export function ChipRow({ children, style, ...scrollViewProps }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, style]}
      contentContainerStyle={styles.content}
      {...scrollViewProps}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { alignItems: "center", gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
