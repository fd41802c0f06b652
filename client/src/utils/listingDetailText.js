import { formatAvailability } from "./dates";

export const MISSING_VALUE = "–";

/** The facts below the title. A draft or a search result lacks some of the values. */
export function listKeyFacts(listing, { formatNumber, formatSize }) {
  const { priceBasis, capacity, sizeSqm, furnished, availableFrom } = listing;
  return [
    [priceBasis === "per_person" ? "Seats" : "People", capacity && formatNumber(capacity)],
    ["Size", sizeSqm && formatSize(sizeSqm)],
    ["Furnished", furnished !== undefined && formatBoolean(furnished)],
    ["Available", availableFrom && formatAvailability(availableFrom)],
  ].map(([label, value]) => ({ label, value: value || MISSING_VALUE }));
}

/** The price and those terms that the provider has stated. */
export function listTerms(listing, { formatCount, formatPrice, formatPriceWithPeriod }) {
  const { price, pricePeriod, pricePerPerson, capacity, minimumTermMonths, deposit } = listing;
  const isWholeSpace = listing.priceBasis === "whole_space";
  const isShared = isWholeSpace && price && capacity > 1;
  return [
    [
      isWholeSpace ? "Whole space" : "Per person",
      price && formatPriceWithPeriod(price, pricePeriod),
    ],
    [`Per person, for ${capacity}`, isShared && formatPriceWithPeriod(pricePerPerson, pricePeriod)],
    ["Minimum term", minimumTermMonths && formatCount(minimumTermMonths, "month")],
    ["Deposit", Number.isFinite(deposit) && formatDeposit(deposit, formatPrice)],
  ]
    .filter(([, value]) => value)
    .map(([label, value]) => ({ label, value }));
}

/** "Per person", "$520 per person" or "Whole space": short enough to sit beside a button. */
export function describeFooterPrice({ priceBasis, pricePerPerson, capacity }, { formatPrice }) {
  if (priceBasis === "per_person") return "Per person";
  return capacity > 1 ? `${formatPrice(pricePerPerson)} per person` : "Whole space";
}

/** "4.8 · 23 ratings", or "New provider". */
export function describeRating({ ratingAverage, ratingCount }, { formatCount }) {
  if (!ratingCount) return "New provider";
  return `${ratingAverage.toFixed(1)} · ${formatCount(ratingCount, "rating")}`;
}

export function formatDeposit(deposit, formatPrice) {
  return deposit === 0 ? "None" : formatPrice(deposit);
}

export function formatBoolean(value) {
  return value ? "Yes" : "No";
}
