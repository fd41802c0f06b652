import { Platform, View } from "react-native";

// iOS has no trait for the tab and tablist roles. VoiceOver reads a tab bar's children as tabs.
const ROLE_PROPS = Platform.OS === "ios" ? { accessibilityRole: "tabbar" } : { role: "tablist" };

/** The container of controls with the tab role. */
export function TabList(viewProps) {
  return <View collapsable={false} {...ROLE_PROPS} {...viewProps} />;
}
