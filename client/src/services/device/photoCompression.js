import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { DeviceError } from "./DeviceError";

/** @typedef {import("../../context/DeviceContext").LocalFile} LocalFile */

const MAX_SIDE_PX = 1600;
const JPEG_QUALITY = 0.85;

/**
 * Scales a photo down to MAX_SIDE_PX and always re-encodes it, since the server cannot decode the
 * HEIC files that iOS returns.
 *
 * @param {LocalFile} photo
 * @returns {Promise<LocalFile>}
 */
export async function compressPhoto(photo) {
  const context = ImageManipulator.manipulate(photo.uri);
  try {
    // The picker's width and height can be 0 or ignore EXIF rotation; the decoded image's do not.
    const original = await context.renderAsync();
    const resized = await context.resize(getTargetSize(original)).renderAsync();
    const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    // A decoded camera photo takes about 50 MB, too much to leave to the garbage collector.
    original.release();
    resized.release();
    return { uri, name: "photo.jpg", mimeType: "image/jpeg", sizeBytes: new File(uri).size };
  } catch (cause) {
    throw new DeviceError("photo_unreadable", `Cannot re-encode ${photo.name}`, { cause });
  } finally {
    context.release();
  }
}

function getTargetSize({ width, height }) {
  return width >= height
    ? { width: Math.min(width, MAX_SIDE_PX) }
    : { height: Math.min(height, MAX_SIDE_PX) };
}
