const { DAY_MS, MINUTE_MS } = require("../../domain/time");
const { serializePhoto } = require("../../serializers/photoSerializer");
const photoCleanupJob = require("../../services/cron/photoCleanupJob");
const { storePhoto } = require("../../services/photos/photoFiles");
const { createImage, createListing } = require("../../test/factories/listings");
const { createMember } = require("../../test/factories/profiles");
const { uploadPhoto } = require("../../test/photoUpload");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();
let provider;

beforeEach(async () => {
  // The job compares the clock with the modification times of real files.
  server.clock.setTime(Date.now());
  provider = await createMember(server.context);
});

const createPhotoFile = async () =>
  storePhoto(server.context, await createImage().jpeg().toBuffer());

const createOwnListing = (status, photos) =>
  createListing(server.context, { providerId: provider.id, status, photos });

async function removeCoverPhoto(listing) {
  const photoIds = listing.photos.slice(1).map((photo) => photo.id);
  await server.requestAs(provider).patch(`/listings/${listing.id}`).send({ photoIds }).expect(200);
}

async function runJobAfter(durationMs) {
  server.clock.advanceTime(durationMs);
  await photoCleanupJob.run(server.context);
}

/** Counts the photo and its thumbnail. */
async function countServedFiles(photo) {
  const { url, thumbnailUrl } = serializePhoto(photo);
  const responses = await Promise.all(
    [url, thumbnailUrl].map((path) => server.requestAsGuest().get(path)),
  );
  return responses.filter((response) => response.ok).length;
}

test("deletes the files that an interrupted upload left", async () => {
  const file = await createPhotoFile();

  await runJobAfter(DAY_MS);

  expect(await countServedFiles(file)).toBe(0);
});

test("keeps the files of an upload that may still commit", async () => {
  const file = await createPhotoFile();

  await runJobAfter(MINUTE_MS);

  expect(await countServedFiles(file)).toBe(2);
});

test("keeps a listing's photos", async () => {
  const file = await createPhotoFile();
  await createOwnListing("draft", [file]);

  await runJobAfter(60 * DAY_MS);

  expect(await countServedFiles(file)).toBe(2);
});

test("deletes a photo that was removed from a draft", async () => {
  const file = await createPhotoFile();
  await removeCoverPhoto(await createOwnListing("draft", [file]));

  await runJobAfter(MINUTE_MS);

  expect(await countServedFiles(file)).toBe(0);
});

test("keeps a removed photo that the last verified version shows", async () => {
  const file = await createPhotoFile();
  await removeCoverPhoto(await createOwnListing("verified", [file, await createPhotoFile()]));

  await runJobAfter(60 * DAY_MS);

  expect(await countServedFiles(file)).toBe(2);
});

test.each([
  [29, 2],
  [31, 0],
])("after %i days, a detached upload has %i files", async (dayCount, expectedFileCount) => {
  const listing = await createOwnListing("draft", []);
  await uploadPhoto(server.requestAs(provider), listing, { detached: true });
  const photo = await server.context.models.ListingPhoto.findOne();

  await runJobAfter(dayCount * DAY_MS);

  expect(await countServedFiles(photo)).toBe(expectedFileCount);
});

test("deleting a draft deletes its photo files", async () => {
  const file = await createPhotoFile();
  const { id } = await createOwnListing("draft", [file]);

  await server.requestAs(provider).delete(`/listings/${id}`).expect(204);

  expect(await countServedFiles(file)).toBe(0);
});

test("deleting a duplicate keeps the files that its source shares", async () => {
  const file = await createPhotoFile();
  const source = await createOwnListing("verified", [file]);
  const { body: draft } = await server.requestAs(provider).post(`/listings/${source.id}/duplicate`);

  await server.requestAs(provider).delete(`/listings/${draft.id}`).expect(204);

  expect(await countServedFiles(file)).toBe(2);
});
