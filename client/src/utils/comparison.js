import { formatAvailability, getCalendarDate } from "./dates";
import { formatBoolean, formatDeposit, MISSING_VALUE } from "./listingDetailText";
import { AMENITIES } from "./listingLabels";
import { roundDerivedPrice } from "./roundDerivedPrice";

/** @typedef {{label: string, cells: {text: string, isBest: boolean}[]}} ComparisonRow */

export const MIN_COMPARED_COUNT = 2;
export const MAX_COMPARED_COUNT = 4;

const NOT_STATED = "Not stated";

const pickLowest = (values) => values.reduce((best, value) => (value < best ? value : best));
const pickHighest = (values) => values.reduce((best, value) => (value > best ? value : best));
const isUniform = (values) => new Set(values).size <= 1;

/** Whether all prices have the same period and cover the same thing. */
export function hasComparablePrices(listings) {
  return isUniform(listings.map(({ pricePeriod, priceBasis }) => `${pricePeriod} ${priceBasis}`));
}

/**
 * Returns the rows of the comparison table, with one cell for each listing.
 *
 * @returns {ComparisonRow[]}
 */
export function compareListings(listings, formatters, now = new Date()) {
  const criteria = [
    ...listPriceCriteria(listings, formatters),
    ...listSpaceCriteria(formatters, now),
    ...listTermCriteria(listings, formatters),
    ...listDifferingFeatures(listings),
  ];
  return criteria.map((criterion) => createRow(criterion, listings)).filter(Boolean);
}

// A criterion without `pickBest` has no best value, and neither has one whose values are equal.
function createRow({ label, getValue, formatValue, pickBest, missingText }, listings) {
  const values = listings.map(getValue);
  const statedValues = values.filter((value) => value !== null);
  if (statedValues.length === 0) return null;

  const bestValue = isUniform(statedValues) ? undefined : pickBest?.(statedValues);
  const cells = values.map((value, index) => ({
    text: value === null ? missingText : formatValue(value, listings[index]),
    isBest: value === bestValue,
  }));
  return { label, cells };
}

function getPriceRanking(listings) {
  return hasComparablePrices(listings) ? pickLowest : undefined;
}

function listPriceCriteria(
  listings,
  { formatPrice, formatPriceWithPeriod, convertFromSqm, sizeUnit },
) {
  const hasOnePeriod = isUniform(listings.map(({ pricePeriod }) => pricePeriod));
  const priceCriterion = {
    formatValue: (price, { pricePeriod }) =>
      hasOnePeriod ? formatPrice(price) : formatPriceWithPeriod(price, pricePeriod),
    pickBest: getPriceRanking(listings),
    missingText: MISSING_VALUE,
  };
  const basisCriterion = {
    label: "Price covers",
    getValue: ({ priceBasis }) => priceBasis,
    formatValue: (priceBasis) => (priceBasis === "per_person" ? "One person" : "Whole space"),
  };
  return [
    {
      ...priceCriterion,
      label: hasOnePeriod ? `Price per ${listings[0].pricePeriod}` : "Price",
      getValue: ({ price }) => price,
    },
    ...keepDiffering([basisCriterion], listings),
    { ...priceCriterion, label: "Per person", getValue: ({ pricePerPerson }) => pricePerPerson },
    {
      ...priceCriterion,
      label: `Per ${sizeUnit}`,
      // One seat's price says nothing about the cost of the whole floor area.
      getValue: ({ price, priceBasis, sizeSqm }) =>
        priceBasis === "whole_space" ? roundDerivedPrice(price / convertFromSqm(sizeSqm)) : null,
    },
  ];
}

function listSpaceCriteria({ formatSize, formatNumber }, now) {
  const today = getCalendarDate(now);
  return [
    {
      label: "Size",
      getValue: ({ sizeSqm }) => sizeSqm,
      formatValue: formatSize,
      pickBest: pickHighest,
    },
    {
      label: "People",
      getValue: ({ capacity }) => capacity,
      formatValue: formatNumber,
      pickBest: pickHighest,
    },
    {
      label: "Available",
      getValue: ({ availableFrom }) => pickHighest([availableFrom, today]),
      formatValue: (date) => formatAvailability(date, now),
      pickBest: pickLowest,
    },
  ];
}

function listTermCriteria(listings, { formatCount, formatPrice }) {
  return [
    {
      label: "Minimum term",
      getValue: ({ minimumTermMonths }) => minimumTermMonths,
      formatValue: (monthCount) => formatCount(monthCount, "month"),
      pickBest: pickLowest,
      missingText: NOT_STATED,
    },
    {
      label: "Deposit",
      getValue: ({ deposit }) => deposit,
      formatValue: (deposit) => formatDeposit(deposit, formatPrice),
      pickBest: getPriceRanking(listings),
      missingText: NOT_STATED,
    },
  ];
}

function listDifferingFeatures(listings) {
  const furnishedCriterion = {
    label: "Furnished",
    getValue: ({ furnished }) => furnished,
    formatValue: formatBoolean,
  };
  const amenityCriteria = Object.entries(AMENITIES).map(([amenity, { label }]) => ({
    label,
    getValue: ({ amenities }) => amenities.includes(amenity),
    formatValue: formatBoolean,
    pickBest: pickHighest,
  }));
  return keepDiffering([furnishedCriterion, ...amenityCriteria], listings);
}

function keepDiffering(criteria, listings) {
  return criteria.filter(({ getValue }) => !isUniform(listings.map(getValue)));
}
