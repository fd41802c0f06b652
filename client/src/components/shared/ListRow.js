import { StyleSheet, View } from "react-native";
import { colors, spacing } from "../../theme/theme";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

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
  const Container = onPress ? Touchable : View;

  return (
    <Container onPress={onPress} style={[styles.row, style]} {...containerProps}>
      {icon ? (
        <Icon name={icon} color={destructive ? colors.error : colors.textSecondary} />
      ) : (
        leading
      )}
      <View style={styles.text}>
        <AppText color={destructive ? colors.error : colors.text}>{title}</AppText>
        {subtitle ? (
          <AppText variant="bodySmall" color={colors.textSecondary}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {value ? (
        <AppText
          variant="bodySmall"
          color={colors.textSecondary}
          align="right"
          style={styles.value}
        >
          {value}
        </AppText>
      ) : null}
      {trailing}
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
  text: { flex: 1 },
  value: { maxWidth: "50%" },
});
