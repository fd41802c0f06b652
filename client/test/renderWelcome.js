import { Text } from "react-native";
import { WelcomeScreen } from "../src/components/auth/WelcomeScreen";
import { authFeature } from "../src/navigation/features/auth";
import { renderScreen } from "./renderScreen";

/** Renders Welcome and the screens it opens, for a guest. Leaving them shows "Tabs screen". */
export function renderWelcome(options) {
  const screens = Object.fromEntries(
    authFeature.screens.map(({ name, component }) => [name, component]),
  );
  return renderScreen(WelcomeScreen, {
    profile: null,
    screens: { ...screens, Tabs: TabsScreen },
    ...options,
  });
}

function TabsScreen() {
  return <Text>Tabs screen</Text>;
}
