import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme/theme";

/** Places each child in a column of equal width. */
export function Columns({ style, children }) {
  return (
    <View style={[styles.columns, style]}>
      {Children.map(children, (child) => (
        <View style={styles.column}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row", gap: spacing.md },
  column: { flex: 1 },
});
