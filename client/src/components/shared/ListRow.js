import { StyleSheet, useWindowDimensions, View } from "react-native";
import { colors, spacing } from "../../theme/theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

// When the text would be narrower than this, the value or trailing element wraps below it.
const MIN_TEXT_WIDTH = 80;

/**
 * A menu row: `icon` or a `leading` element, `title`, `subtitle`, then `value` text or a `trailing`
 * element. A pressable row ends in a chevron unless `showChevron` is false.
 */
export function ListRow({
  icon,
  leading,
  title,
  subtitle,
  value,
  trailing,
  destructive = false,
  onPress,
  showChevron = Boolean(onPress),
  style,
  ...containerProps
}) {
  const { fontScale } = useWindowDimensions();
  const Container = onPress ? Touchable : View;

  return (
    <Container onPress={onPress} style={[styles.row, style]} {...containerProps}>
      {icon ? (
        <Icon name={icon} color={destructive ? colors.error : colors.textSecondary} />
      ) : (
        leading
      )}
      <View style={styles.content}>
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <AppText color={destructive ? colors.error : colors.text}>{title}</AppText>
          {subtitle ? (
            <AppText variant="bodySmall" color={colors.textSecondary}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {value ? (
          <AppText variant="bodySmall" color={colors.textSecondary}>
            {value}
          </AppText>
        ) : null}
        {trailing}
      </View>
      {showChevron && <Icon name="chevron-right" color={colors.placeholder} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  content: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  // With flexShrink too, Yoga would ignore the flexBasis of this only flexible child.
  text: { flexGrow: 1 },
});
