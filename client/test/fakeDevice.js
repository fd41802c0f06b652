import { act } from "@testing-library/react-native";
import { FakeDatePicker, FakeListingsMap, FakeOptionPicker, FakePinMap } from "./fakeDeviceViews";

/**
 * Returns a device whose functions are Jest mocks. Its pickers behave as if cancelled, and its
 * socket never connects. `setOnline` changes the connectivity that it reports.
 *
 * @param {Partial<import("../src/context/DeviceContext").Device> & {isOnline?: boolean}} [options]
 */
export function createFakeDevice({ isOnline = true, ...overrides } = {}) {
  return {
    apiUrl: "http://api.test",
    createWebSocket: jest.fn(() => Object.assign(new EventTarget(), { send() {}, close() {} })),
    ...createFakeConnectivity(isOnline),
    ...createFakeTokenStorage(),
    hideSplashScreen: jest.fn(),
    getLocationPermission: jest.fn(async () => "undetermined"),
    getCurrentLocation: jest.fn(async () => ({ lat: 40.7411, lng: -73.9897 })),
    pickPhotos: jest.fn(async () => []),
    pickAndCropPhoto: jest.fn(async () => []),
    takePhoto: jest.fn(async () => []),
    compressPhoto: jest.fn(async (photo) => photo),
    pickDocument: jest.fn(async () => null),
    createUploadPart: jest.fn(async ({ name, mimeType }) => new File([], name, { type: mimeType })),
    shareFile: jest.fn(async () => {}),
    shareText: jest.fn(async () => {}),
    copyText: jest.fn(async () => {}),
    addCalendarEvent: jest.fn(async () => {}),
    openDialer: jest.fn(async () => {}),
    openUrl: jest.fn(async () => {}),
    openSettings: jest.fn(async () => {}),
    playHaptic: jest.fn(),
    DatePicker: FakeDatePicker,
    DateTimePicker: FakeDatePicker,
    OptionPicker: FakeOptionPicker,
    ListingsMap: FakeListingsMap,
    PinMap: FakePinMap,
    ...overrides,
  };
}

function createFakeConnectivity(isInitiallyOnline) {
  const listeners = new Set();
  let isCurrentlyOnline = isInitiallyOnline;
  return {
    subscribeToConnectivity(listener) {
      listeners.add(listener);
      listener(isCurrentlyOnline);
      return () => listeners.delete(listener);
    },
    async setOnline(isOnline) {
      isCurrentlyOnline = isOnline;
      await act(async () => listeners.forEach((listener) => listener(isOnline)));
    },
  };
}

function createFakeTokenStorage() {
  let storedToken = null;
  let signedOutTokens = [];
  return {
    readToken: jest.fn(async () => storedToken),
    writeToken: jest.fn(async (token) => {
      storedToken = token;
    }),
    deleteToken: jest.fn(async () => {
      storedToken = null;
    }),
    readSignedOutTokens: jest.fn(async () => signedOutTokens),
    writeSignedOutTokens: jest.fn(async (tokens) => {
      signedOutTokens = tokens;
    }),
  };
}
