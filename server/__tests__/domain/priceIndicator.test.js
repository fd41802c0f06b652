const { assessPrice } = require("../../domain/priceIndicator");

const buildComparables = (prices) => prices.map((price) => ({ price, sizeSqm: 10 }));
const COMPARABLES = buildComparables([700, 800, 900, 1000, 90000]);

test("a whole space is compared per m²", () => {
  const listing = { type: "team_office", price: 2000, sizeSqm: 100 };

  expect(assessPrice(listing, COMPARABLES)).toEqual({
    flagged: true,
    unit: "sqm",
    unitPrice: 20,
    medianUnitPrice: 90,
    comparableCount: 5,
  });
});

test("a desk is compared per person, whatever the size of the room", () => {
  const listing = { type: "desk", price: 800, sizeSqm: 500 };

  expect(assessPrice(listing, COMPARABLES)).toMatchObject({ flagged: false, unit: "person" });
});

test.each([
  [449, true],
  [450, false],
])("against a median of 900, the price %d has flagged %p", (price, expectedFlagged) => {
  expect(assessPrice({ type: "desk", price }, COMPARABLES).flagged).toBe(expectedFlagged);
});

test("the median of an even count is the mean of the middle two", () => {
  const comparables = buildComparables([100, 200, 300, 400, 500, 600]);

  expect(assessPrice({ type: "desk", price: 300 }, comparables).medianUnitPrice).toBe(350);
});

test("fewer than five comparables give no median and no flag", () => {
  expect(assessPrice({ type: "desk", price: 1 }, COMPARABLES.slice(1))).toMatchObject({
    flagged: false,
    medianUnitPrice: null,
  });
});
