import * as Location from "expo-location";
import { getCurrentLocation, getLocationPermission } from "../../../src/services/device/location";

jest.mock("expo-location", () => ({
  Accuracy: { Balanced: 3 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getLastKnownPositionAsync: jest.fn(async () => null),
  getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: 41.9, longitude: -87.6 } })),
}));

afterEach(() => jest.useRealTimers());

function setDeniedStatus({ canAskAgain }) {
  const permission = { status: "denied", granted: false, canAskAgain };
  Location.getForegroundPermissionsAsync.mockResolvedValueOnce(permission);
}

test("reads the permission without prompting", async () => {
  setDeniedStatus({ canAskAgain: false });

  expect(await getLocationPermission()).toBe("denied");
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test("an expired one-time grant is undetermined", async () => {
  await getCurrentLocation();
  setDeniedStatus({ canAskAgain: true });

  expect(await getLocationPermission()).toBe("undetermined");
});

test("a first denial counts although the system would prompt again", async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await expect(getCurrentLocation()).rejects.toThrow();
  setDeniedStatus({ canAskAgain: true });

  expect(await getLocationPermission()).toBe("denied");
});

test("returns the current position", async () => {
  expect(await getCurrentLocation()).toEqual({ lat: 41.9, lng: -87.6 });
});

test("prefers a recent position to waiting for a new one", async () => {
  Location.getLastKnownPositionAsync.mockResolvedValueOnce({
    coords: { latitude: 40.7, longitude: -74 },
  });

  expect(await getCurrentLocation()).toEqual({ lat: 40.7, lng: -74 });
});

test("rejects when permission is denied", async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: false });

  await expect(getCurrentLocation()).rejects.toMatchObject({ code: "location_permission_denied" });
});

test("rejects when no position arrives in time", async () => {
  jest.useFakeTimers();
  Location.getCurrentPositionAsync.mockReturnValueOnce(new Promise(() => {}));

  const outcome = getCurrentLocation().catch((error) => error);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await outcome).toMatchObject({ code: "location_unavailable" });
});
