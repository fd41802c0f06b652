const { createListing } = require("../../test/factories/listings");
const { createMember } = require("../../test/factories/profiles");
const { createViewing } = require("../../test/factories/viewings");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();
let provider;

beforeEach(async () => {
  provider = await createMember(server.context);
});

const createOwnListing = (options) =>
  createListing(server.context, { providerId: provider.id, ...options });

async function postBatch(operation, listings, fields = {}) {
  const response = await server
    .requestAs(provider)
    .post(`/account/listings/${operation}`)
    .send({ listingIds: listings.map((listing) => listing.id), ...fields })
    .expect(200);
  return response.body;
}

async function fetchPhotoUrls({ id }) {
  const response = await server.requestAs(provider).get(`/listings/${id}`);
  return response.body.photos.map((photo) => photo.url);
}

test("submits the complete drafts and reports the incomplete ones", async () => {
  const complete = await createOwnListing({ status: "draft" });
  const incomplete = await createOwnListing({ status: "draft", price: null });

  expect(await postBatch("submit", [incomplete, complete])).toEqual({
    succeededIds: [complete.id],
    failures: [
      { listingId: incomplete.id, code: "validation_failed", fields: { price: "required" } },
    ],
  });
  expect((await complete.reload()).status).toBe("pending");
});

test("reports another provider's listing as not found", async () => {
  const otherListing = await createListing(server.context);

  const { failures } = await postBatch("archive", [otherListing]);

  expect(failures).toEqual([{ listingId: otherListing.id, code: "not_found" }]);
  expect((await otherListing.reload()).status).toBe("verified");
});

test("archiving cancels the pending requests of every listing", async () => {
  const listings = [await createOwnListing(), await createOwnListing()];
  for (const listing of listings) await createViewing(server.context, { listing });

  await postBatch("archive", listings);

  const where = { status: "cancelled", cancelReason: "Listing withdrawn" };
  expect(await server.context.models.ViewingRequest.count({ where })).toBe(2);
});

test("the archive preview counts the open viewings of the caller's listings", async () => {
  const listing = await createOwnListing();
  const otherListing = await createListing(server.context);
  for (const status of ["pending", "accepted", "accepted", "declined"]) {
    await createViewing(server.context, { listing, status });
  }
  await createViewing(server.context, { listing: otherListing });

  expect(await postBatch("archive-preview", [listing, otherListing])).toEqual({
    pendingRequestCount: 1,
    acceptedViewingCount: 2,
  });
});

describe("giving listings the same photos", () => {
  let source;
  let photoIds;

  beforeEach(async () => {
    source = await createOwnListing({ photos: [{ path: "a.jpg" }, { path: "b.jpg" }] });
    photoIds = source.photos.map((photo) => photo.id);
  });

  test("replaces their photos", async () => {
    const draft = await createOwnListing({ status: "draft" });

    await postBatch("photos", [draft], { photoIds });

    expect(await fetchPhotoUrls(draft)).toEqual(["/photos/a.jpg", "/photos/b.jpg"]);
  });

  test("leaves the photos on the listing that they came from", async () => {
    await postBatch("photos", [await createOwnListing()], { photoIds });

    expect(await fetchPhotoUrls(source)).toEqual(["/photos/a.jpg", "/photos/b.jpg"]);
  });

  test("returns a verified listing to pending", async () => {
    const listing = await createOwnListing();

    await postBatch("photos", [listing], { photoIds });

    expect((await listing.reload()).status).toBe("pending");
  });

  test("changes nothing when repeated", async () => {
    const listing = await createOwnListing();

    await postBatch("photos", [listing], { photoIds });
    await postBatch("photos", [listing], { photoIds });

    expect((await listing.reload()).revision).toBe(2);
  });
});
