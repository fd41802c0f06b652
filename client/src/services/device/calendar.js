// The main entry point's addEventWithForm needs calendar permission, and Expo Go lacks it.
import * as Calendar from "expo-calendar/legacy";
import { Platform } from "react-native";
import { DeviceError } from "./DeviceError";

const FIRST_IOS_VERSION_WITHOUT_PERMISSION = 17;

/**
 * Opens the system's form for a new event, which the user saves or cancels.
 *
 * @param {import("../../context/DeviceContext").CalendarEvent} event
 */
export async function addCalendarEvent(event) {
  if (isPermissionRequired() && !(await Calendar.requestCalendarPermissionsAsync()).granted) {
    throw new DeviceError("calendar_permission_denied", "Calendar permission was denied");
  }
  try {
    await Calendar.createEventInCalendarAsync(event);
  } catch (cause) {
    throw new DeviceError("calendar_unavailable", "Cannot open the event form", { cause });
  }
}

function isPermissionRequired() {
  return (
    Platform.OS === "ios" && parseInt(Platform.Version, 10) < FIRST_IOS_VERSION_WITHOUT_PERMISSION
  );
}
