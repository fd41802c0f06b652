import { createUploadPart, pickFiles, saveFile } from "./files";
import { ListingsMap } from "./ListingsMap";
import { getCurrentLocation, getLocationPermission } from "./location";
import { DatePicker, DateTimePicker, OptionPicker } from "./pickers";
import { PinMap } from "./PinMap";
import { DeviceError } from "../../src/services/device/DeviceError";

// The e2e harness writes these keys before the page loads.
const API_URL_KEY = "preview.apiUrl";
const TOKEN_KEY = "preview.token";
const PHOTO_PERMISSION_KEY = "preview.photoPermission";

const SIGNED_OUT_TOKENS_KEY = "preview.signedOutTokens";

/** @returns {import("../../src/context/DeviceContext").Device} */
export function createBrowserDevice() {
  return {
    apiUrl:
      localStorage.getItem(API_URL_KEY) ??
      process.env.EXPO_PUBLIC_API_URL ??
      `http://${window.location.hostname}:3000`,
    createWebSocket: (url, protocols) => new WebSocket(url, protocols),
    subscribeToConnectivity,
    hideSplashScreen: () => {},
    readToken: async () => localStorage.getItem(TOKEN_KEY),
    writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
    deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
    readSignedOutTokens: async () => JSON.parse(localStorage.getItem(SIGNED_OUT_TOKENS_KEY)) ?? [],
    writeSignedOutTokens: async (tokens) =>
      localStorage.setItem(SIGNED_OUT_TOKENS_KEY, JSON.stringify(tokens)),
    getLocationPermission,
    getCurrentLocation,
    pickPhotos,
    pickAndCropPhoto: () => pickPhotos({ limit: 1 }),
    takePhoto: () => pickPhotos({ limit: 1 }),
    compressPhoto: async (photo) => photo,
    pickDocument: async ({ mimeTypes }) => (await pickFiles(mimeTypes, 1))[0] ?? null,
    createUploadPart,
    shareFile: saveFile,
    shareText: ({ message }) => navigator.clipboard.writeText(message),
    copyText: (text) => navigator.clipboard.writeText(text),
    addCalendarEvent: async ({ title }) => window.alert(`The phone would add "${title}".`),
    openDialer: async (phone) => window.alert(`The phone would dial ${phone}.`),
    openUrl: async (url) => void window.open(url),
    openSettings: async () => window.alert("The phone would open its settings."),
    playHaptic: () => {},
    DatePicker,
    DateTimePicker,
    OptionPicker,
    ListingsMap,
    PinMap,
  };
}

function subscribeToConnectivity(listener) {
  const notifyListener = () => listener(navigator.onLine);
  window.addEventListener("online", notifyListener);
  window.addEventListener("offline", notifyListener);
  notifyListener();
  return () => {
    window.removeEventListener("online", notifyListener);
    window.removeEventListener("offline", notifyListener);
  };
}

async function pickPhotos({ limit }) {
  if (localStorage.getItem(PHOTO_PERMISSION_KEY) === "denied") {
    throw new DeviceError("photo_permission_denied", `${PHOTO_PERMISSION_KEY} is "denied"`);
  }
  return pickFiles(["image/*"], limit);
}
