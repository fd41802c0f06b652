import Feather from "@expo/vector-icons/Feather";
import { waitFor } from "@testing-library/react-native";
import * as SplashScreen from "expo-splash-screen";
import { hideSplashScreen } from "../../../src/services/device/splashScreen";

jest.mock("expo-splash-screen", () => ({ hide: jest.fn() }));

test("hides the splash screen only after the icon font has loaded", async () => {
  jest.spyOn(Feather, "loadFont").mockResolvedValue();

  hideSplashScreen();

  expect(SplashScreen.hide).not.toHaveBeenCalled();
  await waitFor(() => expect(SplashScreen.hide).toHaveBeenCalled());
});

test("hides the splash screen when the icon font fails to load", async () => {
  jest.spyOn(Feather, "loadFont").mockRejectedValue(new Error("Cannot load the font"));

  hideSplashScreen();

  await waitFor(() => expect(SplashScreen.hide).toHaveBeenCalled());
});
