const EVENT_CHANNEL = "floorlark_events";

const NOTIFY_SQL = "SELECT pg_notify($1, payload) FROM unnest($2::text[]) AS payload";

const latestBatchByContext = new WeakMap();

/**
 * @typedef {object} PublishedEvent
 * @property {string} type
 * @property {string[]} userIds The accounts whose sockets receive the event.
 * @property {object} payload Ids only: NOTIFY takes at most 8,000 bytes.
 */

/** A batch accepts payloads until the previous batch has been sent, or has failed. */
function openBatch(context) {
  const previousBatch = latestBatchByContext.get(context);
  const batch = { payloads: [], isOpen: true };
  batch.completion = Promise.allSettled([previousBatch?.completion]).then(() => {
    batch.isOpen = false;
    return context.queryPrepared(NOTIFY_SQL, [EVENT_CHANNEL, batch.payloads]);
  });
  latestBatchByContext.set(context, batch);
  return batch;
}

/**
 * Sends an event to every server process. Unlike `publishEvent`, it throws on failure. Each NOTIFY
 * statement takes a global lock and wakes every listener, so concurrent events share one.
 * @param {import("../context").Context} context
 * @param {PublishedEvent} event
 * @returns {Promise<void>}
 */
async function notifyListeners(context, event) {
  const latestBatch = latestBatchByContext.get(context);
  const batch = latestBatch?.isOpen ? latestBatch : openBatch(context);
  batch.payloads.push(JSON.stringify(event));
  await batch.completion;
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
