const IGNORED_CHARACTERS = /[\s$€£¥₹]/g;
const CANONICAL_NUMBER = /^(\d{1,3}(,\d{3})+|\d*)(\.\d*)?$/;

/**
 * Parses a typed non-negative number such as "2,400" or "$2,400.50".
 *
 * @param {string} text
 * @param {"." | ","} [decimalSeparator] The other character is then the group separator.
 * @returns {number | null} Null for empty text. NaN for other text, including a misplaced group
 *   separator ("2,40"), which could be either a typo or a decimal.
 */
export function parseNumber(text, decimalSeparator = ".") {
  const compactText = text.replace(IGNORED_CHARACTERS, "");
  if (compactText === "") return null;

  const canonicalText =
    decimalSeparator === "."
      ? compactText
      : compactText.replace(/[.,]/g, (separator) => (separator === "," ? "." : ","));
  return CANONICAL_NUMBER.test(canonicalText) ? Number(canonicalText.replaceAll(",", "")) : NaN;
}
