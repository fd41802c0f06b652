import { useCallback, useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import Animated, { FadeInDown, FadeOut } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SnackbarContext } from "../../context/SnackbarContext";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useKeyboardHeight } from "../../hooks/useKeyboardHeight";
import { colors, radius, shadows, sizes, spacing } from "../../theme/theme";
import { AppText } from "./AppText";
import { TextButton } from "./TextButton";

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 7000;
// Clears the tab bar and a screen's footer.
const BOTTOM_OFFSET = 80;

/** Hosts the message that `useSnackbar` shows. A new message replaces the current one. */
export function SnackbarProvider({ children }) {
  const [snackbar, setSnackbar] = useState(null);
  const showSnackbar = useCallback((message, action) => setSnackbar({ message, ...action }), []);

  useEffect(() => {
    if (!snackbar) return undefined;
    const duration = snackbar.onAction ? DURATION_WITH_ACTION_MS : DURATION_MS;
    const timer = setTimeout(() => setSnackbar(null), duration);
    return () => clearTimeout(timer);
  }, [snackbar]);

  return (
    <SnackbarContext value={showSnackbar}>
      {children}
      {snackbar && <Snackbar {...snackbar} onDismiss={() => setSnackbar(null)} />}
    </SnackbarContext>
  );
}

function Snackbar({ message, actionLabel, onAction, onDismiss }) {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const bottom = Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET;
  useAnnouncement(message);

  function runAction() {
    onDismiss();
    onAction();
  }

  return (
    <Animated.View
      entering={FadeInDown}
      exiting={FadeOut}
      style={[styles.snackbar, { bottom, pointerEvents: onAction ? "auto" : "none" }]}
    >
      <AppText role="alert" variant="bodySmall" color={colors.textInverse} style={styles.message}>
        {message}
      </AppText>
      {onAction && <TextButton label={actionLabel} color={colors.wordmark} onPress={runAction} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    position: "absolute",
    left: spacing.gutter,
    right: spacing.gutter,
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
    backgroundColor: colors.brandBar,
    ...shadows.floating,
  },
  message: { flex: 1, paddingVertical: spacing.md },
});
