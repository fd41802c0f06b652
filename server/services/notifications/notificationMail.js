const { renderMail } = require("../mail/mailRendering");
const { enqueueMail } = require("../mail/outbox");

/**
 * @typedef {object} NotificationContent
 * @property {string} userId The recipient.
 * @property {string} [actorId] Another account whose name or words the text contains. Deleting that
 *   account deletes the notification and its queued mail.
 * @property {"viewings" | "messages" | "listings" | "savedSearches"} category
 * @property {string} title
 * @property {string} body
 * @property {{type: string, id?: string}} target A NotificationTargetType, and the id it needs.
 * @property {{paragraphs?: string[], icalEvent?: object} | false} [mail] Paragraphs that follow the
 *   body and a nodemailer icalEvent, or false to send no mail.
 */

function acceptsMail(profile, category) {
  // A suspension cancels viewings, and their calendar invitations must still be withdrawn.
  if (profile.suspendedAt && category !== "viewings") return false;
  return (
    Boolean(profile.email && profile.emailConfirmedAt) && profile.notificationSettings[category]
  );
}

function buildPageUrl(context, pagePath, parameters) {
  const definedParameters = Object.entries(parameters).filter(([, value]) => value);
  return `${context.config.publicUrl}${pagePath}?${new URLSearchParams(definedParameters)}`;
}

/**
 * Queues a notification mail if the recipient's address is confirmed and the category is on.
 * @param {import("../../context").Context} context
 * @param {NotificationContent} content
 * @param {import("../../context").Transaction} [transaction]
 * @returns {Promise<void>}
 */
async function enqueueNotificationMail(context, content, transaction) {
  const { userId, actorId, category, title, body, target, mail = {} } = content;
  const profile = await context.models.Profile.findByPk(userId, { transaction });
  if (!acceptsMail(profile, category)) return;

  const token = profile.unsubscribeToken;
  const unsubscribeUrl = buildPageUrl(context, "/unsubscribe", { token, category });
  const message = {
    to: profile.email,
    ...renderMail({
      subject: title,
      paragraphs: [body, ...(mail.paragraphs ?? [])],
      action: { label: "Open in Floorlark", url: buildPageUrl(context, "/open", target) },
      unsubscribeUrl,
    }),
    icalEvent: mail.icalEvent,
    headers: {
      "List-Unsubscribe": `<${unsubscribeUrl}>`,
      "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
    },
  };
  await enqueueMail(context, { userId, actorId, message }, transaction);
}

module.exports = { enqueueNotificationMail };
