const { once } = require("node:events");
const http = require("node:http");
const { attachSocketServer } = require("./realtime/socketServer");

const DRAIN_TIMEOUT_MS = 20_000;
const IDLE_POLL_INTERVAL_MS = 50;
// Longer than the 60 s after which common reverse proxies drop an idle upstream connection.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

async function drainRequests(httpServer) {
  const closed = once(httpServer.close(), "close");
  const idlePoll = setInterval(() => httpServer.closeIdleConnections(), IDLE_POLL_INTERVAL_MS);
  const drainTimeout = setTimeout(() => httpServer.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await closed;
  clearInterval(idlePoll);
  clearTimeout(drainTimeout);
}

/**
 * Serves `app` and the WebSocket endpoint on the configured host and port.
 * @param {import("./context").Context} context
 * @param {import("node:http").RequestListener} app
 * @returns {Promise<{port: number, close: () => Promise<void>}>} `close` stops accepting
 *   connections and resolves when the requests and sockets in progress have ended.
 */
async function startServer(context, app) {
  const httpServer = http.createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
  const socketServer = await attachSocketServer(context, httpServer);
  await once(httpServer.listen(context.config.port, context.config.host), "listening");

  return {
    port: httpServer.address().port,
    async close() {
      await Promise.all([drainRequests(httpServer), socketServer.close()]);
    },
  };
}

module.exports = { startServer };
