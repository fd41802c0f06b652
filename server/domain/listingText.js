// A zero-width space, and the marks that can reverse the text around them.
const INVISIBLE_CHARACTER_PATTERN = /[\u200B\p{Bidi_Control}]/gu;

function normalizeLine(text) {
  return text
    .replace(INVISIBLE_CHARACTER_PATTERN, "")
    .replace(/[\s\p{Control}]+/gu, " ")
    .trim();
}

/**
 * Converts the text of a listing field to its stored form, with single spaces in place of control
 * characters. Only the description keeps its line breaks.
 * @param {string} fieldName
 * @param {string} text
 * @returns {string | null} Null for blank text.
 */
function normalizeText(fieldName, text) {
  const lines = fieldName === "description" ? text.split(/\r\n?|\n/) : [text];
  return lines.map(normalizeLine).join("\n").trim() || null;
}

module.exports = { normalizeText };
