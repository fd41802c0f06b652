import { createBottomSheetScrollableComponent, SCROLLABLE_TYPE } from "@gorhom/bottom-sheet";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import Animated from "react-native-reanimated";
import { KEYBOARD_BOTTOM_OFFSET } from "./FormScrollView";

const KeyboardAwareSheetScrollView = createBottomSheetScrollableComponent(
  SCROLLABLE_TYPE.SCROLLVIEW,
  Animated.createAnimatedComponent(KeyboardAwareScrollView),
);

/** A `FullSheet`'s scroll view: it shares the drag gesture, and stays clear of the keyboard. */
export function SheetScrollView(scrollViewProps) {
  return (
    <KeyboardAwareSheetScrollView
      // The default mode adds a wrapper view. The sheet would attach its scroll gesture to that
      // wrapper, and the content would not scroll on a phone.
      mode="layout"
      bottomOffset={KEYBOARD_BOTTOM_OFFSET}
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
    />
  );
}
