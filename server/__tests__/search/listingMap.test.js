const fc = require("fast-check");
const { schemas } = require("../../config/contract");
const { createListing } = require("../../test/factories/listings");
const { createListings } = require("../../test/factories/search");
const { filterListings } = require("../../test/searchModel");
const { findAllCards, getMap, requestSearch } = require("../../test/searchRequests");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();

const MAX_PIN_COUNT = schemas.ListingMap.properties.pins.maxItems;
const COUNTRY_BOUNDS = [-125, 24, -66, 50];
// A dragged pin has all 17 digits of a double.
const FLATIRON = { lat: 40.74 + 1 / 3000, lng: -73.99 - 1 / 7000 };

const createAtFlatiron = (count) => createListings(server.context, Array(count).fill(FLATIRON));

test("returns a pin for a listing inside the bounds only", async () => {
  const [{ id }] = await createListings(server.context, [FLATIRON, { lat: 21.3, lng: -157.9 }]);

  expect(await getMap(server, { bounds: COUNTRY_BOUNDS })).toEqual({
    pins: [{ id, ...FLATIRON, price: 5200, pricePeriod: "month" }],
    clusters: [],
  });
});

test("requires bounds", async () => {
  const response = await requestSearch(server, {}, "/listings/map").expect(400);

  expect(response.body.fields).toEqual({ bounds: "required" });
});

test("covers both sides of the antimeridian", async () => {
  await createListings(
    server.context,
    [173, -176, 0].map((lng) => ({ lat: 52, lng })),
  );

  const { pins } = await getMap(server, { bounds: [170, 50, -170, 55] });

  expect(new Set(pins.map((pin) => pin.lng))).toEqual(new Set([173, -176]));
});

test("stays under 50 KB with the most pins", async () => {
  await createAtFlatiron(MAX_PIN_COUNT);

  const map = await getMap(server, { bounds: COUNTRY_BOUNDS });

  expect(map.pins).toHaveLength(MAX_PIN_COUNT);
  expect(JSON.stringify(map).length).toBeLessThan(50_000);
});

test("keeps an isolated listing as a pin beside the clusters", async () => {
  await createAtFlatiron(MAX_PIN_COUNT);
  const { id } = await createListing(server.context, { lat: 30.27, lng: -97.74 });

  expect(await getMap(server, { bounds: COUNTRY_BOUNDS })).toMatchObject({
    pins: [{ id }],
    clusters: [{ listingCount: MAX_PIN_COUNT }],
  });
});

test("gives a cluster at one coordinate the bounds that list all of its listings", async () => {
  await createAtFlatiron(MAX_PIN_COUNT + 1);
  const { clusters } = await getMap(server, { bounds: COUNTRY_BOUNDS });

  const cards = await findAllCards(server, { bounds: clusters[0].bounds, limit: 100 });

  expect(cards).toHaveLength(MAX_PIN_COUNT + 1);
});

test("leaves a withdrawn listing out of its cluster's count and position", async () => {
  await createAtFlatiron(MAX_PIN_COUNT + 1);
  const withdrawnListing = await createListing(server.context, { lat: 40.6, lng: -73.8 });

  await withdrawnListing.update({ status: "archived" });

  expect((await getMap(server, { bounds: COUNTRY_BOUNDS })).clusters).toMatchObject([
    {
      listingCount: MAX_PIN_COUNT + 1,
      lat: expect.closeTo(FLATIRON.lat, 9),
      lng: expect.closeTo(FLATIRON.lng, 9),
    },
  ]);
});

test("counts each listing once, wherever the bounds divide the tiles of the rollup", async () => {
  // Every other eighth of a degree is the edge of a tile.
  const createEighths = (min, max) =>
    fc.integer({ min: min * 8, max: max * 8 }).map((count) => count / 8);
  const points = fc.record({ lat: createEighths(32, 44), lng: createEighths(-90, -74) });
  const listings = await createListings(
    server.context,
    fc
      .sample(points, { seed: 1, numRuns: 250 })
      .flatMap((point, index) => Array((index % 3) + 1).fill(point)),
  );
  const edges = [-90, 32, -74, 44].map((degrees) => createEighths(degrees - 1, degrees + 1));

  const property = fc.asyncProperty(fc.tuple(...edges), async (bounds) => {
    const { pins, clusters } = await getMap(server, { bounds });

    const clusteredCount = clusters.reduce((sum, cluster) => sum + cluster.listingCount, 0);
    expect(pins.length + clusteredCount).toBe(filterListings(listings, { bounds }).length);
  });
  await fc.assert(property, { seed: 1, numRuns: 50 });
});
