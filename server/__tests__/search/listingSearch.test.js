const { schemas } = require("../../config/contract");
const { DAY_MS, SECOND_MS } = require("../../domain/time");
const { createListing } = require("../../test/factories/listings");
const { createListings } = require("../../test/factories/search");
const { findAllCards, findTitles, requestSearch } = require("../../test/searchRequests");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();

const TIMES_SQUARE = { centerLat: 40.758, centerLng: -73.9855 };

describe("visibility", () => {
  test("lists only verified listings", async () => {
    const statuses = schemas.ListingStatus.enum;
    await createListings(
      server.context,
      statuses.map((status) => ({ status, title: status })),
    );

    expect(await findTitles(server)).toEqual(["verified"]);
  });

  test("drops a listing as soon as it returns to review", async () => {
    const listing = await createListing(server.context);

    await listing.update({ status: "pending" });

    expect(await findTitles(server)).toEqual([]);
  });

  test("filters by the new value after an edit that keeps the listing verified", async () => {
    const listing = await createListing(server.context, { capacity: 4 });

    await listing.update({ capacity: 12 });

    expect(await findTitles(server, { capacityMin: 8 })).toEqual([listing.title]);
  });
});

describe("filters", () => {
  test("requires every chosen amenity", async () => {
    await createListings(server.context, [
      { title: "Both", amenities: ["wifi", "pet_friendly"] },
      { title: "One", amenities: ["wifi"] },
    ]);

    expect(await findTitles(server, { amenities: ["pet_friendly", "wifi"] })).toEqual(["Both"]);
  });

  test("distinguishes every amenity of the contract", async () => {
    const amenities = schemas.Amenity.enum;
    await createListings(
      server.context,
      amenities.map((title) => ({ title, amenities: [title] })),
    );

    const results = await Promise.all(
      amenities.map((name) => findTitles(server, { amenities: name })),
    );

    expect(results.flat()).toEqual(amenities);
  });

  test("compares a price bound with monthly prices by default", async () => {
    await createListings(server.context, [
      { title: "Monthly", price: 400, pricePeriod: "month" },
      { title: "Daily", price: 40, pricePeriod: "day" },
    ]);

    expect(await findTitles(server, { priceMax: 500 })).toEqual(["Monthly"]);
  });

  test("ignores the price period without a price bound", async () => {
    await createListing(server.context, { title: "Monthly", pricePeriod: "month" });

    expect(await findTitles(server, { pricePeriod: "day" })).toEqual(["Monthly"]);
  });

  test("excludes a listing in the corner of the radius's bounding box", async () => {
    await createListings(server.context, [
      { title: "North", lat: 40.838, lng: -73.9855 },
      { title: "Corner", lat: 40.838, lng: -73.88 },
    ]);

    expect(await findTitles(server, { ...TIMES_SQUARE, radiusKm: 10 })).toEqual(["North"]);
  });
});

describe("sorts", () => {
  test("keeps a re-verified listing at the position of its first verification", async () => {
    const older = await createListing(server.context, { title: "Older" });
    server.clock.advanceTime(SECOND_MS);
    await createListing(server.context, { title: "Newer" });
    server.clock.advanceTime(SECOND_MS);

    await older.update({ verifiedAt: server.clock.now() });

    expect(await findTitles(server)).toEqual(["Newer", "Older"]);
  });

  test("lists monthly prices first, then daily, then hourly", async () => {
    await createListings(server.context, [
      { title: "Hourly", price: 10, pricePeriod: "hour" },
      { title: "Monthly high", price: 900, pricePeriod: "month" },
      { title: "Daily", price: 40, pricePeriod: "day" },
      { title: "Monthly low", price: 300, pricePeriod: "month" },
    ]);

    const titles = await findTitles(server, { sort: "price", limit: 1 });

    expect(titles).toEqual(["Monthly low", "Monthly high", "Daily", "Hourly"]);
  });

  test("sorts by distance when a center is set", async () => {
    await createListing(server.context, { title: "Near", lat: 40.76, lng: -73.9855 });
    server.clock.advanceTime(SECOND_MS);
    await createListing(server.context, { title: "Far", lat: 41, lng: -73.9855 });

    expect(await findTitles(server, TIMES_SQUARE)).toEqual(["Near", "Far"]);
  });

  test("repeats no listing when a new one is verified between two pages", async () => {
    await createListings(server.context, [{}, {}]);
    const { body: firstPage } = await requestSearch(server, { limit: 1 });
    server.clock.advanceTime(SECOND_MS);
    await createListing(server.context);

    const laterCards = await findAllCards(server, { cursor: firstPage.nextCursor });

    expect(laterCards).toEqual([expect.not.objectContaining({ id: firstPage.items[0].id })]);
  });
});

describe("cards", () => {
  test("have the great-circle distance from the center", async () => {
    await createListing(server.context, { lat: 40.6892, lng: -74.0445 });

    const [card] = await findAllCards(server, TIMES_SQUARE);

    expect(card.distanceKm).toBeCloseTo(9.12, 1);
  });

  test.each([
    ["team_office", { priceBasis: "whole_space", pricePerPerson: 333.33 }],
    ["desk", { priceBasis: "per_person", pricePerPerson: 1000 }],
  ])("of type %s have the price for one person", async (type, expectedFields) => {
    await createListing(server.context, { type, price: 1000, capacity: 3 });

    expect(await findAllCards(server)).toMatchObject([expectedFields]);
  });

  test.each([
    [true, DAY_MS - 1],
    [false, DAY_MS],
  ])("have isNew=%s at an age of %d ms", async (isNew, ageMs) => {
    await createListing(server.context);
    server.clock.advanceTime(ageMs);

    expect(await findAllCards(server)).toMatchObject([{ isNew }]);
  });

  test("fit 20 to a page of under 15 KB, with the longest texts", async () => {
    const longTexts = { title: "T".repeat(80), district: "D".repeat(80) };
    await createListings(server.context, Array(21).fill(longTexts));

    const response = await requestSearch(server, TIMES_SQUARE);

    expect(Number(response.headers["content-length"])).toBeLessThan(15_000);
  });

  test("come from one query for the whole page", async () => {
    await createListings(server.context, Array(5).fill({}));
    const preparedQuery = jest.spyOn(server.context, "queryPrepared");
    const ormQuery = jest.spyOn(server.context.sequelize, "query");

    await requestSearch(server, { city: "New York, NY" });

    expect(preparedQuery.mock.calls.length + ormQuery.mock.calls.length).toBe(1);
  });
});
