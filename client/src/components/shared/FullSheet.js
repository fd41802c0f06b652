import { StyleSheet, View } from "react-native";
import { SheetHeader } from "./SheetHeader";
import { SheetModal } from "./SheetModal";
import { StickyFooter } from "./StickyFooter";

const SNAP_POINTS = ["100%"];

/** A full-height sheet with a fixed `footer`. Scrolling children go in a `SheetScrollView`. */
export function FullSheet({ visible, onClose, title, footer, children }) {
  return (
    <SheetModal
      visible={visible}
      onClose={onClose}
      snapPoints={SNAP_POINTS}
      enableDynamicSizing={false}
    >
      <View
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={() => onClose()}
        style={styles.fill}
      >
        <SheetHeader title={title} onClose={onClose} />
        <View style={styles.fill}>{children}</View>
        {footer ? <StickyFooter>{footer}</StickyFooter> : null}
      </View>
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
