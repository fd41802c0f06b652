const { DAY_MS } = require("../../domain/time");
const { serializeListingReference } = require("../../serializers/listingSerializer");
const { buildListingInput, createListing } = require("../../test/factories/listings");
const { createMember } = require("../../test/factories/profiles");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();
let provider;

beforeEach(async () => {
  provider = await createMember(server.context);
});

const createOwnListing = (options) =>
  createListing(server.context, { providerId: provider.id, ...options });

const patchListing = ({ id }, input) =>
  server.requestAs(provider).patch(`/listings/${id}`).send(input);

describe("editing a verified listing", () => {
  test.each([
    { title: "Sunny corner loft" },
    { description: "Now with a new kitchen and twice as many windows." },
    { price: 4900 },
    { pricePeriod: "day" },
    { deposit: 5200 },
    { type: "coworking" },
    { address: "26 W 21st St" },
    { postalCode: "10011" },
    { district: "Chelsea" },
    { lat: 40.741, lng: -73.993 },
  ])("returns it to pending for %j", async (input) => {
    const response = await patchListing(await createOwnListing(), input).expect(200);

    expect(response.body).toMatchObject({ ...input, status: "pending", revision: 2 });
  });

  test.each([
    { type: "studio" },
    { sizeSqm: 70 },
    { capacity: 12 },
    { furnished: false },
    { amenities: ["parking"] },
    { availableFrom: "2027-03-01" },
    { minimumTermMonths: 12 },
    { externalId: "4B" },
  ])("keeps it verified for %j", async (input) => {
    const response = await patchListing(await createOwnListing(), input).expect(200);

    expect(response.body).toMatchObject({ ...input, status: "verified", revision: 2 });
  });

  test("changes nothing when the same values are saved again", async () => {
    const listing = await createOwnListing();
    const input = buildListingInput({
      title: ` ${listing.title} `,
      postalCode: "10010-1234",
      amenities: ["kitchen", "wifi"],
      photoIds: [listing.photos[0].id],
    });

    const response = await patchListing(listing, input).expect(200);

    expect(response.body).toMatchObject({ status: "verified", revision: 1 });
  });

  test("leaves the last verified version in references", async () => {
    const listing = await createOwnListing({ title: "Verified title" });

    await patchListing(listing, { title: "Unverified title" });

    expect(serializeListingReference(await listing.reload())).toMatchObject({
      title: "Verified title",
      availability: "updating",
    });
  });

  test("updates references when the edit needs no review", async () => {
    const listing = await createOwnListing();

    await patchListing(listing, { type: "studio" });

    expect(serializeListingReference(await listing.reload()).type).toBe("studio");
  });

  test("makes it available from today when the date is cleared", async () => {
    const response = await patchListing(await createOwnListing(), { availableFrom: null });

    expect(response.body.availableFrom).toBe("2027-01-11");
  });
});

describe("a dry run", () => {
  const patchWithDryRun = (listing, input) => patchListing(listing, input).query({ dryRun: true });

  test("reports the status that the edit would cause", async () => {
    const response = await patchWithDryRun(await createOwnListing(), { price: 4900 });

    expect(response.body).toMatchObject({ price: 4900, status: "pending" });
  });

  test("stores nothing", async () => {
    const listing = await createOwnListing();

    await patchWithDryRun(listing, { price: 4900 }).expect(200);

    expect(await listing.reload()).toMatchObject({ price: 5200, status: "verified", revision: 1 });
  });
});

test.each(["pending", "verified"])(
  "an edit cannot leave a %s listing incomplete",
  async (status) => {
    const listing = await createOwnListing({ status });

    const response = await patchListing(listing, { title: "Loft", price: null, photoIds: [] });

    expect(response.body.fields).toEqual({
      title: "too_short",
      price: "required",
      photos: "required",
    });
  },
);

test.each(["draft", "rejected", "archived"])("an edit leaves a listing %s", async (status) => {
  const response = await patchListing(await createOwnListing({ status }), { price: null });

  expect(response.body.status).toBe(status);
});

test("an edit keeps a pending listing's position in the moderation queue", async () => {
  const listing = await createOwnListing({ status: "pending" });
  server.clock.advanceTime(DAY_MS);

  const response = await patchListing(listing, { price: 4900 });

  expect(response.body.submittedAt).toBe(listing.submittedAt.toISOString());
});

test("simultaneous edits each increment the revision", async () => {
  const listing = await createOwnListing();

  await Promise.all([1, 2, 3, 4, 5].map((capacity) => patchListing(listing, { capacity })));

  expect((await listing.reload()).revision).toBe(6);
});

test("another member cannot edit a listing", async () => {
  await patchListing(await createListing(server.context), { price: 1 }).expect(403);
});
