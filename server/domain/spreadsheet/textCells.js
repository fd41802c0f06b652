const { isDate } = require("node:util/types");
const { schemas } = require("../../config/contract");
const { AMENITY_LABELS, TYPE_LABELS } = require("../listingLabels");
const { CellError } = require("./CellError");
const { normalizeLabel } = require("./columns");

// Text that already starts with apostrophes gets one more, so that unescaping is exact.
const FORMULA_PATTERN = /^'*[=+\-@＝＋－＠\t\r]/;

/** Prefixes an apostrophe to text that a spreadsheet program would run as a formula. */
function escapeFormula(text) {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

function parseText(cell) {
  // A spreadsheet program turns a unit code like 3-1 into a date, and the original is lost.
  if (isDate(cell)) throw new CellError("unexpected_date");
  const text = String(cell);
  return FORMULA_PATTERN.test(text) ? text.replace(/^'/, "") : text;
}

/**
 * Creates a parser that accepts each of `values` by its own name, its label or a synonym.
 * @param {Array<string | boolean>} values
 * @param {{labels?: Record<string, string>, synonyms: Record<string, string[]>}} spellings
 */
function createChoiceParser(values, { labels = {}, synonyms }) {
  const valuesBySpelling = new Map();
  for (const value of values) {
    for (const spelling of [value, labels[value] ?? value, ...(synonyms[value] ?? [])]) {
      valuesBySpelling.set(normalizeLabel(spelling), value);
    }
  }
  return function parseChoice(cell) {
    const value = valuesBySpelling.get(normalizeLabel(cell));
    if (value === undefined) throw new CellError("unknown_choice");
    return value;
  };
}

const parseType = createChoiceParser(schemas.ListingType.enum, {
  labels: TYPE_LABELS,
  synonyms: {
    team_office: ["large team office"],
    desk: ["single desk", "dedicated desk"],
    coworking: ["co-working membership"],
  },
});

const parsePeriod = createChoiceParser(schemas.PricePeriod.enum, {
  synonyms: {
    hour: ["hourly", "hr", "per hour"],
    day: ["daily", "per day"],
    month: ["monthly", "mo", "per month"],
  },
});

const parseFurnished = createChoiceParser([true, false], {
  synonyms: { true: ["yes", "y", "1", "furnished"], false: ["no", "n", "0", "unfurnished"] },
});

const parseAmenity = createChoiceParser(schemas.Amenity.enum, {
  labels: AMENITY_LABELS,
  synonyms: {
    access_24_7: ["24/7"],
    air_conditioning: ["A/C"],
    wifi: ["internet"],
    pet_friendly: ["pets"],
  },
});

function parseAmenities(cell) {
  const labels = String(cell)
    .split(/[,;|\n]/)
    .filter(normalizeLabel);
  return labels.filter((label) => normalizeLabel(label) !== "none").map(parseAmenity);
}

module.exports = {
  escapeFormula,
  parseText,
  parseType,
  parsePeriod,
  parseFurnished,
  parseAmenities,
};
