const { parse } = require("csv-parse/sync");
const {
  HEADER_SEARCH_ROW_COUNT,
  createFileError,
  findHeaderRow,
} = require("../../domain/spreadsheet/table");

const DELIMITERS = [",", ";", "\t", "|"];

const CSV_OPTIONS = {
  bom: true,
  ltrim: true,
  record_delimiter: ["\r\n", "\n", "\r"],
  relax_column_count: true,
  relax_quotes: true,
};

/** The right delimiter is the one that splits a row into the most known column names. */
function chooseDelimiter(text) {
  const sampleOptions = {
    ...CSV_OPTIONS,
    to: HEADER_SEARCH_ROW_COUNT,
    skip_records_with_error: true,
  };
  const counts = DELIMITERS.map(
    (delimiter) => findHeaderRow(parse(text, { ...sampleOptions, delimiter })).knownColumnCount,
  );
  return DELIMITERS[counts.indexOf(Math.max(...counts))];
}

/**
 * @param {Buffer} content UTF-8 text.
 * @returns {Array<{name: string, records: string[][]}>} One sheet.
 */
function readCsv(content) {
  const text = content.toString();
  try {
    return [
      { name: "", records: parse(text, { ...CSV_OPTIONS, delimiter: chooseDelimiter(text) }) },
    ];
  } catch (error) {
    const isUnclosedQuote = error.code === "CSV_QUOTE_NOT_CLOSED";
    throw createFileError(isUnclosedQuote ? "unclosed_quote" : "unreadable", error.message);
  }
}

module.exports = { readCsv };
