const { describeViewingEvent } = require("../../domain/viewingNotificationText");
const { publishEvent } = require("../events");
const { enqueueNotificationMail } = require("../notifications/notificationMail");
const { createNotification } = require("../notifications/notifications");
const { buildInvitation } = require("./viewingCalendar");

/**
 * Sends `request.updated` to both parties' sockets.
 * @param {import("../../context").Context} context
 * @param {object} viewing
 * @param {import("../../context").Transaction} transaction
 * @returns {Promise<void>}
 */
function publishViewingUpdate(context, { id, status, seekerId, providerId }, transaction) {
  return publishEvent(
    context,
    { type: "request.updated", userIds: [seekerId, providerId], payload: { id, status } },
    transaction,
  );
}

// An unconfirmed address receives no mail, and may be one that the ics library rejects.
function needsInvitation({ viewing, eventName, role }) {
  const changesCalendar = ["accepted", "cancelled"].includes(eventName) && viewing.chosenSlot;
  return Boolean(changesCalendar && viewing[role].emailConfirmedAt);
}

async function notifyParty(context, { viewing, eventName, role, actorId }, transaction) {
  const text = describeViewingEvent({ viewing, eventName, role });
  if (!text || viewing[role].deletedAt) return;

  const content = {
    userId: viewing[role].id,
    category: "viewings",
    target: { type: "viewingRequest", id: viewing.id },
    ...text,
  };
  const hasInvitation = needsInvitation({ viewing, eventName, role });
  if (hasInvitation) {
    content.mail = { ...text.mail, icalEvent: buildInvitation(context, { viewing, role }) };
  }

  if (content.userId !== actorId) {
    await createNotification(context, content, transaction);
  } else if (hasInvitation) {
    // The actor knows of the event, but the actor's calendar does not.
    await enqueueNotificationMail(context, content, transaction);
  }
}

/**
 * Publishes the update, and notifies each party whom the event concerns.
 * @param {import("../../context").Context} context
 * @param {{viewing: object, eventName: string, actorId?: string}} event `viewing` includes its
 *   associations, and `actorId` is the account that caused the event.
 * @param {import("../../context").Transaction} transaction
 * @returns {Promise<void>}
 */
async function emitViewingEvent(context, event, transaction) {
  await publishViewingUpdate(context, event.viewing, transaction);
  for (const role of ["seeker", "provider"]) {
    await notifyParty(context, { ...event, role }, transaction);
  }
}

module.exports = { emitViewingEvent, publishViewingUpdate };
