const { isDate } = require("node:util/types");
const { schemas } = require("../../config/contract");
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
  const text = String(cell).replace(/\r\n?/g, "\n");
  return FORMULA_PATTERN.test(text) ? text.replace(/^'/, "") : text;
}

/** Creates a parser for `values`, which also accepts the labels in `synonyms`. */
function createChoiceParser(values, synonyms) {
  const entries = [...values.map((value) => [value, value]), ...Object.entries(synonyms)];
  const choices = new Map(entries.map(([label, value]) => [normalizeLabel(label), value]));
  return (cell) => {
    const choice = choices.get(normalizeLabel(cell));
    if (choice === undefined) throw new CellError("unknown_choice");
    return choice;
  };
}

const parseType = createChoiceParser(schemas.ListingType.enum, {
  "large team office": "team_office",
  "single desk": "desk",
  "dedicated desk": "desk",
  "co-working membership": "coworking",
});

const parsePeriod = createChoiceParser(schemas.PricePeriod.enum, {
  ...{ hourly: "hour", hr: "hour", "per hour": "hour" },
  ...{ daily: "day", "per day": "day" },
  ...{ monthly: "month", mo: "month", "per month": "month" },
});

const parseFurnished = createChoiceParser([true, false], {
  ...{ yes: true, y: true, 1: true, furnished: true },
  ...{ no: false, n: false, 0: false, unfurnished: false },
});

const parseAmenity = createChoiceParser(schemas.Amenity.enum, {
  "24/7": "access_24_7",
  "24/7 access": "access_24_7",
  "A/C": "air_conditioning",
  internet: "wifi",
  pets: "pet_friendly",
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
