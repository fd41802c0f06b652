const { isDate } = require("node:util/types");
const { DateTime } = require("luxon");
const { CellError } = require("./CellError");

const SPREADSHEET_EPOCH = DateTime.utc(1899, 12, 30);
const TIME_SUFFIX_PATTERN = /[T\s]\d{1,2}:\d{2}.*/s;
const NUMERIC_DATE_PATTERN = /^(\d{1,2})([/.-])(\d{1,2})\2(\d{4}|\d{2})$/;
const UNAMBIGUOUS_FORMATS = [
  ...["yyyy-M-d", "yyyy/M/d", "yyyyMMdd"],
  ...["MMM d, yyyy", "MMMM d, yyyy", "MMM d yyyy", "MMMM d yyyy"],
  ...["d MMM yyyy", "d MMMM yyyy", "d-MMM-yyyy", "d-MMM-yy"],
];

function removeTime(cell) {
  return String(cell).replace(TIME_SUFFIX_PATTERN, "");
}

/** Reads a date like 3/1/2027 in the locale's order, or returns null for any other form. */
function readNumericDate(cell, isMonthFirst) {
  const match = removeTime(cell).match(NUMERIC_DATE_PATTERN);
  if (!match) return null;
  const [, first, separator, second, year] = match;
  const [month, day] = (isMonthFirst ? [first, second] : [second, first]).map(Number);
  return { year: Number(year.padStart(4, "20")), month, day, separator };
}

/** Tells whether a cell shows that the file orders day and month unlike the locale. */
function contradictsDateOrder(cell, isMonthFirst) {
  const date = readNumericDate(cell, isMonthFirst);
  return date !== null && (date.month > 12 || (isMonthFirst && date.separator === "."));
}

function readDate(cell, { locale, isMonthFirst, isDateOrderUncertain }) {
  if (isDate(cell)) return DateTime.fromJSDate(cell, { zone: "utc" });
  if (/^\d{5}(\.\d+)?$/.test(cell)) return SPREADSHEET_EPOCH.plus({ days: Math.floor(cell) });

  const date = readNumericDate(cell, isMonthFirst);
  if (date && isDateOrderUncertain) throw new CellError("ambiguous_date");
  if (date) return DateTime.utc(date.year, date.month, date.day);

  for (const format of UNAMBIGUOUS_FORMATS) {
    const candidate = DateTime.fromFormat(removeTime(cell), format, { locale, zone: "utc" });
    if (candidate.isValid) return candidate;
  }
  return null;
}

/** @returns {string | null} YYYY-MM-DD, or null for a space that is available now. */
function parseDate(cell, conventions) {
  if (/^(now|immediate(ly)?)$/i.test(cell)) return null;
  const date = readDate(cell, conventions);
  if (!date?.isValid || date.year < 1000 || date.year > 2999) throw new CellError("not_a_date");
  return date.toISODate();
}

module.exports = { contradictsDateOrder, parseDate };
