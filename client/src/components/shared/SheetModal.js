import { BottomSheetBackdrop, BottomSheetModal } from "@gorhom/bottom-sheet";
import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect, useEffectEvent, useRef } from "react";
import { BackHandler, Keyboard, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, radius, spacing } from "../../theme/theme";
import { RegisterOpenSheetContext } from "./SheetProvider";

/**
 * The modal behind `Sheet` and `FullSheet`, controlled by `visible`. A drag down, a backdrop press,
 * Android's back button and a link that opens another screen call `onClose`.
 */
export function SheetModal({ visible, onClose, ...modalProps }) {
  const modalRef = useRef(null);
  const isPresentedRef = useRef(false);
  const insets = useSafeAreaInsets();
  const registerOpenSheet = useContext(RegisterOpenSheetContext);
  useCloseOnLeave(visible, onClose);

  useEffect(() => {
    if (!visible) return undefined;
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal.present();
    isPresentedRef.current = true;
    const unregisterOpenSheet = registerOpenSheet();

    return () => {
      unregisterOpenSheet();
      Keyboard.dismiss();
      if (!isPresentedRef.current) return;
      isPresentedRef.current = false;
      modal.dismiss();
    };
  }, [visible, registerOpenSheet]);

  // onDismiss also follows the dismiss() above, when the parent has already closed the sheet.
  function handleDismiss() {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      // The default merges the whole sheet into one accessibility element on iOS.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      enableOverDrag={false}
      overDragResistanceFactor={0}
      topInset={insets.top + spacing.sm}
      handleComponent={null}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      onDismiss={handleDismiss}
      {...modalProps}
    />
  );
}

// A sheet renders above the navigator, so it would otherwise stay open over the next screen.
function useCloseOnLeave(visible, onClose) {
  const navigation = useContext(NavigationContext);
  const closeSheet = useEffectEvent(() => onClose());

  useEffect(() => {
    if (!visible) return undefined;
    const removeBlurListener = navigation?.addListener("blur", () => closeSheet());
    const backSubscription = BackHandler.addEventListener("hardwareBackPress", () => {
      closeSheet();
      return true;
    });

    return () => {
      removeBlurListener?.();
      backSubscription.remove();
    };
  }, [visible, navigation]);
}

function SheetBackdrop({ style, ...backdropProps }) {
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessibilityLabel="Dismiss"
      style={[style, styles.backdrop]}
    />
  );
}

function SheetBackground({ style }) {
  return <View style={[style, styles.background]} />;
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.backdrop },
  background: {
    pointerEvents: "none",
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
});
