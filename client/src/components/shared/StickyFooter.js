import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { spacing } from "../../theme/theme";
import { Footer } from "./Footer";

/** A `Footer` that moves up with the keyboard. */
export function StickyFooter({ note, children, ...viewProps }) {
  const insets = useSafeAreaInsets();
  // The open keyboard covers the bottom inset, so the footer's inset padding goes behind it.
  const openedOffset = Math.max(0, insets.bottom - spacing.md);

  return (
    <KeyboardStickyView offset={{ opened: openedOffset }} {...viewProps}>
      <Footer note={note}>{children}</Footer>
    </KeyboardStickyView>
  );
}
