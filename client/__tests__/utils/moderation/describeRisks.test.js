import { createFormatters } from "../../../src/utils/formatters";
import { describeRisks } from "../../../src/utils/moderation/describeRisks";
import { buildListing } from "../../../test/factories/listings";
import { buildRiskIndicators } from "../../../test/factories/moderation";

const LOW_PRICE = {
  flagged: true,
  unit: "sqm",
  unitPrice: 20.6,
  medianUnitPrice: 88,
  comparableCount: 24,
};

function describeIndicators(overrides, units = "metric") {
  const formatters = createFormatters({ locale: "en-US", currency: "USD", units });
  return describeRisks(buildRiskIndicators(overrides), buildListing(), formatters);
}

test.each([
  ["metric", "$21 per m², against a median of $88 for 24 similar listings"],
  ["imperial", "$1.91 per sq ft, against a median of $8.18 for 24 similar listings"],
])("a low price has its evidence in %s units", (units, expectedDetail) => {
  expect(describeIndicators({ price: LOW_PRICE }, units)[0].detail).toBe(expectedDetail);
});

test("a price without a median is not presented as normal", () => {
  const price = { ...LOW_PRICE, flagged: false, medianUnitPrice: null, comparableCount: 1 };

  expect(describeIndicators({ price })[0].title).toBe("Too few prices to compare");
});

test("a flagged indicator comes first", () => {
  expect(describeIndicators({ pin: { flagged: true, distanceKm: 303 } })[0].name).toBe("pin");
});

test("an indicator without input is left out", () => {
  const risks = describeIndicators({ price: null, pin: null });

  expect(risks.map(({ name }) => name)).toEqual(["photos", "rejections"]);
});
