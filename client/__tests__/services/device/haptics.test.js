import * as Haptics from "expo-haptics";
import { playHaptic } from "../../../src/services/device/haptics";

jest.mock("expo-haptics", () => ({
  NotificationFeedbackType: { Success: "success", Error: "error" },
  selectionAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));

test("plays selection feedback", () => {
  playHaptic("selection");

  expect(Haptics.selectionAsync).toHaveBeenCalled();
});

test.each(["success", "error"])("plays %s feedback", (type) => {
  playHaptic(type);

  expect(Haptics.notificationAsync).toHaveBeenCalledWith(type);
});
