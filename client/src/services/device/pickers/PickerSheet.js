import { Modal, Pressable, StyleSheet, Text, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import {
  BAR_FONT_SCALE_LIMIT,
  colors,
  opacity,
  radius,
  sizes,
  spacing,
  typography,
} from "../../../theme/theme";

/** Presents an iOS picker, which is an inline view. A native modal also covers an open sheet. */
export function PickerSheet({ title, onConfirm, onCancel, children }) {
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent animationType="fade" aria-label={title} onRequestClose={() => onCancel()}>
      <Pressable
        role="button"
        aria-label="Dismiss"
        style={styles.backdrop}
        onPress={() => onCancel()}
      />
      <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
        <View style={styles.toolbar}>
          <ToolbarButton label="Cancel" textStyle={styles.cancel} onPress={onCancel} />
          <Text
            role="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
            style={styles.title}
          >
            {title}
          </Text>
          <ToolbarButton label="Done" textStyle={styles.done} onPress={onConfirm} />
        </View>
        {children}
      </View>
    </Modal>
  );
}

function ToolbarButton({ label, textStyle, onPress }) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      onPress={() => onPress()}
    >
      <Text maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT} style={textStyle}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: "absolute", inset: 0, backgroundColor: colors.backdrop },
  sheet: {
    marginTop: "auto",
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  toolbar: {
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  title: { ...typography.subheading, flex: 1, textAlign: "center", color: colors.text },
  button: { minHeight: sizes.control, justifyContent: "center", paddingHorizontal: spacing.gutter },
  pressed: { opacity: opacity.pressed },
  cancel: { ...typography.body, color: colors.textSecondary },
  done: { ...typography.subheading, color: colors.primary },
});
