import { StyleSheet, View } from "react-native";
import { colors, radius, spacing } from "../../theme/theme";
import { AppText, BarFontScale } from "./AppText";
import { IconButton } from "./IconButton";

/** A sheet's drag handle, title and close button. */
export function SheetHeader({ title, onClose }) {
  return (
    <BarFontScale>
      <View style={styles.header}>
        <SheetHandle />
        <View style={styles.titleRow}>
          <AppText role="heading" variant="heading" numberOfLines={2} style={styles.title}>
            {title}
          </AppText>
          <IconButton icon="x" label="Close" onPress={() => onClose()} />
        </View>
      </View>
    </BarFontScale>
  );
}

export function SheetHandle() {
  return <View style={styles.handle} />;
}

const styles = StyleSheet.create({
  header: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: "center",
    marginTop: 6,
    width: 36,
    height: 4,
    borderRadius: radius.full,
    backgroundColor: colors.outline,
  },
  titleRow: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.gutter,
    paddingRight: spacing.xs,
    paddingBottom: spacing.xs,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
});
