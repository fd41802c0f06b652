const { randomUUID } = require("node:crypto");
const { createListing } = require("../../test/factories/listings");
const { createMember } = require("../../test/factories/profiles");
const { uploadPhoto } = require("../../test/photoUpload");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();
let provider;

beforeEach(async () => {
  provider = await createMember(server.context);
});

function createOwnListing({ photoCount = 1, ...options } = {}) {
  const photos = Array.from({ length: photoCount }, () => ({ path: `${randomUUID()}.jpg` }));
  return createListing(server.context, { providerId: provider.id, photos, ...options });
}

const postPhoto = (listing, options) => uploadPhoto(server.requestAs(provider), listing, options);

const setPhotoIds = ({ id }, photoIds) =>
  server.requestAs(provider).patch(`/listings/${id}`).send({ photoIds });

const fetchListing = async ({ id }) =>
  (await server.requestAs(provider).get(`/listings/${id}`)).body;

const getPhotoIds = (listing) => listing.photos.map((photo) => photo.id);

describe("uploading a photo", () => {
  test("appends it to the listing", async () => {
    const listing = await createOwnListing({ status: "draft" });

    const response = await postPhoto(listing);

    expect((await fetchListing(listing)).photos).toEqual([expect.anything(), response.body]);
  });

  test.each(["url", "thumbnailUrl"])("serves a JPEG at its %s", async (urlName) => {
    const { body: photo } = await postPhoto(await createOwnListing());

    await server.requestAsGuest().get(photo[urlName]).expect("Content-Type", "image/jpeg");
  });

  test("returns a verified listing to pending", async () => {
    const listing = await createOwnListing();

    await postPhoto(listing);

    expect(await fetchListing(listing)).toMatchObject({ status: "pending", revision: 2 });
  });

  test("adds one photo for a repeated Idempotency-Key", async () => {
    const listing = await createOwnListing({ status: "draft", photoCount: 0 });
    const idempotencyKey = randomUUID();

    await postPhoto(listing, { idempotencyKey });
    await postPhoto(listing, { idempotencyKey });

    expect((await fetchListing(listing)).photos).toHaveLength(1);
  });

  test("refuses a 16th photo", async () => {
    const response = await postPhoto(await createOwnListing({ photoCount: 15 }));

    expect(response.body.fields).toEqual({ photo: "too_many" });
  });

  test("stops simultaneous uploads at 15 photos", async () => {
    const listing = await createOwnListing({ photoCount: 13 });

    const responses = await Promise.all([1, 2, 3, 4].map(() => postPhoto(listing)));

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 201, 400, 400]);
  });

  test.each([
    ["a file that is not an image", "%PDF-1.7"],
    ["an empty file", ""],
  ])("refuses %s", async (_name, text) => {
    const response = await postPhoto(await createOwnListing(), { content: Buffer.from(text) });

    expect(response.body.fields).toEqual({ photo: "photo_unreadable" });
  });

  test("refuses a file over 10 MB", async () => {
    const content = Buffer.alloc(10 * 1024 * 1024 + 1);

    const response = await postPhoto(await createOwnListing(), { content });

    expect(response.status).toBe(413);
  });

  test("refuses text in place of the file", async () => {
    const { id } = await createOwnListing();

    const response = await server
      .requestAs(provider)
      .post(`/listings/${id}/photos`)
      .field("photo", "photo.jpg");

    expect(response.body.fields).toEqual({ photo: "required" });
  });

  test("is refused for another provider's listing", async () => {
    const response = await postPhoto(await createListing(server.context));

    expect(response.status).toBe(403);
  });
});

describe("a detached upload", () => {
  test("leaves a verified listing unchanged", async () => {
    const listing = await createOwnListing();
    const expectedListing = await fetchListing(listing);

    await postPhoto(listing, { detached: true });

    expect(await fetchListing(listing)).toEqual(expectedListing);
  });

  test("joins the listing when an edit names it", async () => {
    const listing = await createOwnListing();
    const { body: photo } = await postPhoto(listing, { detached: true });

    const response = await setPhotoIds(listing, [photo.id]);

    expect(response.body.photos).toEqual([photo]);
  });
});

describe("editing photoIds", () => {
  test("reorders and removes photos", async () => {
    const listing = await createOwnListing({ photoCount: 3 });
    const [firstId, , thirdId] = getPhotoIds(listing);

    const response = await setPhotoIds(listing, [thirdId, firstId]).expect(200);

    expect(getPhotoIds(response.body)).toEqual([thirdId, firstId]);
  });

  test("returns a verified listing to pending for a new order", async () => {
    const listing = await createOwnListing({ photoCount: 2 });

    const response = await setPhotoIds(listing, getPhotoIds(listing).reverse());

    expect(response.body.status).toBe("pending");
  });

  test("refuses another provider's photo", async () => {
    const otherListing = await createListing(server.context);

    const response = await setPhotoIds(await createOwnListing(), getPhotoIds(otherListing));

    expect(response.body.fields).toEqual({ photoIds: "unknown_photo" });
  });
});
