/**
 * Tells whether PostgreSQL can store every string in `value`. It rejects NUL characters, and
 * unpaired surrogates inside JSON.
 * @param {unknown} value
 * @returns {boolean}
 */
function isStorableText(value) {
  if (typeof value === "string") return !value.includes("\0") && value.isWellFormed();
  if (value !== null && typeof value === "object") {
    return Object.values(value).every(isStorableText);
  }
  return true;
}

module.exports = { isStorableText };
