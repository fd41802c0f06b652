// Letters that Unicode normalization does not decompose into a base letter and an accent.
const LETTER_FOLDS = { ß: "ss", æ: "ae", œ: "oe", ø: "o", ł: "l", đ: "d", ı: "i" };

const ABBREVIATIONS = [
  ["st", "saint"],
  ["ste", "sainte"],
  ["ft", "fort"],
  ["mt", "mount"],
];
const LONG_FORMS = new Map(ABBREVIATIONS);
const SHORT_FORMS = new Map(ABBREVIATIONS.map(([short, long]) => [long, short]));

const ZIP_PLUS_FOUR = /\b(\d{5})[\s\p{Pd}]*\d{4}\b/u;

// "District of Columbia" is the longest.
const MAX_STATE_WORD_COUNT = 3;

function splitWords(text) {
  const foldedText = text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/\p{M}/gu, "")
    .replace(/\P{ASCII}/gu, (letter) => LETTER_FOLDS[letter] ?? letter);
  return foldedText.match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** Reduces text to lower-case letters and digits: "Coeur d'Alène" gives "coeurdalene". */
function toSearchKey(text) {
  return splitWords(text).join("");
}

/** The search key of a postal code. ZIP+4 gives its first five digits. */
function toPostalKey(text) {
  return toSearchKey(text.replace(ZIP_PLUS_FOUR, "$1"));
}

/** The search keys of a name in each spelling: "St. Louis" gives "saintlouis" and "stlouis". */
function listNameKeys(name) {
  const words = splitWords(name);
  const spellWith = (forms) => words.map((word) => forms.get(word) ?? word).join("");
  return [...new Set([spellWith(LONG_FORMS), spellWith(SHORT_FORMS)])];
}

/**
 * Lists the ways to read typed text: as a name alone, and as a name followed by a state.
 * @returns {{nameKey: string, stateKey: string}[]} stateKey is empty for a name alone.
 */
function listNameReadings(text) {
  const words = splitWords(text);
  const readingCount = Math.min(words.length, MAX_STATE_WORD_COUNT + 1);
  return Array.from({ length: readingCount }, (_, stateWordCount) => ({
    nameKey: words.slice(0, words.length - stateWordCount).join(""),
    stateKey: words.slice(words.length - stateWordCount).join(""),
  }));
}

/**
 * Finds the postal code in typed text such as "Portland, ME 04101" or the partial "10001-12".
 * @returns {{postalKey: string, hasOtherWords: boolean}} postalKey is empty if there is none.
 */
function findPostalKey(text) {
  const words = splitWords(text.replace(/\b(\d{5})[\s\p{Pd}]*\d{1,4}\b/u, "$1"));
  const codeWords = words.filter((word) => /\d/.test(word));
  return { postalKey: codeWords.join(""), hasOtherWords: codeWords.length < words.length };
}

module.exports = { findPostalKey, listNameKeys, listNameReadings, toPostalKey, toSearchKey };
