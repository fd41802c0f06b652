const { isPricedPerPerson } = require("./listingContent");

/**
 * Compares a listing's price with the one at which it was saved. Prices for different periods, or
 * per person and for the whole space, are not comparable.
 * @param {{savedPrice: number, savedPricePeriod: string, savedType: string}} favourite
 * @param {{price: number, pricePeriod: string, type: string}} listing
 * @returns {{direction: "dropped" | "rose", savedPrice: number} | null}
 */
function findPriceChange(
  { savedPrice, savedPricePeriod, savedType },
  { price, pricePeriod, type },
) {
  const isComparable =
    pricePeriod === savedPricePeriod && isPricedPerPerson(type) === isPricedPerPerson(savedType);
  if (!isComparable || price === savedPrice) return null;
  return { direction: price < savedPrice ? "dropped" : "rose", savedPrice };
}

module.exports = { findPriceChange };
