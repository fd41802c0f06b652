import * as DocumentPicker from "expo-document-picker";
import { File } from "expo-file-system";

/**
 * @param {{mimeTypes: string[]}} options
 * @returns {Promise<import("../../context/DeviceContext").LocalFile | null>} Null if cancelled.
 */
export async function pickDocument({ mimeTypes }) {
  const { canceled, assets } = await DocumentPicker.getDocumentAsync({
    type: mimeTypes,
    // Access to the provider's own URI can end before the upload starts.
    copyToCacheDirectory: true,
  });
  if (canceled) {
    return null;
  }
  const [{ uri, name, mimeType, size }] = assets;
  return {
    uri,
    name,
    mimeType: mimeType ?? "application/octet-stream",
    sizeBytes: size ?? new File(uri).size,
  };
}
