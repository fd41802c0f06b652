const EVENT_CHANNEL = "floorlark_events";

async function notifyListeners(context, event) {
  try {
    await context.queryPrepared("SELECT pg_notify($1, $2)", [EVENT_CHANNEL, JSON.stringify(event)]);
  } catch (error) {
    // The write has committed, and clients refetch after the connection gap that this implies.
    context.logger.warn({ error, eventType: event.type }, "Publishing an event failed");
  }
}

/**
 * Tells every server process about a change, for delivery to the sockets of `userIds`. It notifies
 * after the commit, because NOTIFY inside a write transaction serializes all commits.
 * @param {import("../context").Context} context
 * @param {{type: string, userIds: string[], payload: object}} event The payload holds ids only:
 *   NOTIFY takes at most 8,000 bytes.
 * @param {import("../context").Transaction} [transaction]
 * @returns {Promise<void>}
 */
async function publishEvent(context, event, transaction) {
  if (transaction) transaction.afterCommit(() => notifyListeners(context, event));
  else await notifyListeners(context, event);
}

module.exports = { EVENT_CHANNEL, publishEvent };
