import {
  applyRelaxation,
  clearFilters,
  createSearch,
  setArea,
  updateFilter,
} from "../../../src/utils/searchFilter/searchState";

const RADIUS = { centerLat: 40.7, centerLng: -74, radiusKm: 5 };
const BOUNDS = [-74.1, 40.6, -73.9, 40.8];

test.each([
  [{ city: "Austin, TX" }, RADIUS],
  [RADIUS, { bounds: BOUNDS }],
  [{ bounds: BOUNDS }, { city: "Austin, TX" }],
])("the area %j is replaced by %j", (previousArea, area) => {
  const search = createSearch({ filter: { ...previousArea, capacityMin: 8 } });

  expect(setArea(search, area).filter).toEqual({ ...area, capacityMin: 8 });
});

test("setting a point selects the distance sort", () => {
  expect(setArea({ filter: {}, sort: "price" }, RADIUS).sort).toBe("distance");
});

test("removing the point leaves the distance sort", () => {
  expect(setArea(createSearch({ filter: RADIUS }), {}).sort).toBe("newest");
});

test("changing the city keeps the chosen sort", () => {
  expect(setArea({ filter: {}, sort: "price" }, { city: "Austin, TX" }).sort).toBe("price");
});

test("empty values leave the filter, but false and zero remain", () => {
  const changes = { q: "", types: [], capacityMin: null, furnished: false, priceMin: 0 };

  expect(updateFilter({ filter: { q: "loft" } }, changes).filter).toEqual({
    furnished: false,
    priceMin: 0,
  });
});

test("clearing the filters keeps the area", () => {
  const filter = { city: "Austin, TX", q: "loft", priceMax: 900, amenities: ["wifi"] };

  expect(clearFilters({ filter }).filter).toEqual({ city: "Austin, TX" });
});

test("an amenity relaxation removes only that amenity", () => {
  const search = { filter: { amenities: ["wifi", "pet_friendly"] } };

  const { filter } = applyRelaxation(search, { filter: "amenity", amenity: "pet_friendly" });

  expect(filter).toEqual({ amenities: ["wifi"] });
});
