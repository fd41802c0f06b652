import { createFormatters } from "../../src/utils/formatters";

const metric = createFormatters({ locale: "en-US", currency: "USD", units: "metric" });
const imperial = createFormatters({ locale: "en-US", currency: "USD", units: "imperial" });

test.each([
  [5200, "$5,200"],
  [2400.5, "$2,400.50"],
])("formats the price %p as %p", (price, expected) => {
  expect(metric.formatPrice(price)).toBe(expected);
});

test.each([
  [9999, "$9,999"],
  [12_500, "$12.5K"],
  [250_000, "$250K"],
  [999_900, "$1M"],
  [1_260_000, "$1.3M"],
])("abbreviates the price %p as %p", (price, expected) => {
  expect(metric.formatCompactPrice(price)).toBe(expected);
});

test("uses the market's currency and separators", () => {
  const german = createFormatters({ locale: "de-DE", currency: "EUR", units: "metric" });

  expect(german.formatPrice(5200)).toMatch(/^5\.200\s€$/);
});

test("shows a size in the account's units", () => {
  expect([metric.formatSize(68), imperial.formatSize(68)]).toEqual(["68 m²", "732 sq ft"]);
});

test("shows a distance in the account's units", () => {
  expect([metric.formatDistance(1.24), imperial.formatDistance(1.24)]).toEqual([
    "1.2 km",
    "0.8 mi",
  ]);
});

test.each([1, 7, 1200, 99_999])("%p sq ft is unchanged by conversion to m² and back", (size) => {
  expect(imperial.convertFromSqm(imperial.convertToSqm(size))).toBe(size);
});

test.each([
  [0, "0 spaces"],
  [1, "1 space"],
  [1280, "1,280 spaces"],
])("formats the count %p as %p", (count, expected) => {
  expect(metric.formatCount(count, "space")).toBe(expected);
});
