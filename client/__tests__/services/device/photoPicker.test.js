import * as ImagePicker from "expo-image-picker";
import { pickAndCropPhoto, pickPhotos, takePhoto } from "../../../src/services/device/photoPicker";

jest.mock("expo-image-picker", () => ({
  requestMediaLibraryPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchImageLibraryAsync: jest.fn(async () => ({ canceled: true, assets: null })),
  launchCameraAsync: jest.fn(),
}));
jest.mock("expo-file-system", () => ({ File: jest.fn(() => ({ size: 4096 })) }));

const ASSET = { uri: "file:///a.heic", fileName: "a.heic", mimeType: "image/heic", fileSize: 2048 };

function selectAssets(assets) {
  ImagePicker.launchImageLibraryAsync.mockResolvedValueOnce({ canceled: false, assets });
}

test("returns the selected photos with their original size", async () => {
  selectAssets([ASSET]);

  expect(await pickPhotos({ limit: 15 })).toEqual([
    { uri: "file:///a.heic", name: "a.heic", mimeType: "image/heic", sizeBytes: 2048 },
  ]);
});

test("reads the size from the file when the picker omits it", async () => {
  selectAssets([{ uri: "file:///a.jpg" }]);

  expect(await pickPhotos({ limit: 15 })).toMatchObject([{ sizeBytes: 4096 }]);
});

test("enforces the limit when the picker ignores it", async () => {
  selectAssets([ASSET, ASSET, ASSET]);

  expect(await pickPhotos({ limit: 2 })).toHaveLength(2);
});

test("returns no photos when cancelled", async () => {
  expect(await pickPhotos({ limit: 15 })).toEqual([]);
});

test("crops with single selection", async () => {
  await pickAndCropPhoto();

  const [options] = ImagePicker.launchImageLibraryAsync.mock.lastCall;
  expect(options.allowsEditing).toBe(true);
  expect(options.allowsMultipleSelection).toBeUndefined();
});

test("rejects when photo permission is denied", async () => {
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValueOnce({ granted: false });

  await expect(pickPhotos({ limit: 1 })).rejects.toMatchObject({ code: "photo_permission_denied" });
});

test("returns the photo from the camera", async () => {
  ImagePicker.launchCameraAsync.mockResolvedValueOnce({ canceled: false, assets: [ASSET] });

  expect(await takePhoto()).toMatchObject([{ uri: ASSET.uri }]);
});

test("rejects when camera permission is denied", async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });

  await expect(takePhoto()).rejects.toMatchObject({ code: "camera_permission_denied" });
});

test("rejects on a device without a camera", async () => {
  ImagePicker.launchCameraAsync.mockRejectedValueOnce(new Error("Camera not available"));

  await expect(takePhoto()).rejects.toMatchObject({ code: "camera_unavailable" });
});

test("rejects when a selected photo cannot be loaded", async () => {
  ImagePicker.launchImageLibraryAsync.mockRejectedValueOnce(new Error("Failed to read the image"));

  await expect(pickPhotos({ limit: 1 })).rejects.toMatchObject({ code: "photo_unreadable" });
});
