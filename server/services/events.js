const EVENT_CHANNEL = "floorlark_events";

/**
 * @typedef {object} PublishedEvent
 * @property {string} type
 * @property {string[]} userIds The accounts whose sockets receive the event.
 * @property {object} payload Ids only: NOTIFY takes at most 8,000 bytes.
 */

/**
 * Sends an event to every server process. Unlike `publishEvent`, it throws on failure.
 * @param {import("../context").Context} context
 * @param {PublishedEvent} event
 * @returns {Promise<void>}
 */
async function notifyListeners(context, event) {
  await context.queryPrepared("SELECT pg_notify($1, $2)", [EVENT_CHANNEL, JSON.stringify(event)]);
}

/**
 * Sends an event after the commit, because NOTIFY inside a write transaction serializes all
 * commits. A failure is only logged: the write has succeeded, and clients see it when they refetch.
 * @param {import("../context").Context} context
 * @param {PublishedEvent} event
 * @param {import("../context").Transaction} [transaction]
 * @returns {Promise<void>}
 */
async function publishEvent(context, event, transaction) {
  const sendEvent = () =>
    notifyListeners(context, event).catch((error) =>
      context.logger.warn({ error, eventType: event.type }, "Publishing an event failed"),
    );
  if (transaction) transaction.afterCommit(sendEvent);
  else await sendEvent();
}

module.exports = { EVENT_CHANNEL, notifyListeners, publishEvent };
