import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/**
 * Has the screen reader speak `message` whenever it changes to a non-empty value. A covered screen
 * stays silent, since its announcement would interrupt that of the visible one.
 */
export function useAnnouncement(message) {
  // Undefined in sheets and overlays, which render outside every screen.
  const navigation = useContext(NavigationContext);

  useEffect(() => {
    const isVisible = navigation?.isFocused() ?? true;
    if (message && isVisible) AccessibilityInfo.announceForAccessibility(message);
  }, [message, navigation]);
}
