import { StyleSheet } from "react-native";
import { radius, spacing } from "../../theme/theme";

/** The frame that photo, failure and add tiles share. It grows with large text. */
export const photoTileStyles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: 128,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xs,
    padding: spacing.sm,
    overflow: "hidden",
    borderRadius: radius.control,
  },
  cover: { minHeight: 200 },
});
