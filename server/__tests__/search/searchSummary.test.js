const { createListing } = require("../../test/factories/listings");
const { createListings } = require("../../test/factories/search");
const { getSummary } = require("../../test/searchRequests");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();

test("has the count and the bounds of the matches", async () => {
  await createListings(server.context, [
    { lat: 40.7, lng: -73.9 },
    { lat: 40.8, lng: -74 },
  ]);

  expect(await getSummary(server, { city: "New York, NY" })).toEqual({
    listingCount: 2,
    bounds: [-74, 40.7, -73.9, 40.8],
    isAreaEmpty: false,
    relaxations: [],
  });
});

test("leaves a withdrawn listing out of the count and the bounds", async () => {
  const [, withdrawnListing] = await createListings(server.context, [
    { lat: 40.7, lng: -73.9 },
    { lat: 40.8, lng: -74 },
  ]);

  await withdrawnListing.update({ status: "archived" });

  expect(await getSummary(server, {})).toMatchObject({
    listingCount: 1,
    bounds: [-73.9, 40.7, -73.9, 40.7],
  });
});

describe("with no matches", () => {
  test("offers the single filters whose removal gives results, most first", async () => {
    await createListings(server.context, [
      { price: 9000, amenities: ["wifi", "pet_friendly"] },
      { price: 2000, amenities: ["wifi"] },
      { price: 2500, amenities: ["wifi"] },
    ]);

    const summary = await getSummary(server, {
      priceMax: 3000,
      amenities: ["wifi", "pet_friendly"],
    });

    expect(summary.relaxations).toEqual([
      { filter: "amenity", amenity: "pet_friendly", listingCount: 2 },
      { filter: "price", amenity: null, listingCount: 1 },
    ]);
  });

  test.each([
    ["area", { city: "Austin, TX" }],
    ["q", { q: "basement" }],
    ["types", { types: "studio" }],
    ["size", { sizeMin: 500 }],
    ["capacityMin", { capacityMin: 50 }],
    ["furnished", { furnished: false }],
    ["availableBy", { availableBy: "2027-01-15" }],
  ])("offers to remove %s", async (filter, query) => {
    await createListing(server.context);

    const { relaxations } = await getSummary(server, query);

    expect(relaxations).toEqual([{ filter, amenity: null, listingCount: 1 }]);
  });

  test.each([
    [true, "Austin, TX"],
    [false, "New York, NY"],
  ])("has isAreaEmpty=%s for %s", async (isAreaEmpty, city) => {
    await createListing(server.context, { city: "New York, NY" });

    expect(await getSummary(server, { city, capacityMin: 50 })).toMatchObject({ isAreaEmpty });
  });
});

describe("the price histogram", () => {
  async function getFilledBuckets(query) {
    const { priceHistogram } = await getSummary(server, { includeHistogram: true, ...query });
    return priceHistogram.buckets.filter((bucket) => bucket.listingCount > 0);
  }

  const createWithPrices = (prices) =>
    createListings(
      server.context,
      prices.map((price) => ({ price })),
    );

  test("counts prices in round buckets, whatever the search's price bounds", async () => {
    await createWithPrices([500, 550, 2200]);

    expect(await getFilledBuckets({ priceMax: 1000 })).toEqual([
      { priceMin: 500, priceMax: 600, listingCount: 2 },
      { priceMin: 2200, priceMax: 2300, listingCount: 1 },
    ]);
  });

  test("puts an outlier in the open last bucket", async () => {
    await createWithPrices([...Array(20).fill(2200), 1_250_000]);

    expect((await getFilledBuckets()).at(-1)).toEqual({
      priceMin: 2300,
      priceMax: null,
      listingCount: 1,
    });
  });

  test("leaves out other periods", async () => {
    await createListing(server.context, { pricePeriod: "month" });

    expect(await getFilledBuckets({ pricePeriod: "day" })).toEqual([]);
  });

  test("applies the other filters", async () => {
    await createListing(server.context, { capacity: 2 });

    expect(await getFilledBuckets({ capacityMin: 8 })).toEqual([]);
  });
});
