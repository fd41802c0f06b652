import { createContext, useCallback, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { spacing } from "../../theme/theme";

/** Distance between caret and keyboard: the footer plus one line of error text. */
export const KEYBOARD_BOTTOM_OFFSET = 120;

export const ScrollToFieldContext = createContext(null);

/** A padded scroll view that keeps the focused input above the keyboard and the `Footer`. */
export function FormScrollView({ contentStyle, children, ...scrollViewProps }) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);

  const scrollToField = useCallback((fieldView) => {
    fieldView?.measureLayout(contentRef.current, (_left, top) => {
      scrollViewRef.current?.scrollTo({ y: Math.max(0, top - spacing.lg) });
    });
  }, []);

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      bottomOffset={KEYBOARD_BOTTOM_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
      {...scrollViewProps}
    >
      <View ref={contentRef} collapsable={false} style={[styles.content, contentStyle]}>
        <ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.gutter, paddingBottom: spacing.xxxl },
});
