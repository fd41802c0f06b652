import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

/** While `isEnabled`, Android's back button calls `onBack` instead of leaving the focused screen. */
export function useAndroidBack(isEnabled, onBack) {
  const isFocused = useIsFocused();
  const handleBackPress = useEffectEvent(() => {
    onBack();
    return true;
  });

  useEffect(() => {
    if (!isEnabled || !isFocused) return undefined;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => handleBackPress());
    return () => subscription.remove();
  }, [isEnabled, isFocused]);
}
