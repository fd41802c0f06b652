import { DeviceError } from "../../src/services/device/DeviceError";

export async function getLocationPermission() {
  const { state } = await navigator.permissions.query({ name: "geolocation" });
  return state === "prompt" ? "undetermined" : state;
}

export function getCurrentLocation() {
  return new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      (error) => {
        const isDenied = error.code === error.PERMISSION_DENIED;
        const code = isDenied ? "location_permission_denied" : "location_unavailable";
        reject(new DeviceError(code, error.message));
      },
    );
  });
}
