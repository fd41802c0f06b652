const nodemailer = require("nodemailer");

// Shorter than the app's 15 s request timeout, so a code request fails with its real cause.
const SMTP_TIMEOUT_MS = 10_000;

/**
 * @param {{smtpUrl: string, mailFrom: string}} config
 * @returns {{sendMail: (message: object) => Promise<unknown>}} Takes a nodemailer message.
 */
function createSmtpMailer({ smtpUrl, mailFrom }) {
  // nodemailer ignores other options beside a URL, and reads them from its query string instead.
  const url = new URL(smtpUrl);
  for (const name of ["connectionTimeout", "greetingTimeout", "socketTimeout"]) {
    url.searchParams.set(name, SMTP_TIMEOUT_MS);
  }
  const transport = nodemailer.createTransport(url.href, { from: mailFrom });
  return { sendMail: (message) => transport.sendMail(message) };
}

module.exports = { createSmtpMailer };
