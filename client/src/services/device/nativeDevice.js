import { resolveApiUrl } from "./apiUrl";
import { addCalendarEvent } from "./calendar";
import { copyText } from "./clipboard";
import { configureConnectivity, subscribeToConnectivity } from "./connectivity";
import { pickDocument } from "./documentPicker";
import { playHaptic } from "./haptics";
import { openDialer, openSettings, openUrl } from "./links";
import { getCurrentLocation, getLocationPermission } from "./location";
import { ListingsMap } from "./maps/ListingsMap";
import { PinMap } from "./maps/PinMap";
import { compressPhoto } from "./photoCompression";
import { pickAndCropPhoto, pickPhotos, takePhoto } from "./photoPicker";
import { DatePicker } from "./pickers/DatePicker";
import { DateTimePicker } from "./pickers/DateTimePicker";
import { OptionPicker } from "./pickers/OptionPicker";
import { shareFile, shareText } from "./sharing";
import { hideSplashScreen } from "./splashScreen";
import {
  deleteToken,
  readSignedOutTokens,
  readToken,
  writeSignedOutTokens,
  writeToken,
} from "./tokenStorage";
import { createUploadPart } from "./uploadPart";

/** @returns {import("../../context/DeviceContext").Device} */
export function createNativeDevice() {
  const apiUrl = resolveApiUrl();
  configureConnectivity(apiUrl);
  return {
    apiUrl,
    createWebSocket: (url, protocols) => new WebSocket(url, protocols),
    subscribeToConnectivity,
    hideSplashScreen,
    readToken,
    writeToken,
    deleteToken,
    readSignedOutTokens,
    writeSignedOutTokens,
    getLocationPermission,
    getCurrentLocation,
    pickPhotos,
    pickAndCropPhoto,
    takePhoto,
    compressPhoto,
    pickDocument,
    createUploadPart,
    shareFile,
    shareText,
    copyText,
    addCalendarEvent,
    openDialer,
    openUrl,
    openSettings,
    playHaptic,
    DatePicker,
    DateTimePicker,
    OptionPicker,
    ListingsMap,
    PinMap,
  };
}
