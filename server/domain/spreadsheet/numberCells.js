const { isDate } = require("node:util/types");
const { CellError } = require("./CellError");
const { normalizeLabel } = require("./columns");
const { parsePeriod } = require("./textCells");

const SQM_PER_SQFT = 0.09290304;

// Each map gives the factor of a unit, by the unit's normalized label.
const AREA_UNITS = new Map([
  ...["m2", "sqm", "squaremeters"].map((label) => [label, 1]),
  ...["sf", "rsf", "sqft", "ft2", "squarefeet"].map((label) => [label, SQM_PER_SQFT]),
]);
const CAPACITY_UNITS = new Map(
  ["desk", "desks", "seat", "seats", "person", "people"].map((label) => [label, 1]),
);
const TERM_UNITS = new Map([
  ...["mo", "month", "months"].map((label) => [label, 1]),
  ...["yr", "yrs", "year", "years"].map((label) => [label, 12]),
]);

const EXPONENT_PATTERN = /^\d(\.\d+)?E[+-]?\d{1,2}$/i;
const RANGE_PATTERN = /\d(?=\D*\d)\D*(?:[-–—]|\bto\b)/i;
const QUANTITY_PATTERN = /^([+-]?\d(?:[\d.,'’ ]*\d)?) *([/\p{L}].*)?$/u;

/** Reads digits with grouping and a decimal mark in either convention. */
function parseDigits(text, { groupSeparator }) {
  // Only this form has two readings: "2.400" is 2400 in German and 2.4 in English.
  const loneSeparator = text.match(/^[+-]?[1-9]\d{0,2}([.,])\d{3}$/)?.[1];
  if (loneSeparator && loneSeparator !== groupSeparator) throw new CellError("ambiguous_number");

  const separator = text.match(
    /^[+-]?[1-9]\d{0,2}([.,'’ ])\d{3}(?:\1\d{3})*(?!\1)(?:[.,]\d+)?$/,
  )?.[1];
  const number = Number((separator ? text.replaceAll(separator, "") : text).replace(",", "."));
  if (!Number.isFinite(number)) throw new CellError("not_a_number");
  return number;
}

/** Splits a cell like "1,200 SF" into its number and the text after it. */
function splitQuantity(cell, conventions) {
  if (typeof cell === "number" || EXPONENT_PATTERN.test(cell)) {
    return { number: Number(cell), suffix: "" };
  }
  if (isDate(cell)) throw new CellError("unexpected_date");
  const text = String(cell).normalize("NFKC").trim();
  if (RANGE_PATTERN.test(text)) throw new CellError("range");
  const match = text.match(QUANTITY_PATTERN);
  if (!match) throw new CellError("not_a_number");
  return { number: parseDigits(match[1], conventions), suffix: match[2] ?? "" };
}

function parseQuantity(cell, conventions, units, defaultFactor) {
  const { number, suffix } = splitQuantity(cell, conventions);
  const factor = suffix ? units.get(normalizeLabel(suffix)) : defaultFactor;
  if (!factor) throw new CellError(suffix ? "unknown_unit" : "unit_missing");
  return number * factor;
}

/** @returns {number} Square meters. A unit in the cell takes precedence over `columnFactor`. */
function parseSize(cell, conventions, columnFactor) {
  return parseQuantity(cell, conventions, AREA_UNITS, columnFactor);
}

function parseCapacity(cell, conventions) {
  return parseQuantity(cell, conventions, CAPACITY_UNITS, 1);
}

function parseTermMonths(cell, conventions) {
  return parseQuantity(cell, conventions, TERM_UNITS, 1);
}

function removeCurrency(cell, { currency, currencySymbol }) {
  if (typeof cell !== "string") return cell;
  const text = cell
    .toUpperCase()
    .replace(currency, "")
    .replaceAll(currencySymbol.toUpperCase(), "");
  if (/\p{Sc}/u.test(text)) throw new CellError("other_currency");
  return text;
}

function parseDeposit(cell, conventions) {
  return parseQuantity(removeCurrency(cell, conventions), conventions, new Map(), 1);
}

/** @returns {{price: number, pricePeriod?: string}} A cell like "$45/day" states both. */
function parsePrice(cell, conventions) {
  const { number, suffix } = splitQuantity(removeCurrency(cell, conventions), conventions);
  if (!suffix) return { price: number };

  const units = suffix.split(/\/|\bPER\b/).map(normalizeLabel);
  if (units.some((unit) => AREA_UNITS.has(unit) || unit === "psf")) {
    throw new CellError("price_per_area");
  }
  try {
    return { price: number, pricePeriod: parsePeriod(suffix) };
  } catch {
    throw new CellError("unknown_unit");
  }
}

/** Coordinates have no grouping, so a comma is a decimal mark. */
function parseCoordinate(cell) {
  const text = String(cell).replace(/^'/, "").replace("−", "-").replace(",", ".");
  if (!/^[+-]?\d+(\.\d+)?(E[+-]?\d+)?°?$/i.test(text)) throw new CellError("not_a_number");
  return Number.parseFloat(text);
}

module.exports = {
  SQM_PER_SQFT,
  parseSize,
  parseCapacity,
  parseTermMonths,
  parseDeposit,
  parsePrice,
  parseCoordinate,
};
