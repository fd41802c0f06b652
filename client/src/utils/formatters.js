import { parseNumber } from "./parseNumber";

const UNIT_SYSTEMS = {
  metric: {
    sizeUnit: "m²",
    sizePerSqm: 1,
    sizeFractionDigits: 2,
    distanceUnit: "km",
    distancePerKm: 1,
  },
  imperial: {
    sizeUnit: "sq ft",
    sizePerSqm: 10.7639104,
    sizeFractionDigits: 0,
    distanceUnit: "mi",
    distancePerKm: 0.6213712,
  },
};

function roundNumber(value, fractionDigits) {
  return Number(value.toFixed(fractionDigits));
}

function createNumberFormatters(locale) {
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 2 });
  // Hermes on iOS has no formatToParts.
  const decimalSeparator = numberFormat.format(0.5).includes(",") ? "," : ".";
  const formatNumber = (value) => numberFormat.format(value);

  return {
    groupSeparator: decimalSeparator === "." ? "," : ".",
    formatNumber,
    /** "1 space", "1,280 spaces"; pass `plural` for an irregular noun. */
    formatCount: (count, singular, plural = `${singular}s`) =>
      `${formatNumber(count)} ${count === 1 ? singular : plural}`,
    parseNumber: (text) => parseNumber(text, decimalSeparator),
  };
}

function createPriceFormatters(locale, currency) {
  const currencyOptions = { style: "currency", currency };
  const fractionalFormat = new Intl.NumberFormat(locale, currencyOptions);
  const integerFormat = new Intl.NumberFormat(locale, {
    ...currencyOptions,
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  });
  const formatPrice = (price) =>
    (Number.isInteger(price) ? integerFormat : fractionalFormat).format(price);

  // Hermes on iOS has no compact notation.
  function formatCompactPrice(price) {
    if (price < 10_000) return integerFormat.format(price);
    const amount =
      price < 999_500
        ? `${roundNumber(price / 1000, price < 100_000 ? 1 : 0)}K`
        : `${roundNumber(price / 1_000_000, 1)}M`;
    return integerFormat.format(0).replace("0", amount);
  }

  return {
    currencySymbol: integerFormat.format(0).replace("0", "").trim(),
    /** "$5,200", "$12.50" */
    formatPrice,
    /** "$5,200 / month" */
    formatPriceWithPeriod: (price, pricePeriod) => `${formatPrice(price)} / ${pricePeriod}`,
    /** "$5,200", "$12.5K", "$1.3M" */
    formatCompactPrice,
  };
}

function createUnitFormatters(units, formatNumber) {
  const { sizeUnit, sizePerSqm, sizeFractionDigits, distanceUnit, distancePerKm } =
    UNIT_SYSTEMS[units];
  const formatMeasure = (value, unit) =>
    `${formatNumber(roundNumber(value, value < 10 ? 1 : 0))} ${unit}`;

  return {
    sizeUnit,
    distanceUnit,
    /** "68 m²" or "732 sq ft" */
    formatSize: (sizeSqm) => formatMeasure(sizeSqm * sizePerSqm, sizeUnit),
    /** "1.2 km" or "0.7 mi" */
    formatDistance: (distanceKm) => formatMeasure(distanceKm * distancePerKm, distanceUnit),
    /** From m² to `sizeUnit`, for an input. Null stays null. */
    convertFromSqm: (sizeSqm) => sizeSqm && roundNumber(sizeSqm * sizePerSqm, sizeFractionDigits),
    /** From `sizeUnit` to m². Null stays null. */
    convertToSqm: (size) => size && roundNumber(size / sizePerSqm, 2),
    /** From `distanceUnit` to km. */
    convertToKm: (distance) => distance / distancePerKm,
  };
}

/** @param {{locale: string, currency: string, units: "metric" | "imperial"}} settings */
export function createFormatters({ locale, currency, units }) {
  const numberFormatters = createNumberFormatters(locale);
  return {
    ...numberFormatters,
    ...createPriceFormatters(locale, currency),
    ...createUnitFormatters(units, numberFormatters.formatNumber),
  };
}
