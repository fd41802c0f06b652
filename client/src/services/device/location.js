import * as Location from "expo-location";
import { DeviceError } from "./DeviceError";

const LAST_POSITION_OPTIONS = { maxAge: 60_000, requiredAccuracy: 100 };
const POSITION_TIMEOUT_MS = 15_000;

// Android allows another prompt after a first denial, so `canAskAgain` does not record it.
let isDeniedSinceLaunch = false;

/** @returns {Promise<"granted" | "denied" | "undetermined">} */
export async function getLocationPermission() {
  const { granted, canAskAgain } = await Location.getForegroundPermissionsAsync();
  if (granted) return "granted";
  // Not `status`: on Android it is "denied" as soon as an "Only this time" grant expires.
  return canAskAgain && !isDeniedSinceLaunch ? "undetermined" : "denied";
}

/** @returns {Promise<{lat: number, lng: number}>} */
export async function getCurrentLocation() {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  isDeniedSinceLaunch = !granted;
  if (!granted) {
    throw new DeviceError("location_permission_denied", "Location permission was denied");
  }
  try {
    const { coords } =
      (await Location.getLastKnownPositionAsync(LAST_POSITION_OPTIONS)) ??
      (await requestPosition());
    return { lat: coords.latitude, lng: coords.longitude };
  } catch (cause) {
    throw new DeviceError("location_unavailable", "The device returned no position", { cause });
  }
}

// getCurrentPositionAsync has no timeout option and can stay pending indoors.
function requestPosition() {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No position within ${POSITION_TIMEOUT_MS} ms`)),
      POSITION_TIMEOUT_MS,
    );
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}
