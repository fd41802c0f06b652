const bcrypt = require("bcrypt");
const pLimit = require("p-limit");
const { schemas } = require("../../config/contract");
const { ValidationError } = require("../../domain/errors");

// bcrypt shares libuv's four threads with file reads, so a burst of sign-ins could delay photos.
const limitConcurrency = pLimit(2);

// bcrypt ignores every byte after the 72nd.
function exceedsByteLimit(password) {
  return Buffer.byteLength(password) > schemas.NewPassword.maxLength;
}

/**
 * @param {import("../../context").Context} context
 * @param {string} password
 * @param {string} [fieldName] The field that a ValidationError names.
 * @returns {Promise<string>}
 */
async function hashPassword(context, password, fieldName = "password") {
  if (exceedsByteLimit(password)) throw new ValidationError({ [fieldName]: "too_long" });
  return limitConcurrency(() => bcrypt.hash(password, context.config.passwordHashRounds));
}

/**
 * Takes as long for a missing hash as for a wrong password, so that timing does not tell them apart.
 * @param {import("../../context").Context} context
 * @param {string} password
 * @param {string | null | undefined} passwordHash
 * @returns {Promise<boolean>}
 */
async function isPasswordCorrect(context, password, passwordHash) {
  if (exceedsByteLimit(password)) return false;
  if (passwordHash) return limitConcurrency(() => bcrypt.compare(password, passwordHash));
  await hashPassword(context, password);
  return false;
}

module.exports = { hashPassword, isPasswordCorrect };
