const { ValidationError } = require("../errors");
const { findColumnName } = require("./columns");

/**
 * @typedef {string | number | boolean | Date} Cell An empty cell is "".
 * @typedef {{rowNumber: number, cells: Cell[]}} Row
 * @typedef {{headers: string[], rows: Row[], ignoredSheets: string[]}} Table
 */

/** A title or notes may precede the header, within this many rows. */
const HEADER_SEARCH_ROW_COUNT = 25;
const MIN_KNOWN_COLUMN_COUNT = 2;
const MAX_COLUMN_COUNT = 200;
const MAX_CHARACTER_COUNT = 10_000_000;
/** What decoding leaves in place of bytes that are not UTF-8. */
const REPLACEMENT_CHARACTER = "\uFFFD";

function createFileError(code, message) {
  return new ValidationError({ file: code }, message);
}

/**
 * Finds the first row with the most known column names.
 * @param {Cell[][]} records
 * @returns {{index: number, knownColumnCount: number}}
 */
function findHeaderRow(records) {
  const counts = records
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map((cells) => cells.filter(findColumnName).length);
  const knownColumnCount = Math.max(0, ...counts);
  return { index: counts.indexOf(knownColumnCount), knownColumnCount };
}

function assertUtf8(cells) {
  if (cells.join("").includes(REPLACEMENT_CHARACTER)) {
    throw createFileError("not_utf8", "file is neither UTF-8 text nor an XLSX workbook");
  }
}

function assertDistinctColumns(headers) {
  const names = headers.map(findColumnName);
  const duplicateIndex = names.findIndex((name, index) => name && names.indexOf(name) < index);
  if (duplicateIndex >= 0) {
    throw createFileError(
      "duplicate_column",
      `Column "${headers[duplicateIndex]}" repeats an earlier column`,
    );
  }
}

// A workbook stores a repeated string once, so its size does not bound the text of its cells.
function assertBoundedContent(records) {
  const isOversized =
    records.some((cells) => cells.length > MAX_COLUMN_COUNT) ||
    records.flat().reduce((count, cell) => count + String(cell).length, 0) > MAX_CHARACTER_COUNT;
  if (isOversized) {
    throw createFileError(
      "content_too_large",
      `file has over ${MAX_COLUMN_COUNT} columns or ${MAX_CHARACTER_COUNT} characters`,
    );
  }
}

function hasContent(cells) {
  return cells.some((cell) => cell !== "");
}

/**
 * Extracts the header and the data rows of the first sheet that has a header.
 * @param {Array<{name: string, records: Cell[][]}>} sheets
 * @param {number} maxRowCount
 * @returns {Table}
 */
function extractTable(sheets, maxRowCount) {
  const sheet = sheets.find(
    ({ records }) => findHeaderRow(records).knownColumnCount >= MIN_KNOWN_COLUMN_COUNT,
  );
  if (!sheet) {
    assertUtf8(sheets[0].records.slice(0, HEADER_SEARCH_ROW_COUNT).flat());
    throw createFileError(
      "header_missing",
      `None of the first ${HEADER_SEARCH_ROW_COUNT} rows names ${MIN_KNOWN_COLUMN_COUNT} known columns`,
    );
  }

  const headerIndex = findHeaderRow(sheet.records).index;
  const headers = sheet.records[headerIndex].map(String);
  assertUtf8(headers);
  assertDistinctColumns(headers);

  const repeatsHeader = (cells) => headers.every((header, index) => cells[index] === header);
  const rows = sheet.records
    .map((cells, index) => ({ rowNumber: index + 1, cells }))
    .slice(headerIndex + 1)
    .filter(({ cells }) => hasContent(cells) && !repeatsHeader(cells));
  if (rows.length > maxRowCount) {
    throw createFileError(
      "too_many_rows",
      `file has ${rows.length} rows, and the maximum is ${maxRowCount}`,
    );
  }
  assertBoundedContent([headers, ...rows.map(({ cells }) => cells)]);

  const otherSheets = sheets.filter((other) => other !== sheet && other.records.some(hasContent));
  return { headers, rows, ignoredSheets: otherSheets.map(({ name }) => name) };
}

module.exports = {
  HEADER_SEARCH_ROW_COUNT,
  REPLACEMENT_CHARACTER,
  createFileError,
  findHeaderRow,
  extractTable,
};
