import { StyleSheet, View } from "react-native";
import { colors, radius, sizes, spacing } from "../../../theme/theme";
import { OVERLAP_WARNING } from "../../../utils/viewingLabels";
import { AppText } from "../../shared/AppText";
import { Icon } from "../../shared/Icon";
import { IconButton } from "../../shared/IconButton";
import { Touchable } from "../../shared/Touchable";

/** A proposed time, which can be changed or removed. */
export function SlotRow({ label, isOverlapping, onPress, onRemove }) {
  return (
    <View style={styles.row}>
      <Touchable accessibilityHint="Changes this time" onPress={onPress} style={styles.slot}>
        <Icon name="calendar" size={18} color={colors.primary} />
        <View style={styles.text}>
          <AppText variant="subheading">{label}</AppText>
          {isOverlapping && (
            <AppText variant="caption" color={colors.warning}>
              {OVERLAP_WARNING}
            </AppText>
          )}
        </View>
      </Touchable>
      <IconButton
        icon="x"
        label={`Remove ${label}`}
        color={colors.textSecondary}
        onPress={onRemove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.primary,
    backgroundColor: colors.primarySurface,
  },
  slot: {
    flex: 1,
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
