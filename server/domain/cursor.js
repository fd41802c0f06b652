const { ValidationError } = require("./errors");

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

const TYPE_PREDICATES = {
  id: (value) => typeof value === "string" && UUID_PATTERN.test(value),
  instant: (value) =>
    typeof value === "string" && /^[12]/.test(value) && new Date(value).toJSON() === value,
  integer: Number.isSafeInteger,
  number: Number.isFinite,
  string: (value) => typeof value === "string" && !value.includes("\0"),
};

/**
 * Encodes the sort key of a page's last row.
 * @param {Array<string | number | Date>} values
 * @returns {string}
 */
function encodeCursor(values) {
  return Buffer.from(JSON.stringify(values)).toString("base64url");
}

function parseCursor(cursor) {
  try {
    return JSON.parse(Buffer.from(cursor, "base64url").toString());
  } catch {
    return null;
  }
}

/**
 * Decodes a cursor, and throws a ValidationError unless its values have the expected types.
 * @param {string} cursor
 * @param {Array<keyof typeof TYPE_PREDICATES>} types
 * @returns {Array<string | number>} Instants stay ISO 8601 strings.
 */
function decodeCursor(cursor, types) {
  const values = parseCursor(cursor);
  const isValid =
    Array.isArray(values) &&
    values.length === types.length &&
    types.every((type, index) => TYPE_PREDICATES[type](values[index]));
  if (!isValid) throw new ValidationError({ cursor: "invalid" });
  return values;
}

module.exports = { encodeCursor, decodeCursor };
