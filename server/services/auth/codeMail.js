const { renderMail } = require("../mail/mailRendering");
const { CODE_LIFETIME_MINUTES, generateCode, storeCode } = require("./oneTimeCodes");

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

/**
 * @param {import("../../context").Context} context
 * @param {{email: string, code: string}} credentials
 * @param {keyof typeof WORDING_BY_PURPOSE} purpose
 * @returns {Promise<void>}
 */
async function mailCode(context, { email, code }, purpose) {
  const { subject, instruction } = WORDING_BY_PURPOSE[purpose];
  const paragraphs = [
    `${instruction} It works once and expires in ${CODE_LIFETIME_MINUTES} minutes.`,
    "Never share it with anyone. If you didn't ask for it, you can ignore this email.",
  ];
  await context.mailer.sendMail({ to: email, ...renderMail({ subject, paragraphs, code }) });
}

/**
 * Delivers a queued confirmation. Its code is generated only now, so that it cannot expire during
 * an SMTP outage and the outbox never stores it.
 * @param {import("../../context").Context} context
 * @param {string} email
 * @returns {Promise<void>}
 */
async function mailConfirmationCode(context, email) {
  const credentials = { email, code: generateCode() };
  await storeCode(context, credentials);
  await mailCode(context, credentials, "confirmation");
}

module.exports = { mailCode, mailConfirmationCode };
