const sharp = require("sharp");
const { EMPTY_CONTENT } = require("../../domain/listingContent");
const { storePhoto } = require("../../services/photos/photoFiles");
const { createListing } = require("../../test/factories/listings");
const { renderRandomPhoto } = require("../../test/factories/moderation");
const { createModerator } = require("../../test/factories/profiles");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();
let moderator;

beforeEach(async () => {
  moderator = await createModerator(server.context);
});

const createPendingListing = (overrides) =>
  createListing(server.context, { status: "pending", ...overrides });

async function fetchIndicators({ id }) {
  const response = await server.requestAs(moderator).get(`/moderation/listings/${id}`).expect(200);
  return response.body.riskIndicators;
}

test("an unremarkable listing has no flag", async () => {
  const indicators = await fetchIndicators(await createPendingListing());

  expect(Object.values(indicators).filter(({ flagged }) => flagged)).toEqual([]);
});

test("an empty draft has no price or pin indicator", async () => {
  const draft = await createListing(server.context, { ...EMPTY_CONTENT, status: "draft" });

  expect(await fetchIndicators(draft)).toMatchObject({ price: null, pin: null });
});

test("a flagged listing can still be verified", async () => {
  const { id, revision } = await createPendingListing({ lat: 42.36, lng: -71.06 });

  await server.requestAs(moderator).post(`/moderation/${id}/verify`).send({ revision }).expect(200);
});

test("a pin in Boston is far from a New York postal code", async () => {
  const { pin } = await fetchIndicators(await createPendingListing({ lat: 42.36, lng: -71.06 }));

  expect(pin).toEqual({ flagged: true, distanceKm: expect.closeTo(303, -1) });
});

test("an earlier rejection of the provider comes with its reason", async () => {
  const { id, revision, providerId } = await createPendingListing();
  const body = { revision, reason: "The photos show another building." };
  await server.requestAs(moderator).post(`/moderation/${id}/reject`).send(body);

  const { rejections } = await fetchIndicators(await createPendingListing({ providerId }));

  expect(rejections).toMatchObject({
    flagged: true,
    rejectionCount: 1,
    latestRejections: [{ itemId: id, reason: body.reason }],
  });
});

describe("price", () => {
  async function createComparables(overrides) {
    for (let index = 0; index < 5; index += 1) {
      await createListing(server.context, { price: 8800, sizeSqm: 100, ...overrides });
    }
  }

  test("a price far below the median is flagged with both figures", async () => {
    await createComparables();

    const { price } = await fetchIndicators(
      await createPendingListing({ price: 1050, sizeSqm: 50 }),
    );

    expect(price).toMatchObject({ flagged: true, unitPrice: 21, medianUnitPrice: 88 });
  });

  test.each([
    ["another city", { city: "Boston, MA" }],
    ["another period", { pricePeriod: "day" }],
    ["another price basis", { type: "desk" }],
    ["no verification", { status: "pending" }],
  ])("listings with %s are not comparable", async (_, overrides) => {
    await createComparables(overrides);

    expect((await fetchIndicators(await createPendingListing())).price.comparableCount).toBe(0);
  });

  test("the provider's own listings are not comparable", async () => {
    const listing = await createPendingListing();
    await createComparables({ providerId: listing.providerId });

    expect((await fetchIndicators(listing)).price.comparableCount).toBe(0);
  });

  test("other types are compared when the listing's type is rare", async () => {
    await createComparables({ type: "studio" });

    expect((await fetchIndicators(await createPendingListing())).price.comparableCount).toBe(5);
  });

  test("other types are ignored when the listing's type is common", async () => {
    await createComparables();
    await createComparables({ type: "studio", price: 100 });

    expect((await fetchIndicators(await createPendingListing())).price.medianUnitPrice).toBe(88);
  });
});

describe("photos", () => {
  async function createListingWithPhoto(image, overrides) {
    return createPendingListing({
      photos: [await storePhoto(server.context, image)],
      ...overrides,
    });
  }

  test.each([
    ["a resized copy", (image) => sharp(image).resize(320).jpeg()],
    ["a low-quality copy", (image) => sharp(image).jpeg({ quality: 25 })],
    ["a WebP copy", (image) => sharp(image).webp()],
  ])("%s on another account is flagged with the other listing", async (_, transformImage) => {
    const image = await renderRandomPhoto(1);
    const otherListing = await createListingWithPhoto(image);
    const listing = await createListingWithPhoto(await transformImage(image).toBuffer());

    expect((await fetchIndicators(listing)).photos).toMatchObject({
      flagged: true,
      matches: [{ photo: { id: listing.photos[0].id }, otherListing: { id: otherListing.id } }],
    });
  });

  test("a different photo is not flagged", async () => {
    await createListingWithPhoto(await renderRandomPhoto(1));
    const listing = await createListingWithPhoto(await renderRandomPhoto(2));

    expect((await fetchIndicators(listing)).photos.flagged).toBe(false);
  });

  test("a provider's reuse of their own photo is not flagged", async () => {
    const image = await renderRandomPhoto(1);
    const { providerId } = await createListingWithPhoto(image);
    const listing = await createListingWithPhoto(image, { providerId });

    expect((await fetchIndicators(listing)).photos.flagged).toBe(false);
  });
});
