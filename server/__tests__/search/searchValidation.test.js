const { encodeCursor } = require("../../domain/cursor");
const { createListings } = require("../../test/factories/search");
const { requestSearch } = require("../../test/searchRequests");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();

const CENTER = { centerLat: 40.7, centerLng: -74 };
const WORLD_BOUNDS = [-180, -90, 180, 90];
const ANY_ID = "00000000-0000-4000-8000-000000000000";

describe.each(["/listings", "/listings/map", "/listings/summary"])("GET %s", (path) => {
  test.each([
    ["priceMin", { priceMin: 500, priceMax: 100 }],
    ["priceMax", { priceMax: "1e400" }],
    ["centerLat", { ...CENTER, centerLat: "Infinity" }],
    ["bounds", { bounds: ["-Infinity", 40, -73, 41] }],
    ["sizeMin", { sizeMin: 50, sizeMax: 10 }],
    ["capacityMin", { capacityMin: 2.5 }],
    ["radiusKm", { ...CENTER, radiusKm: 0.5 }],
    ["radiusKm", { ...CENTER, radiusKm: 51 }],
    ["centerLng", { centerLat: 40.7 }],
    ["centerLat", { radiusKm: 5 }],
    ["bounds", { bounds: [-74, 41, -73, 40] }],
    ["bounds", { bounds: [-73, 40, -74, 41] }],
    ["bounds", { bounds: [-74, 40, -73, 91] }],
    ["bounds", { bounds: [-74, 40, -73] }],
    ["bounds", { bounds: "a,b,c,d" }],
    ["types", { types: ["desk", "castle"] }],
    ["amenities", { amenities: "moat" }],
    ["pricePeriod", { pricePeriod: "year" }],
    ["availableBy", { availableBy: "2027-02-30" }],
    ["q", { q: "loft\0" }],
  ])("names %s as invalid in %j", async (fieldName, query) => {
    const response = await requestSearch(server, { bounds: WORLD_BOUNDS, ...query }, path).expect(
      400,
    );

    expect(response.body.fields).toHaveProperty(fieldName);
  });
});

test.each([
  ["an unknown sort", { sort: "rating" }, "sort"],
  ["the distance sort without a center", { sort: "distance" }, "sort"],
  ["a malformed cursor", { cursor: "abc" }, "cursor"],
  ["an infinite limit", { limit: "Infinity" }, "limit"],
])("rejects %s", async (description, query, fieldName) => {
  const response = await requestSearch(server, query).expect(400);

  expect(response.body.fields).toEqual({ [fieldName]: "invalid" });
});

test("rejects the cursor of another sort", async () => {
  await createListings(server.context, [{}, {}]);
  const { body } = await requestSearch(server, { ...CENTER, sort: "size", limit: 1 });

  await requestSearch(server, { ...CENTER, sort: "distance", cursor: body.nextCursor }).expect(400);
});

test.each([
  ["price", [Number.MAX_SAFE_INTEGER, 1e308]],
  ["distance", [-1e308]],
])("accepts a %s cursor with extreme numbers", async (sort, numbers) => {
  const cursor = encodeCursor([sort, ...numbers, ANY_ID]);

  await requestSearch(server, { ...CENTER, sort, cursor }).expect(200);
});

test("accepts a center whose distance from a listing would underflow", async () => {
  await createListings(server.context, [{ lat: 51.5, lng: 0 }]);

  await requestSearch(server, { centerLat: 51.5, centerLng: 1e-200 }).expect(200);
});
