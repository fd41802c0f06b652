const { parseEmail } = require("../../domain/accountFields");
const { UnavailableError, ValidationError } = require("../../domain/errors");
const { addMilliseconds, DAY_MS, HOUR_MS, SECOND_MS } = require("../../domain/time");
const { renderMail } = require("../mail/mailRendering");
const { enqueueMail, isRecipientRejected } = require("../mail/outbox");
const { consumeRateLimit } = require("../rateLimits");
const { CODE_LIFETIME_MINUTES, generateCode, storeCode } = require("./oneTimeCodes");

const CODE_RATE_LIMITS = [
  { name: "codes_per_email_hourly", limit: 10, windowMs: HOUR_MS },
  { name: "codes_per_email_daily", limit: 30, windowMs: DAY_MS },
];
const POSTPONEMENT_MS = 15 * SECOND_MS;

const WORDING_BY_PURPOSE = {
  signIn: {
    subject: "Your Floorlark code",
    instruction: "Enter this code in the Floorlark app to continue.",
  },
  confirmation: {
    subject: "Confirm your email for Floorlark",
    instruction: "Welcome to Floorlark. Enter this code in the app to confirm your email.",
  },
  deletion: {
    subject: "Your code to delete your Floorlark account",
    instruction: "Enter this code on the deletion page to permanently delete your account.",
  },
};

function renderCodeMail({ email, code }, purpose) {
  const { subject, instruction } = WORDING_BY_PURPOSE[purpose];
  const paragraphs = [
    `${instruction} It works once and expires in ${CODE_LIFETIME_MINUTES} minutes.`,
    "Never share it with anyone. If you didn't ask for it, you can ignore this email.",
  ];
  return { to: email, ...renderMail({ subject, paragraphs, code }) };
}

async function consumeCodeRateLimits(context, email, transaction) {
  for (const rule of CODE_RATE_LIMITS) {
    await consumeRateLimit(context, rule, email, { transaction });
  }
}

async function sendMailImmediately(context, message) {
  try {
    await context.mailer.sendMail(message);
  } catch (error) {
    if (isRecipientRejected(error)) throw new ValidationError({ email: "undeliverable" });
    throw new UnavailableError("mail_unavailable", "The SMTP server did not take the mail", error);
  }
}

// A confirmation mail that is still in the outbox must not arrive after the code that cancels it.
// It is postponed instead of deleted first, so that it still goes out when `sendNewCode` fails.
async function supersedeQueuedCode(context, email, sendNewCode) {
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
 * @param {import("../../context").Context} context
 * @param {{email: string, purpose: "signIn" | "deletion"}} input `purpose` selects the wording.
 * @returns {Promise<void>}
 */
async function sendCode(context, input) {
  const credentials = { email: parseEmail(input.email), code: generateCode() };
  await consumeCodeRateLimits(context, credentials.email);
  await supersedeQueuedCode(context, credentials.email, async () => {
    await sendMailImmediately(context, renderCodeMail(credentials, input.purpose));
    await storeCode(context, credentials);
  });
}

/**
 * Queues a confirmation code, so that an SMTP outage does not fail the change that needs it.
 * @param {import("../../context").Context} context
 * @param {{id: string, email: string}} profile
 * @param {import("../../context").Transaction} transaction
 * @returns {Promise<void>}
 */
async function enqueueConfirmationCode(context, profile, transaction) {
  const credentials = { email: profile.email, code: generateCode() };
  const message = renderCodeMail(credentials, "confirmation");
  await consumeCodeRateLimits(context, profile.email, transaction);
  await storeCode(context, credentials, transaction);
  await enqueueMail(context, { userId: profile.id, message }, transaction);
}

module.exports = { sendCode, enqueueConfirmationCode };
