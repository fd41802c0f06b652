import { Children } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "../../theme/theme";

/**
 * Buttons side by side, wrapping when their labels do not fit. `grow` selects which take the
 * spare width: all, first or last.
 */
export function ButtonRow({ grow = "all", style, children }) {
  const buttons = Children.toArray(children);
  const growingIndex = grow === "first" ? 0 : buttons.length - 1;

  return (
    <View style={[styles.row, style]}>
      {buttons.map((button, index) => (
        <View
          key={button.key}
          style={[styles.cell, (grow === "all" || index === growingIndex) && styles.growing]}
        >
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  // A cell fills a line that it has to itself, and yields the spare width to a growing neighbor.
  cell: { flexGrow: 1, maxWidth: "100%" },
  growing: { flexGrow: 1000, minWidth: "40%" },
});
