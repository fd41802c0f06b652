const { normalizeText } = require("../listingText");
const { isStorableText } = require("../text");
const { CellError } = require("./CellError");
const { findColumnName, getFieldName } = require("./columns");
const { deriveConventions } = require("./conventions");
const { parseDate } = require("./dateCells");
const {
  SQM_PER_SQFT,
  parseCapacity,
  parseCoordinate,
  parseDeposit,
  parsePrice,
  parseSize,
  parseTermMonths,
} = require("./numberCells");
const { REPLACEMENT_CHARACTER } = require("./table");
const {
  parseAmenities,
  parseFurnished,
  parsePeriod,
  parseText,
  parseType,
} = require("./textCells");

/**
 * @typedef {object} ParsedRow
 * @property {number} rowNumber
 * @property {import("./table").Cell[]} cells
 * @property {object} input A ListingInput, with `id`. An empty cell is null, which clears its field.
 * @property {Array<{field: string | null, code: string}>} errors
 */

const FORMULA_ERROR_PATTERN = /^#(N\/A|REF!|VALUE!|DIV\/0!|NAME\?|NUM!|NULL!)$/;
const NO_VALUE_PATTERN = /^(n\/?a|null|[-–—])$/i;
const TOTAL_LABEL_PATTERN = /^(grand |sub)?totals?:?$/i;
const SIZE_TOLERANCE_SQM = 1;

// A spreadsheet program stores 02110 as the number 2110, and the ZIP+4 code 021101234 as 21101234.
function parsePostalCode(cell, { postalCodeLength }) {
  return parseText(cell).replace(/^\d{3,}(?=$|-)/, (digits) =>
    digits.padStart(
      digits.length > postalCodeLength + 1 ? postalCodeLength + 4 : postalCodeLength,
      "0",
    ),
  );
}

/** A parser returns its field's value; the price parser returns several fields. Others are text. */
const VALUE_PARSERS = {
  type: parseType,
  postalCode: parsePostalCode,
  lat: parseCoordinate,
  lng: parseCoordinate,
  price: parsePrice,
  pricePeriod: parsePeriod,
  sizeSqm: (cell, conventions) => parseSize(cell, conventions, 1),
  sizeSqft: (cell, conventions) => parseSize(cell, conventions, SQM_PER_SQFT),
  sizeWithUnit: (cell, conventions) => parseSize(cell, conventions, null),
  capacity: parseCapacity,
  furnished: parseFurnished,
  amenities: parseAmenities,
  availableFrom: parseDate,
  minimumTermMonths: parseTermMonths,
  deposit: parseDeposit,
};

function assertIntact(text) {
  if (text.includes(REPLACEMENT_CHARACTER)) throw new CellError("not_utf8");
  if (!isStorableText(text)) throw new CellError("invalid_characters");
  if (FORMULA_ERROR_PATTERN.test(text)) throw new CellError("formula_error");
}

/** @returns {object} The fields that the cell sets. */
function parseCell(columnName, cell, conventions) {
  assertIntact(String(cell));
  const parseValue = VALUE_PARSERS[columnName];
  const isEmpty = cell === "" || (parseValue && NO_VALUE_PATTERN.test(cell));
  // Clearing the period would turn a daily price into a monthly one.
  if (isEmpty) return columnName === "pricePeriod" ? {} : { [getFieldName(columnName)]: null };
  // Rows are matched to listings by their text, so it takes its stored form here.
  if (!parseValue) return { [columnName]: normalizeText(columnName, parseText(cell)) };
  const value = parseValue(cell, conventions);
  return columnName === "price" ? value : { [getFieldName(columnName)]: value };
}

// Two columns can state one field: both sizes, or a period beside a price like "$45/day".
function mergeFields(input, fields) {
  for (const [field, value] of Object.entries(fields)) {
    const previousValue = input[field] ?? value;
    const isConsistent =
      value === previousValue || Math.abs(value - previousValue) < SIZE_TOLERANCE_SQM;
    if (value !== null && !isConsistent) throw new CellError("conflict");
    input[field] = previousValue;
  }
}

function findRowErrorCode(cells, columnCount) {
  const filledCells = cells.filter((cell) => cell !== "");
  if (TOTAL_LABEL_PATTERN.test(filledCells[0])) return "not_a_listing";
  if (cells.slice(columnCount).some((cell) => cell !== "")) return "extra_cells";
  return null;
}

function parseRow({ rowNumber, cells }, columnNames, conventions) {
  const row = { rowNumber, cells, input: {}, errors: [] };
  const rowErrorCode = findRowErrorCode(cells, columnNames.length);
  if (rowErrorCode) return { ...row, errors: [{ field: null, code: rowErrorCode }] };

  for (const [index, cell] of cells.entries()) {
    const columnName = columnNames[index];
    if (!columnName) continue;
    try {
      mergeFields(row.input, parseCell(columnName, cell, conventions));
    } catch (error) {
      if (!(error instanceof CellError)) throw error;
      row.errors.push({ field: getFieldName(columnName), code: error.code });
    }
  }
  return row;
}

/**
 * Converts each row's cells to listing fields.
 * @param {import("./table").Table} table
 * @param {{locale: string, currency: string, postalCodeLength: number}} market
 * @returns {ParsedRow[]}
 */
function parseRows({ headers, rows }, market) {
  const columnNames = headers.map(findColumnName);
  const dateCells = rows.map(({ cells }) => cells[columnNames.indexOf("availableFrom")]);
  const conventions = deriveConventions(market, dateCells);
  return rows.map((row) => parseRow(row, columnNames, conventions));
}

module.exports = { parseRows };
