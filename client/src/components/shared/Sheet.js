import { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { spacing } from "../../theme/theme";
import { Footer } from "./Footer";
import { SheetHeader } from "./SheetHeader";
import { SheetModal } from "./SheetModal";

/**
 * A bottom sheet as tall as its padded children and `footer` buttons, kept above the keyboard.
 * Children render in a portal at the app root, outside any context that the screen provides.
 */
export function Sheet({ visible, onClose, title, footer, contentStyle, children }) {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) =>
    visible && keyboard.isVisible ? keyboard.height : 0,
  );

  return (
    <SheetModal visible={visible} onClose={onClose} bottomInset={keyboardHeight}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled" stickyHeaderIndices={[0]}>
        <SheetHeader title={title} onClose={onClose} />
        <View role="dialog" aria-label={title}>
          <View style={[styles.content, contentStyle]}>{children}</View>
          {footer ? <Footer>{footer}</Footer> : <View style={{ height: insets.bottom }} />}
        </View>
      </BottomSheetScrollView>
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.gutter },
});
