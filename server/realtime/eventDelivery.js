const { serializeMessage } = require("../serializers/messageSerializer");
const { serializeNotification } = require("../serializers/notificationSerializer");
const { findMessagesById } = require("../services/chat/messageQueries");
const { findNotification } = require("../services/notifications/notifications");
const { CLOSE_CODES } = require("./closeCodes");
const { closeRevokedSessions } = require("./revokedSessions");

const MAX_RECENT_MESSAGE_COUNT = 10_000;

/** A published payload holds ids only. Returns null if its row has been deleted since. */
async function loadPayload(context, { type, payload }, messagesById) {
  if (type === "message.new") {
    return messagesById.has(payload.id) ? serializeMessage(messagesById.get(payload.id)) : null;
  }
  if (type === "notification.new") {
    const notification = await findNotification(context, payload.id);
    return notification && serializeNotification(notification);
  }
  return payload;
}

async function deliverBatch(context, registry, events) {
  const messageIds = events
    .filter(({ type }) => type === "message.new")
    .map(({ payload }) => payload.id);
  const messagesById = await findMessagesById(context, messageIds);

  for (const event of events) {
    const sessions = registry.findSessions(event.userIds);
    if (event.type === "tokens.revoked") {
      await closeRevokedSessions(context, sessions);
    } else {
      const payload = await loadPayload(context, event, messagesById);
      if (payload) sessions.forEach((session) => session.sendEvent(event.type, payload));
    }
  }
}

/**
 * Creates the function that passes published events to this process's sessions, in order of
 * publication. Events that arrive while one batch is being delivered form the next batch.
 *
 * @param {import("../context").Context} context
 * @param {ReturnType<import("./sessionRegistry").createSessionRegistry>} registry
 * @returns {(event: {type: string, userIds: string[], payload: object}) => void}
 */
function createEventDelivery(context, registry) {
  const pendingEvents = [];
  const recentMessageIds = new Set();
  let isDelivering = false;

  // A resent message is published again, because its first process may have died before NOTIFY.
  function isRepeatedMessage({ type, payload }) {
    return type === "message.new" && recentMessageIds.has(payload.id);
  }

  function recordMessageId(messageId) {
    recentMessageIds.add(messageId);
    if (recentMessageIds.size > MAX_RECENT_MESSAGE_COUNT) {
      const [oldestId] = recentMessageIds;
      recentMessageIds.delete(oldestId);
    }
  }

  async function deliverPendingEvents() {
    isDelivering = true;
    while (pendingEvents.length > 0) {
      const events = pendingEvents.splice(0);
      try {
        await deliverBatch(context, registry, events);
      } catch (error) {
        context.logger.error({ error, eventCount: events.length }, "Delivering events failed");
        // The recipients refetch what they missed when they reconnect.
        const sessions = registry.findSessions(events.flatMap((event) => event.userIds));
        sessions.forEach((session) => session.close(CLOSE_CODES.tryAgainLater));
      }
    }
    isDelivering = false;
  }

  return function deliverEvent(event) {
    if (registry.findSessions(event.userIds).length === 0 || isRepeatedMessage(event)) return;
    if (event.type === "message.new") recordMessageId(event.payload.id);
    pendingEvents.push(event);
    if (!isDelivering) deliverPendingEvents();
  };
}

module.exports = { createEventDelivery };
