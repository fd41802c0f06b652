import { createFormatters } from "../../../src/utils/formatters";
import { describeFilter } from "../../../src/utils/searchFilter/describeFilter";

const formatters = createFormatters({ locale: "en-US", currency: "USD", units: "metric" });

test.each([
  [{ city: "Austin, TX" }, "All spaces"],
  [{ q: "loft", capacityMin: 8, amenities: ["pet_friendly"] }, "“loft” · 8+ people · Pet friendly"],
  [{ centerLat: 40.7, centerLng: -74, radiusKm: 5 }, "Within 5 km"],
  [{ types: ["desk", "studio", "other"] }, "Desk +2"],
  [{ priceMin: 2000, priceMax: 7000 }, "$2,000 – $7,000 / month"],
  [{ priceMax: 60, pricePeriod: "day" }, "Up to $60 / day"],
  [{ pricePeriod: "day" }, "All spaces"],
  [{ sizeMin: 40 }, "From 40 m²"],
  [{ furnished: false }, "Unfurnished"],
])("describes %j as %p", (filter, expected) => {
  expect(describeFilter(filter, formatters)).toBe(expected);
});
