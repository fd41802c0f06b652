// Below this, dropping the cents would change the price by more than 5%.
const MIN_WHOLE_PRICE = 10;

/** Rounds a quotient, such as the price per person, to the precision that the app displays. */
export function roundDerivedPrice(price) {
  return price < MIN_WHOLE_PRICE ? Math.round(price * 100) / 100 : Math.round(price);
}
