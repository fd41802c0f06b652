const { isPricedPerPerson } = require("./listingContent");

const MIN_COMPARABLE_COUNT = 5;
const LOW_PRICE_RATIO = 0.5;

function calculateMedian(values) {
  const sortedValues = values.toSorted((a, b) => a - b);
  const middleIndex = (sortedValues.length - 1) / 2;
  return (sortedValues[Math.floor(middleIndex)] + sortedValues[Math.ceil(middleIndex)]) / 2;
}

/**
 * Flags a price below half the median. A whole space is compared per m², and a seat per person.
 *
 * @param {{type: string, price: number, sizeSqm: number}} listing
 * @param {{price: number, sizeSqm: number}[]} comparables With the same price basis and period.
 * @returns {{flagged: boolean, unit: "person" | "sqm", unitPrice: number,
 *   medianUnitPrice: number | null, comparableCount: number}}
 */
function assessPrice(listing, comparables) {
  const unit = isPricedPerPerson(listing.type) ? "person" : "sqm";
  const getUnitPrice = ({ price, sizeSqm }) => (unit === "person" ? price : price / sizeSqm);
  const unitPrice = getUnitPrice(listing);
  const hasEnoughComparables = comparables.length >= MIN_COMPARABLE_COUNT;
  const medianUnitPrice = hasEnoughComparables
    ? calculateMedian(comparables.map(getUnitPrice))
    : null;

  return {
    flagged: hasEnoughComparables && unitPrice < LOW_PRICE_RATIO * medianUnitPrice,
    unit,
    unitPrice,
    medianUnitPrice,
    comparableCount: comparables.length,
  };
}

module.exports = { MIN_COMPARABLE_COUNT, assessPrice };
