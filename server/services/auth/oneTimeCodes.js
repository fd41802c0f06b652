const { createHash, randomInt } = require("node:crypto");
const { schemas } = require("../../config/contract");
const { ValidationError } = require("../../domain/errors");
const { addMilliseconds, MINUTE_MS } = require("../../domain/time");
const { lockProfileByEmail } = require("../profileLocks");

const CODE_LENGTH = schemas.OneTimeCode.maxLength;
const CODE_LIFETIME_MINUTES = schemas.OneTimeCode["x-lifetime-minutes"];
const MAX_ATTEMPT_COUNT = 5;

// One statement checks and counts the attempt, so concurrent guesses cannot exceed the maximum.
const COUNT_ATTEMPT_SQL = `
  UPDATE one_time_codes SET attempt_count = attempt_count + 1
  WHERE email = $1 AND expires_at > $2 AND attempt_count < ${MAX_ATTEMPT_COUNT}
  RETURNING email`;

function hashCode(email, code) {
  return createHash("sha256").update(`${email}:${code}`).digest("hex");
}

/** @returns {string} Random decimal digits. */
function generateCode() {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, "0");
}

/**
 * Makes `code` the only valid code of `email`.
 * @param {import("../../context").Context} context
 * @param {{email: string, code: string}} credentials
 * @returns {Promise<void>}
 */
async function storeCode(context, { email, code }) {
  await context.models.OneTimeCode.upsert({
    email,
    codeHash: hashCode(email, code),
    attemptCount: 0,
    expiresAt: addMilliseconds(context.clock.now(), CODE_LIFETIME_MINUTES * MINUTE_MS),
  });
}

/**
 * Deletes a correct code and runs `operation` in the same transaction, or throws a ValidationError.
 * The attempt is counted before that transaction, so a rollback does not undo the count.
 * @template Result
 * @param {import("../../context").Context} context
 * @param {{email: string, code: string}} credentials
 * @param {(profile: object | null, transaction: import("../../context").Transaction) =>
 *   Promise<Result>} [operation] Receives the locked Profile row of `email`, if there is one.
 * @returns {Promise<Result>}
 */
async function redeemCode(context, { email, code }, operation) {
  const validRows = await context.queryPrepared(COUNT_ATTEMPT_SQL, [email, context.clock.now()]);
  if (validRows.length === 0) throw new ValidationError({ code: "code_expired" });

  return context.sequelize.transaction(async (transaction) => {
    const profile = await lockProfileByEmail(context, email, transaction);
    const deletedCount = await context.models.OneTimeCode.destroy({
      where: { email, codeHash: hashCode(email, code) },
      transaction,
    });
    if (deletedCount === 0) throw new ValidationError({ code: "code_incorrect" });
    return operation?.(profile, transaction);
  });
}

module.exports = { CODE_LIFETIME_MINUTES, generateCode, storeCode, redeemCode };
