const { parseEmail } = require("../../domain/accountFields");
const { UnavailableError, ValidationError } = require("../../domain/errors");
const { addMilliseconds, DAY_MS, HOUR_MS, SECOND_MS } = require("../../domain/time");
const { enqueueMail, isRecipientRejected } = require("../mail/outbox");
const { consumeRateLimit } = require("../rateLimits");
const { mailCode } = require("./codeMail");
const { generateCode, storeCode } = require("./oneTimeCodes");

/**
 * @typedef {import("../../context").Context} Context
 * @typedef {import("../../context").Transaction} Transaction
 */

const CODE_RATE_LIMITS = [
  { name: "codes_per_email_hourly", limit: 10, windowMs: HOUR_MS },
  { name: "codes_per_email_daily", limit: 30, windowMs: DAY_MS },
];
const POSTPONEMENT_MS = 15 * SECOND_MS;

async function consumeCodeRateLimits(context, email, options) {
  for (const rule of CODE_RATE_LIMITS) await consumeRateLimit(context, rule, email, options);
}

async function mailRequestedCode(context, credentials, purpose) {
  try {
    await mailCode(context, credentials, purpose);
  } catch (error) {
    if (isRecipientRejected(error)) throw new ValidationError({ email: "undeliverable" });
    // The negative cost undoes the count, so retries during an outage do not exhaust the limits.
    await consumeCodeRateLimits(context, credentials.email, { cost: -1 });
    throw new UnavailableError(
      "mail_unavailable",
      "The SMTP server did not accept the mail",
      error,
    );
  }
}

// A confirmation that is still in the outbox would cancel the new code when it is delivered. It is
// postponed instead of deleted first, so that it is still delivered when `sendNewCode` fails.
async function supersedeQueuedConfirmation(context, email, sendNewCode) {
  const { Profile, QueuedMail } = context.models;
  const profile = await Profile.findOne({ where: { email, emailConfirmedAt: null } });
  if (!profile) return sendNewCode();

  const where = { userId: profile.id };
  const nextAttemptAt = addMilliseconds(context.clock.now(), POSTPONEMENT_MS);
  await QueuedMail.update({ nextAttemptAt }, { where });
  await sendNewCode();
  await QueuedMail.destroy({ where });
}

/**
 * Mails a new code without the outbox, because the caller is waiting and must learn of a failure.
 * After a failure the earlier code stays valid.
 * @param {Context} context
 * @param {{email: string, purpose: "signIn" | "deletion"}} input `purpose` selects the wording.
 * @returns {Promise<void>}
 */
async function sendCode(context, input) {
  const credentials = { email: parseEmail(input.email), code: generateCode() };
  await consumeCodeRateLimits(context, credentials.email);
  await supersedeQueuedConfirmation(context, credentials.email, async () => {
    await mailRequestedCode(context, credentials, input.purpose);
    await storeCode(context, credentials);
  });
}

/**
 * Queues a confirmation code, so that an SMTP outage does not fail the change that needs it.
 * @param {Context} context
 * @param {{id: string, email: string}} profile
 * @param {Transaction} transaction
 * @returns {Promise<void>}
 */
async function enqueueConfirmationCode(context, profile, transaction) {
  const message = { to: profile.email, isConfirmationCode: true };
  await consumeCodeRateLimits(context, profile.email, { transaction });
  await enqueueMail(context, { userId: profile.id, message }, transaction);
}

/**
 * Deletes the queued mail and the code of an address that is about to be replaced or erased.
 * @param {Context} context
 * @param {{id: string, email: string}} profile
 * @param {Transaction} transaction
 * @returns {Promise<void>}
 */
async function deleteMailAndCode({ models }, profile, transaction) {
  // A delivery locks the mail and then stores the code, so the opposite order would deadlock.
  await models.QueuedMail.destroy({ where: { userId: profile.id }, transaction });
  await models.OneTimeCode.destroy({ where: { email: profile.email }, transaction });
}

module.exports = { sendCode, enqueueConfirmationCode, deleteMailAndCode };
