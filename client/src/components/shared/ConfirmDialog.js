import { Modal, ScrollView, StyleSheet, View } from "react-native";
import { colors, radius, shadows, spacing } from "../../theme/theme";
import { AppText } from "./AppText";
import { Button } from "./Button";

/**
 * A modal question whose `message` names the consequence. Use `useConfirm` unless the dialog needs
 * children or a `busy` state. A null `cancelLabel` leaves only the confirm button.
 */
export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  destructive = false,
  busy = false,
  onConfirm,
  onCancel,
  children,
}) {
  return (
    <Modal
      visible={visible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onCancel}
    >
      <View style={styles.backdrop}>
        <View onAccessibilityEscape={onCancel} style={styles.dialog}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            {message ? <AppText color={colors.textSecondary}>{message}</AppText> : null}
            {children}
            <View style={styles.buttons}>
              <Button
                label={confirmLabel}
                variant={destructive ? "danger" : "primary"}
                busy={busy}
                onPress={onConfirm}
              />
              {cancelLabel ? (
                <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
              ) : null}
            </View>
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: spacing.xxl,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    width: "100%",
    maxWidth: 360,
    maxHeight: "90%",
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
    ...shadows.floating,
  },
  content: { gap: spacing.md, padding: spacing.xl },
  buttons: { gap: spacing.sm, marginTop: spacing.sm },
});
