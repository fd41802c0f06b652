import * as Calendar from "expo-calendar/legacy";
import { Platform } from "react-native";
import { addCalendarEvent } from "../../../src/services/device/calendar";
import { describeOnPlatform } from "../../../test/platform";

jest.mock("expo-calendar/legacy", () => ({
  createEventInCalendarAsync: jest.fn(async () => ({ action: "canceled" })),
  requestCalendarPermissionsAsync: jest.fn(async () => ({ granted: false })),
}));

const EVENT = {
  title: "Viewing: Corner loft",
  startDate: new Date("2099-01-12T20:00:00Z"),
  endDate: new Date("2099-01-12T20:30:00Z"),
  timeZone: "America/Chicago",
};

function setSystemVersion(version) {
  jest.spyOn(Platform, "Version", "get").mockReturnValue(version);
}

beforeEach(() => setSystemVersion(Platform.select({ ios: "17.0", android: 24 })));

test("opens the event form without asking for permission", async () => {
  await addCalendarEvent(EVENT);

  expect(Calendar.createEventInCalendarAsync).toHaveBeenCalledWith(EVENT);
  expect(Calendar.requestCalendarPermissionsAsync).not.toHaveBeenCalled();
});

test("rejects on a device without a calendar app", async () => {
  Calendar.createEventInCalendarAsync.mockRejectedValueOnce(new Error("No activity found"));

  await expect(addCalendarEvent(EVENT)).rejects.toMatchObject({ code: "calendar_unavailable" });
});

describeOnPlatform("ios", () => {
  test("rejects before iOS 17 when permission is denied", async () => {
    setSystemVersion("16.4");

    await expect(addCalendarEvent(EVENT)).rejects.toMatchObject({
      code: "calendar_permission_denied",
    });
  });
});
