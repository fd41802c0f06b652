import { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useRef, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useKeyboardHeight } from "../../hooks/useKeyboardHeight";
import { spacing } from "../../theme/theme";
import { SheetHeader } from "./SheetHeader";
import { SheetModal } from "./SheetModal";
import { StickyFooter } from "./StickyFooter";

/**
 * A bottom sheet as tall as its padded children and fixed `footer`, kept above the keyboard.
 * Children render in a portal at the app root, outside any context that the screen provides.
 */
export function Sheet({ visible, onClose, ...contentProps }) {
  const insets = useSafeAreaInsets();
  // Less than the full height: after a window resize, the library ignores a move to position 0.
  const maxHeight = useWindowDimensions().height - insets.top - spacing.md;

  return (
    <SheetModal visible={visible} onClose={onClose} maxDynamicContentSize={maxHeight}>
      <SheetContent onClose={onClose} {...contentProps} />
    </SheetModal>
  );
}

function SheetContent({ title, onClose, footer, contentStyle, children }) {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollViewRef = useRef(null);
  // The sheet takes the height of the scroll content, so this spacer makes room below it.
  const spacerHeight = keyboardHeight + (footer ? footerHeight : insets.bottom);

  // On a short screen the keyboard covers the end of the content, where a sheet has its input.
  function revealInput() {
    if (keyboardHeight > 0) scrollViewRef.current?.scrollToEnd();
  }

  return (
    <View
      role="dialog"
      aria-label={title}
      onAccessibilityEscape={() => onClose()}
      style={styles.dialog}
    >
      <BottomSheetScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        stickyHeaderIndices={[0]}
        onLayout={revealInput}
      >
        <SheetHeader title={title} onClose={onClose} />
        <View style={[styles.content, contentStyle]}>{children}</View>
        <View style={{ height: spacerHeight }} onLayout={revealInput} />
      </BottomSheetScrollView>
      {footer ? (
        <StickyFooter
          style={styles.footer}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        >
          {footer}
        </StickyFooter>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  dialog: { flex: 1 },
  content: { gap: spacing.md, padding: spacing.gutter },
  footer: { position: "absolute", left: 0, right: 0, bottom: 0 },
});
