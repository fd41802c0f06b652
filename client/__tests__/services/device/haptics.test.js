import * as Haptics from "expo-haptics";
import { playHaptic } from "../../../src/services/device/haptics";
import { describeOnPlatform } from "../../../test/platform";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  selectionAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
  performAndroidHapticsAsync: jest.fn(async () => {}),
}));

describeOnPlatform("ios", () => {
  test("plays selection feedback", () => {
    playHaptic("selection");

    expect(Haptics.selectionAsync).toHaveBeenCalled();
  });

  test.each(["success", "error"])("plays %s feedback", (type) => {
    playHaptic(type);

    expect(Haptics.notificationAsync).toHaveBeenCalledWith(type);
  });
});

describeOnPlatform("android", () => {
  test.each([
    { type: "selection", expected: "context-click" },
    { type: "success", expected: "confirm" },
    { type: "error", expected: "reject" },
  ])("plays $type feedback as the system's $expected effect", ({ type, expected }) => {
    playHaptic(type);

    expect(Haptics.performAndroidHapticsAsync).toHaveBeenCalledWith(expected);
  });
});
