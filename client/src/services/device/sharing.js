import { Directory, File, Paths } from "expo-file-system";
import * as Sharing from "expo-sharing";
import { Share } from "react-native";
import { DeviceError } from "./DeviceError";

/** @param {{title: string, message: string}} options */
export async function shareText({ title, message }) {
  try {
    await Share.share({ title, message }, { subject: title, dialogTitle: title });
  } catch (cause) {
    throw new DeviceError("sharing_unavailable", "Cannot open the share sheet", { cause });
  }
}

/**
 * Writes `content` to the cache and opens the share sheet, from which the user can open or save it.
 *
 * @param {import("../../context/DeviceContext").FileContent} fileContent
 */
export async function shareFile({ name, mimeType, content }) {
  try {
    const file = new File(resetShareDirectory(), name);
    file.create();
    file.write(typeof content === "string" ? content : new Uint8Array(content));
    await Sharing.shareAsync(file.uri, { mimeType, dialogTitle: name });
  } catch (cause) {
    throw new DeviceError("sharing_unavailable", `Cannot share ${name}`, { cause });
  }
}

// Shared files can be private documents, so only the latest one is kept. It cannot be deleted
// sooner: on Android the receiving app may read it after shareAsync has resolved.
function resetShareDirectory() {
  const directory = new Directory(Paths.cache, "shared");
  if (directory.exists) {
    directory.delete();
  }
  directory.create();
  return directory;
}
