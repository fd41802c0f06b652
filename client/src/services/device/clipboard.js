import * as Clipboard from "expo-clipboard";

/** @param {string} text */
export async function copyText(text) {
  await Clipboard.setStringAsync(text);
}
