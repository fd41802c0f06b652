const { randomUUID } = require("node:crypto");
const { LISTING_CREATION_LIMIT } = require("../../services/listings/listingWrites");
const { consumeRateLimit } = require("../../services/rateLimits");
const { buildListingInput, createListing } = require("../../test/factories/listings");
const { createMember } = require("../../test/factories/profiles");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();
let provider;

beforeEach(async () => {
  provider = await createMember(server.context);
});

const postListing = (input) => server.requestAs(provider).post("/listings").send(input);

const createOwnListing = (options) =>
  createListing(server.context, { providerId: provider.id, ...options });

describe("creating a draft", () => {
  test("stores every field", async () => {
    const input = buildListingInput({ deposit: 10400, minimumTermMonths: 6, externalId: "4B" });

    const response = await postListing(input).expect(201);

    expect(response.body).toMatchObject({ ...input, status: "draft", revision: 1, photos: [] });
  });

  test("accepts an incomplete listing and names what it lacks", async () => {
    const response = await postListing(buildListingInput({ title: "Lof", price: null }));

    expect(response.body.submitErrors).toEqual({
      title: "too_short",
      price: "required",
      photos: "required",
    });
  });

  test("trims text and stores blank text as null", async () => {
    const response = await postListing({ title: "  Corner loft ", description: " \n " });

    expect(response.body).toMatchObject({ title: "Corner loft", description: null });
  });

  test.each(["title", "address", "district", "externalId"])(
    "stores the %s on one line",
    async (fieldName) => {
      const response = await postListing({ [fieldName]: "North\r\nwing,\tfloor\u20284" });

      expect(response.body[fieldName]).toBe("North wing, floor 4");
    },
  );

  test("keeps the line breaks of a description", async () => {
    const response = await postListing({ description: "Ten desks.\r\n\r\nOne lounge." });

    expect(response.body.description).toBe("Ten desks.\n\nOne lounge.");
  });

  test.each(["title", "description"])(
    "removes control characters and direction marks from the %s",
    async (fieldName) => {
      const response = await postListing({ [fieldName]: "\u0007Corner\u001B lo\u202Eft" });

      expect(response.body[fieldName]).toBe("Corner loft");
    },
  );

  test("rounds a price to cents", async () => {
    const response = await postListing({ price: 2400.499 });

    expect(response.body.price).toBe(2400.5);
  });

  test("counts an emoji as one character", async () => {
    await postListing({ title: "🏢".repeat(80) }).expect(201);
  });

  test.each([
    ["title", "too_long", "x".repeat(81)],
    ["title", "invalid_characters", "Corner\0loft"],
    ["type", "invalid", "castle"],
    ["postalCode", "unknown_postal_code", "00000"],
    ["price", "too_small", 0],
    ["price", "too_large", 1e15],
    ["deposit", "too_small", -1],
    ["sizeSqm", "too_large", 100_001],
    ["capacity", "invalid", 2.5],
    ["minimumTermMonths", "too_large", 2 ** 31],
    ["amenities", "invalid", ["moat"]],
    ["availableFrom", "invalid", "2027-02-30"],
    ["availableFrom", "invalid", "0000-01-01"],
  ])("refuses %s with the code %s", async (fieldName, expectedCode, value) => {
    const response = await postListing({ [fieldName]: value }).expect(400);

    expect(response.body.fields).toEqual({ [fieldName]: expectedCode });
  });

  test("refuses an externalId that the provider already uses", async () => {
    await createOwnListing({ externalId: "4B" });

    const response = await postListing({ externalId: "4B" }).expect(400);

    expect(response.body.fields).toEqual({ externalId: "duplicate" });
  });

  test("accepts an externalId that another provider uses", async () => {
    await createListing(server.context, { externalId: "4B" });

    await postListing({ externalId: "4B" }).expect(201);
  });

  test("creates one draft for a repeated Idempotency-Key", async () => {
    const key = randomUUID();

    const first = await postListing({}).set("Idempotency-Key", key).expect(201);
    const second = await postListing({}).set("Idempotency-Key", key).expect(201);

    expect(second.body.id).toBe(first.body.id);
  });

  test("is refused past the daily limit", async () => {
    const cost = LISTING_CREATION_LIMIT.limit;
    await consumeRateLimit(server.context, LISTING_CREATION_LIMIT, provider.id, { cost });

    await postListing({}).expect(429);
  });
});

describe("duplicating a listing", () => {
  const duplicateListing = ({ id }) => server.requestAs(provider).post(`/listings/${id}/duplicate`);

  test("copies the content to a draft that was never verified", async () => {
    const listing = await createOwnListing({ deposit: 500 });

    const response = await duplicateListing(listing).expect(201);

    expect(response.body).toMatchObject({
      ...buildListingInput({ deposit: 500, district: "Flatiron", lat: listing.lat }),
      status: "draft",
      verifiedAt: null,
    });
  });

  test("copies the photos in order", async () => {
    const listing = await createOwnListing({ photos: [{ path: "b.jpg" }, { path: "a.jpg" }] });

    const response = await duplicateListing(listing);

    expect(response.body.photos.map(({ url }) => url)).toEqual(["/photos/b.jpg", "/photos/a.jpg"]);
  });

  test("clears the externalId", async () => {
    const response = await duplicateListing(await createOwnListing({ externalId: "4B" }));

    expect(response.body.externalId).toBeNull();
  });

  test("is refused for another provider's listing", async () => {
    await duplicateListing(await createListing(server.context)).expect(403);
  });
});

describe("deleting a listing", () => {
  test("removes a draft", async () => {
    const { id } = await createOwnListing({ status: "draft" });

    await server.requestAs(provider).delete(`/listings/${id}`).expect(204);

    await server.requestAs(provider).get(`/listings/${id}`).expect(404);
  });

  test.each(["pending", "verified", "rejected", "archived"])(
    "is refused when %s",
    async (status) => {
      const { id } = await createOwnListing({ status });

      await server.requestAs(provider).delete(`/listings/${id}`).expect(409);
    },
  );
});
