const { parsePhoneNumberFromString } = require("libphonenumber-js");
const { schemas } = require("../config/contract");
const { ValidationError } = require("./errors");

const EMAIL_PATTERN = new RegExp(schemas.EmailAddress.pattern);

/**
 * @param {string} text
 * @returns {string} The address, trimmed and in lower case.
 */
function parseEmail(text) {
  if (text.length > schemas.EmailAddress.maxLength || !EMAIL_PATTERN.test(text)) {
    throw new ValidationError({ email: "invalid" });
  }
  return text.trim().toLowerCase();
}

/**
 * @param {string} text
 * @returns {string} The name on one line, with single spaces.
 */
function parseDisplayName(text) {
  const displayName = text.trim().replace(/\s+/g, " ");
  if (displayName === "") throw new ValidationError({ displayName: "required" });
  return displayName;
}

/**
 * @param {string | null} text A number as a person types it.
 * @param {string} countryCode The country of a number without an international prefix.
 * @returns {string | null} The number in E.164, or null for blank text.
 */
function parsePhone(text, countryCode) {
  if (!text?.trim()) return null;
  const phoneNumber = parsePhoneNumberFromString(text, countryCode);
  // isValid() would refuse number ranges that are newer than the library's metadata.
  if (!phoneNumber?.isPossible()) throw new ValidationError({ phone: "invalid" });
  // E.164 has no extensions, and dropping one would send callers to the wrong line.
  if (phoneNumber.ext) throw new ValidationError({ phone: "has_extension" });
  return phoneNumber.number;
}

/**
 * @param {string} phone A number in E.164.
 * @param {string} countryCode The country whose numbers get the national format.
 * @returns {string}
 */
function formatPhone(phone, countryCode) {
  const phoneNumber = parsePhoneNumberFromString(phone);
  return phoneNumber.format(phoneNumber.country === countryCode ? "NATIONAL" : "INTERNATIONAL");
}

module.exports = { parseEmail, parseDisplayName, parsePhone, formatPhone };
