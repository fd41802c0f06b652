const { literal, Op } = require("sequelize");
const { addMilliseconds, MINUTE_MS, SECOND_MS } = require("../../domain/time");
const { mailConfirmationCode } = require("../auth/codeMail");

const FIRST_RETRY_DELAY_MS = 15 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 10 * MINUTE_MS;
// Lower permanent SMTP codes report a protocol or authentication failure, which affects all mail.
const MIN_REJECTION_CODE = 550;
// About two days. A mistyped domain is refused as a temporary failure, and never recovers.
const MAX_REFUSED_ATTEMPT_COUNT = 300;

// A recipient's mail goes out in order, so that a cancellation never precedes its invitation.
const IS_FIRST_FOR_RECIPIENT = literal(`NOT EXISTS (
  SELECT FROM queued_mails earlier
  WHERE earlier.user_id = "QueuedMail".user_id AND earlier.id < "QueuedMail".id)`);

/**
 * Stores a mail with the change that caused it. The delivery job sends it.
 * @param {import("../../context").Context} context
 * @param {{userId: string, actorId?: string, message: object}} mail `message` is a nodemailer
 *   message with `to`, or `{to, isConfirmationCode: true}`. Deleting the account `userId` or
 *   `actorId` deletes the mail.
 * @param {import("../../context").Transaction} [transaction]
 * @returns {Promise<void>}
 */
async function enqueueMail(context, { userId, actorId, message }, transaction) {
  await context.models.QueuedMail.create(
    { userId, actorId, message, nextAttemptAt: context.clock.now() },
    { transaction, returning: false },
  );
}

function isRecipientError(error) {
  return error.command === "RCPT TO";
}

/**
 * Tells whether the SMTP server permanently refused the recipient's address.
 * @param {Error} error
 * @returns {boolean}
 */
function isRecipientRejected(error) {
  return isRecipientError(error) && error.responseCode >= MIN_REJECTION_CODE;
}

// Retrying such a mail would block all of its recipient's later mail.
function isUndeliverable(mail, error) {
  if (isRecipientError(error) && mail.attemptCount >= MAX_REFUSED_ATTEMPT_COUNT) return true;
  const isContentRejected = error.command === "DATA" && error.responseCode >= MIN_REJECTION_CODE;
  return isContentRejected || isRecipientRejected(error);
}

function sendQueuedMessage(context, message) {
  if (message.isConfirmationCode) return mailConfirmationCode(context, message.to);
  return context.mailer.sendMail(message);
}

function scheduleRetry(context, mail, transaction) {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** mail.attemptCount, MAX_RETRY_DELAY_MS);
  const nextAttemptAt = addMilliseconds(context.clock.now(), delayMs);
  return mail.update({ attemptCount: mail.attemptCount + 1, nextAttemptAt }, { transaction });
}

// The row stays locked while it is sent, so no other process sends it too.
async function deliverNextMail(context, transaction) {
  const mail = await context.models.QueuedMail.findOne({
    where: { nextAttemptAt: { [Op.lte]: context.clock.now() }, [Op.and]: IS_FIRST_FOR_RECIPIENT },
    order: ["id"],
    lock: true,
    skipLocked: true,
    transaction,
  });
  if (!mail) return false;

  try {
    await sendQueuedMessage(context, mail.message);
  } catch (error) {
    context.logger.warn({ error, mailId: mail.id }, "Sending a queued mail failed");
    if (!isUndeliverable(mail, error)) {
      await scheduleRetry(context, mail, transaction);
      // One refused address says nothing about the next mail.
      return isRecipientError(error);
    }
  }
  await mail.destroy({ transaction });
  return true;
}

/**
 * Sends the mail that is due, until none is left or the SMTP server fails.
 * @param {import("../../context").Context} context
 * @param {AbortSignal} [signal] Stops the run after the mail in progress.
 * @returns {Promise<void>}
 */
async function deliverQueuedMail(context, signal) {
  let hasProgressed = true;
  while (hasProgressed && !signal?.aborted) {
    hasProgressed = await context.sequelize.transaction((transaction) =>
      deliverNextMail(context, transaction),
    );
  }
}

module.exports = { enqueueMail, isRecipientRejected, deliverQueuedMail };
