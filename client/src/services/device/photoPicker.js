import { File } from "expo-file-system";
import * as ImagePicker from "expo-image-picker";
import { DeviceError } from "./DeviceError";

/** @typedef {import("../../context/DeviceContext").LocalFile} LocalFile */

// Full quality keeps `fileSize` that of the original, to which the upload limit applies.
const PICKER_OPTIONS = { mediaTypes: ["images"], quality: 1 };

/**
 * @param {{limit: number}} options
 * @returns {Promise<LocalFile[]>} Empty if the user cancelled.
 */
export async function pickPhotos({ limit }) {
  const photos = await openLibrary({
    allowsMultipleSelection: true,
    selectionLimit: limit,
    orderedSelection: true,
  });
  // Android's fallback file chooser ignores `selectionLimit`.
  return photos.slice(0, limit);
}

/**
 * Uses the system's cropper, which works only with single selection. iOS ignores `aspect` and
 * crops a square.
 *
 * @returns {Promise<LocalFile[]>} One photo, or none if the user cancelled.
 */
export function pickAndCropPhoto() {
  return openLibrary({ allowsEditing: true, aspect: [4, 3] });
}

/** @returns {Promise<LocalFile[]>} One photo, or none if the user cancelled. */
export async function takePhoto() {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) {
    throw new DeviceError("camera_permission_denied", "Camera permission was denied");
  }
  try {
    return toLocalFiles(await ImagePicker.launchCameraAsync(PICKER_OPTIONS));
  } catch (cause) {
    throw new DeviceError("camera_unavailable", "Cannot open the camera", { cause });
  }
}

async function openLibrary(options) {
  const { granted } = await ImagePicker.requestMediaLibraryPermissionsAsync();
  if (!granted) {
    throw new DeviceError("photo_permission_denied", "Photo library permission was denied");
  }
  try {
    const result = await ImagePicker.launchImageLibraryAsync({ ...PICKER_OPTIONS, ...options });
    return toLocalFiles(result);
  } catch (cause) {
    // For example, a photo that is stored in the cloud and cannot be downloaded.
    throw new DeviceError("photo_unreadable", "Cannot read the selected photos", { cause });
  }
}

function toLocalFiles({ canceled, assets }) {
  if (canceled) {
    return [];
  }
  return assets.map((asset) => ({
    uri: asset.uri,
    name: asset.fileName ?? "photo.jpg",
    mimeType: asset.mimeType ?? "image/jpeg",
    sizeBytes: asset.fileSize ?? new File(asset.uri).size,
  }));
}
