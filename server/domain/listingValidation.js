const { schemas } = require("../config/contract");

const FIELD_SCHEMAS = schemas.ListingInput.properties;

const REQUIRED_ON_SUBMIT = [
  "type",
  "title",
  "description",
  "address",
  "postalCode",
  "price",
  "sizeSqm",
  "capacity",
];

// JSON Schema measures a string in code points, not in UTF-16 code units.
function countCharacters(text) {
  return [...text].length;
}

function findLimitError(value, { maxLength = Infinity, minimum = -Infinity, maximum = Infinity }) {
  if (typeof value === "string" && countCharacters(value) > maxLength) return "too_long";
  if (typeof value === "number" && value < minimum) return "too_small";
  if (typeof value === "number" && value > maximum) return "too_large";
  return null;
}

function findInputError(value, schema) {
  const isFraction = typeof value === "number" && !Number.isInteger(value);
  if (isFraction && schema.type.includes("integer")) return "invalid";
  return findLimitError(value, schema);
}

function findSubmitError(value, schema) {
  if (value === null || value === undefined) return "required";
  const minLength = schema["x-min-length-on-submit"];
  return minLength && countCharacters(value) < minLength ? "too_short" : null;
}

function collectErrors(fieldNames, values, findError) {
  const entries = fieldNames.map((name) => [name, findError(values[name], FIELD_SCHEMAS[name])]);
  return Object.fromEntries(entries.filter(([, code]) => code !== null));
}

/**
 * Applies the limits of ListingInput. A spreadsheet row needs this, because it does not pass
 * through the request validator.
 *
 * @returns {Record<string, string>} Error codes by field name.
 */
function findInputErrors(input) {
  return collectErrors(Object.keys(input), input, findInputError);
}

/** @returns {Record<string, string>} What keeps a listing out of review, by field name. */
function findSubmitErrors(content, photoCount) {
  return {
    ...collectErrors(REQUIRED_ON_SUBMIT, content, findSubmitError),
    ...(photoCount === 0 && { photos: "required" }),
  };
}

module.exports = { findInputErrors, findSubmitErrors };
