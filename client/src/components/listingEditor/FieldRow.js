import { Children } from "react";
import { StyleSheet, View, useWindowDimensions } from "react-native";
import { spacing } from "../../theme/theme";

const MIN_FIELD_WIDTH = 136;

/** Short fields side by side, stacked when the text size leaves no room for that. */
export function FieldRow({ children }) {
  const { fontScale } = useWindowDimensions();
  const cellStyle = [styles.cell, { flexBasis: MIN_FIELD_WIDTH * fontScale }];

  return (
    <View style={styles.row}>
      {Children.map(children, (field) => (
        <View style={cellStyle}>{field}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.md, rowGap: spacing.lg },
  cell: { flexGrow: 1, flexShrink: 1 },
});
