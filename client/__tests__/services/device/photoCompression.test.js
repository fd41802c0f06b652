import { ImageManipulator } from "expo-image-manipulator";
import { compressPhoto } from "../../../src/services/device/photoCompression";

jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));
jest.mock("expo-file-system", () => ({ File: jest.fn(() => ({ size: 4096 })) }));

const PHOTO = { uri: "file:///a.heic", name: "a.heic", mimeType: "image/heic", sizeBytes: 9000 };

function stubDecodedImage(size) {
  const image = {
    ...size,
    saveAsync: jest.fn(async () => ({ uri: "file:///b.jpg" })),
    release: jest.fn(),
  };
  const context = {
    resize: jest.fn(() => context),
    renderAsync: jest.fn(async () => image),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, image };
}

test.each([
  ["scales a landscape photo by its width", { width: 4032, height: 3024 }, { width: 1600 }],
  ["scales a portrait photo by its height", { width: 3024, height: 4032 }, { height: 1600 }],
  ["does not enlarge a small photo", { width: 800, height: 600 }, { width: 800 }],
])("%s", async (_title, size, expectedSize) => {
  const { context } = stubDecodedImage(size);

  await compressPhoto(PHOTO);

  expect(context.resize).toHaveBeenCalledWith(expectedSize);
});

test("re-encodes HEIC as JPEG", async () => {
  const { image } = stubDecodedImage({ width: 800, height: 600 });

  const photo = await compressPhoto(PHOTO);

  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: "jpeg" }));
  expect(photo).toMatchObject({ uri: "file:///b.jpg", mimeType: "image/jpeg" });
});

test("rejects a file that cannot be decoded", async () => {
  const { context } = stubDecodedImage({});
  context.renderAsync.mockRejectedValue(new Error("Could not load the image"));

  await expect(compressPhoto(PHOTO)).rejects.toMatchObject({ code: "photo_unreadable" });
});
