import { getFilterKey, suggestSearchName } from "../../src/utils/savedSearches";
import { CURRENT_LOCATION_LABEL } from "../../src/utils/searchFilter/areas";

const RADIUS = { centerLat: 40.7, centerLng: -74, radiusKm: 5 };

test.each([
  [{ amenities: ["wifi", "kitchen"] }, { amenities: ["kitchen", "wifi"] }],
  [{ priceMax: 900 }, { pricePeriod: "month", priceMax: 900 }],
  [{}, { pricePeriod: "day" }],
])("%j has the key of %j", (filter, equivalentFilter) => {
  expect(getFilterKey(filter)).toBe(getFilterKey(equivalentFilter));
});

test("the period of a price bound changes the key", () => {
  expect(getFilterKey({ priceMax: 90 })).not.toBe(
    getFilterKey({ priceMax: 90, pricePeriod: "day" }),
  );
});

test.each([
  ["Spaces for 8 in Austin, TX", { city: "Austin, TX", capacityMin: 8 }, null],
  ["Spaces anywhere", { types: ["other"] }, null],
  ["Desk near me", { ...RADIUS, types: ["desk"] }, CURRENT_LOCATION_LABEL],
  ["Spaces near Portland, ME", RADIUS, "Portland, ME"],
])("suggests the name %p", (expectedName, filter, placeLabel) => {
  expect(suggestSearchName(filter, placeLabel)).toBe(expectedName);
});
