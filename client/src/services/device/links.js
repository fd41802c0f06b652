import * as Linking from "expo-linking";
import { DeviceError } from "./DeviceError";

/** @param {string} phone E.164 */
export async function openDialer(phone) {
  // canOpenURL needs a declaration in each platform's manifest; a rejected openURL says the same.
  try {
    await Linking.openURL(`tel:${phone}`);
  } catch (cause) {
    throw new DeviceError("dialer_unavailable", "No app handles tel: URLs", { cause });
  }
}

/** @param {string} url */
export async function openUrl(url) {
  try {
    await Linking.openURL(url);
  } catch (cause) {
    throw new DeviceError("link_unavailable", `No app handles ${url}`, { cause });
  }
}

export function openSettings() {
  return Linking.openSettings();
}
