import { ScrollView, StyleSheet, View } from "react-native";
import { colors, spacing } from "../../theme/theme";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { IconCircle } from "./IconCircle";

/**
 * Fills the space of absent content: icon, title, one sentence and the next action. Children
 * appear at full width below the sentence.
 */
export function EmptyState({
  icon,
  tone,
  title,
  message,
  actionLabel,
  onAction,
  children,
  ...scrollViewProps
}) {
  return (
    <ScrollView
      // Leaves the pull gesture to an enclosing refresh control on iOS.
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...scrollViewProps}
    >
      <IconCircle icon={icon} tone={tone} size={80} />
      <View style={styles.text}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        <AppText variant="bodySmall" color={colors.textSecondary} align="center">
          {message}
        </AppText>
      </View>
      {onAction ? (
        <Button label={actionLabel} onPress={() => onAction()} style={styles.action} />
      ) : null}
      {children ? <View style={styles.children}>{children}</View> : null}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xxl,
  },
  text: { maxWidth: 320, gap: spacing.sm },
  action: { minWidth: 200 },
  children: { alignSelf: "stretch", gap: spacing.md },
});
