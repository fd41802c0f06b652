const createSubscriber = require("pg-listen");
const { EVENT_CHANNEL } = require("../services/events");

const DATABASE_TIMEOUT_MS = 10_000;

/**
 * Listens for the events that any server process publishes. PostgreSQL keeps none for a listener
 * that is disconnected, so `onGap` is called for as long as events may be lost.
 *
 * @param {import("../context").Context} context
 * @param {{onEvent: (event: object) => void, onGap: () => void}} handlers
 * @returns {Promise<{isConnected: () => boolean, close: () => Promise<void>}>}
 */
async function startEventListener({ config, logger }, { onEvent, onGap }) {
  const subscriber = createSubscriber(
    {
      connectionString: config.databaseUrl,
      application_name: "floorlark-listener",
      connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
      // Without it, pg-listen's periodic check waits on a connection that has silently dropped.
      query_timeout: DATABASE_TIMEOUT_MS,
    },
    { retryTimeout: Infinity },
  );
  let isConnected = false;

  subscriber.notifications.on(EVENT_CHANNEL, onEvent);
  subscriber.events.on("connected", () => {
    isConnected = true;
  });
  subscriber.events.on("reconnect", () => {
    if (isConnected) logger.warn("The event listener lost its database connection");
    isConnected = false;
    onGap();
  });
  subscriber.events.on("error", (error) => logger.error({ error }, "The event listener failed"));

  await subscriber.connect();
  await subscriber.listenTo(EVENT_CHANNEL);
  return { isConnected: () => isConnected, close: () => subscriber.close() };
}

module.exports = { startEventListener };
