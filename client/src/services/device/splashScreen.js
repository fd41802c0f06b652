import Feather from "@expo/vector-icons/Feather";
import * as SplashScreen from "expo-splash-screen";

/** Waits for the icon font, without which the first screen would appear with no icons. */
export function hideSplashScreen() {
  Feather.loadFont().then(SplashScreen.hide, SplashScreen.hide);
}
