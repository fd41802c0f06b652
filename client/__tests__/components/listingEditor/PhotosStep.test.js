import { cleanupAsync, screen } from "@testing-library/react-native";
import { DeviceError } from "../../../src/services/device/DeviceError";
import { NETWORK_FAILURE, buildErrorResponse } from "../../../test/apiStub";
import { buildLocalFile } from "../../../test/factories/files";
import { buildPhoto } from "../../../test/factories/listings";
import { buildOwnListing } from "../../../test/factories/ownListings";
import { pressButton } from "../../../test/interactions";
import { renderListingEditor, waitForSavedInput } from "../../../test/renderListingEditor";

const UPLOAD_ROUTE = "POST /listings/:id/photos";

/** Opens the photos step of a draft that has `photoIds`. The library returns `files`. */
function renderPhotosStep({ photoIds = [], files = [buildLocalFile()], device, api } = {}) {
  return renderListingEditor({
    listing: buildOwnListing({ status: "draft", photos: photoIds.map((id) => buildPhoto(id)) }),
    section: "Photos",
    device: { pickPhotos: jest.fn(async () => files), ...device },
    api,
  });
}

const findUploadedCover = () => screen.findByRole("button", { name: "Photo 1, cover" });

const buildPhotoIds = (length) => Array.from({ length }, (_, index) => `photo-${index}`);

test("saves the chosen photos in their order", async () => {
  const { api } = await renderPhotosStep({ files: [buildLocalFile(), buildLocalFile()] });

  await pressButton("Choose from library");
  await screen.findByRole("button", { name: "Photo 2" });
  await pressButton("Save draft");

  expect(await waitForSavedInput(api)).toEqual({ photoIds: ["upload-1", "upload-2"] });
});

test("uploads the compressed file", async () => {
  const compressedFile = buildLocalFile({ name: "compressed.jpg" });
  const { device } = await renderPhotosStep({
    device: { compressPhoto: async () => compressedFile },
  });

  await pressButton("Choose from library");
  await findUploadedCover();

  expect(device.createUploadPart).toHaveBeenCalledWith(compressedFile);
});

test.each([
  ["Take a photo", "takePhoto"],
  ["Choose and crop", "pickAndCropPhoto"],
])("%s adds a photo", async (buttonName, deviceFunctionName) => {
  await renderPhotosStep({ device: { [deviceFunctionName]: async () => [buildLocalFile()] } });

  await pressButton(buttonName);

  expect(await findUploadedCover()).toBeOnTheScreen();
});

test("refuses a photo over 10 MB before compressing it", async () => {
  const files = [buildLocalFile({ sizeBytes: 10 * 1024 * 1024 + 1 })];
  const { device } = await renderPhotosStep({ files });

  await pressButton("Choose from library");

  expect(await screen.findByText(/Photos over 10 MB weren't added/)).toBeOnTheScreen();
  expect(device.compressPhoto).not.toHaveBeenCalled();
});

test("limits the picker to the photos that still fit", async () => {
  const { device } = await renderPhotosStep({ photoIds: buildPhotoIds(13), files: [] });

  await pressButton("Add photos");
  await pressButton("Choose from library");

  expect(device.pickPhotos).toHaveBeenCalledWith({ limit: 2 });
});

test("offers no 16th photo", async () => {
  await renderPhotosStep({ photoIds: buildPhotoIds(15) });

  expect(screen.queryByRole("button", { name: "Add photos" })).toBeNull();
});

test("retries a failed upload with the same Idempotency-Key", async () => {
  const uploadPhoto = jest.fn(() => buildPhoto()).mockReturnValueOnce(NETWORK_FAILURE);
  await renderPhotosStep({ api: { [UPLOAD_ROUTE]: uploadPhoto } });
  await pressButton("Choose from library");

  await pressButton("Retry photo 1");
  await findUploadedCover();

  const keys = uploadPhoto.mock.calls.map(([{ headers }]) => headers["Idempotency-Key"]);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

test("says why the server refused a photo", async () => {
  const error = buildErrorResponse(400, "validation_failed", { photo: "photo_unreadable" });
  await renderPhotosStep({ api: { [UPLOAD_ROUTE]: error } });

  await pressButton("Choose from library");

  expect(await screen.findByText("This file isn't a photo we can read.")).toBeOnTheScreen();
});

test("does not save while an upload has failed", async () => {
  await renderPhotosStep({ api: { [UPLOAD_ROUTE]: NETWORK_FAILURE } });
  await pressButton("Choose from library");
  await screen.findByText("Upload failed");

  await pressButton("Save draft");

  expect(await screen.findByText(/Retry or remove the photos/)).toBeOnTheScreen();
});

test("a photo chosen offline uploads after an app restart", async () => {
  const { device } = await renderPhotosStep();
  await device.setOnline(false);
  await pressButton("Choose from library");
  await screen.findByText("Waiting for a connection");

  await cleanupAsync();
  await renderListingEditor({ listing: buildOwnListing({ status: "draft", photos: [] }) });

  expect(await findUploadedCover()).toBeOnTheScreen();
});

test.each([
  ["Make cover photo", ["c", "a", "b", "d"]],
  ["Move earlier", ["a", "c", "b", "d"]],
  ["Move later", ["a", "b", "d", "c"]],
  ["Remove photo", ["a", "b", "d"]],
])("%s on the third photo saves %j", async (actionName, expectedIds) => {
  const { api } = await renderPhotosStep({ photoIds: ["a", "b", "c", "d"] });

  await pressButton("Photo 3");
  await pressButton(actionName);
  await pressButton("Save draft");

  expect(await waitForSavedInput(api)).toEqual({ photoIds: expectedIds });
});

test("a denied photo permission is explained, with a link to settings", async () => {
  const error = new DeviceError("photo_permission_denied", "Photo library permission was denied");
  const { device } = await renderPhotosStep({
    device: { pickPhotos: () => Promise.reject(error) },
  });

  await pressButton("Choose from library");
  await screen.findByText("Allow access to your photos");
  await pressButton("Settings");

  expect(device.openSettings).toHaveBeenCalledTimes(1);
});

describe("copying from another listing", () => {
  async function copyPhotos({ photoIds, sourcePhotos }) {
    const source = buildOwnListing({ id: "source", title: "Room 3C", photos: sourcePhotos });
    const { api } = await renderPhotosStep({
      photoIds,
      api: { "GET /account/listings": { items: [source], nextCursor: null } },
    });
    await pressButton("Add photos");
    await pressButton("Copy from a listing");
    await pressButton(/Room 3C/);
    await pressButton("Save draft");
    return (await waitForSavedInput(api)).photoIds;
  }

  test("skips a copy of a photo that the listing has", async () => {
    const sourcePhotos = [{ ...buildPhoto("a"), id: "copy-of-a" }, buildPhoto("b")];

    expect(await copyPhotos({ photoIds: ["a"], sourcePhotos })).toEqual(["a", "b"]);
  });

  test("stops at 15 photos", async () => {
    const sourcePhotos = [buildPhoto("a"), buildPhoto("b")];

    expect(await copyPhotos({ photoIds: buildPhotoIds(14), sourcePhotos })).toHaveLength(15);
  });
});
