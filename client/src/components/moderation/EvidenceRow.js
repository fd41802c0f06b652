import { StyleSheet, View } from "react-native";
import { colors, radius, sizes, spacing } from "../../theme/theme";
import { AppText } from "../shared/AppText";
import { Icon } from "../shared/Icon";
import { Touchable } from "../shared/Touchable";

/** One piece of evidence below a risk indicator. `onPress` opens the listing that it is from. */
export function EvidenceRow({ leading, text, caption, onPress }) {
  const Container = onPress ? Touchable : View;

  return (
    <Container onPress={onPress} style={styles.row}>
      {leading}
      <View style={styles.text}>
        <AppText variant="bodySmall" numberOfLines={onPress ? 2 : undefined}>
          {text}
        </AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {caption}
        </AppText>
      </View>
      {onPress && <Icon name="chevron-right" size={18} color={colors.placeholder} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.page,
  },
  text: { flex: 1, paddingHorizontal: spacing.xs },
});
