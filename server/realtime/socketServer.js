const { once } = require("node:events");
const { STATUS_CODES } = require("node:http");
const { WebSocketServer } = require("ws");
const {
  ApplicationError,
  AuthenticationError,
  NotFoundError,
  UnavailableError,
} = require("../domain/errors");
const { authenticateToken } = require("../services/auth/tokens");
const { normalizeError } = require("../services/errorNormalization");
const { handleFrame } = require("./clientEvents");
const { CLOSE_CODES } = require("./closeCodes");
const { createEventDelivery } = require("./eventDelivery");
const { startEventListener } = require("./eventListener");
const { closeRevokedSessions } = require("./revokedSessions");
const { createSessionRegistry } = require("./sessionRegistry");
const { SocketSession } = require("./SocketSession");

const HEARTBEAT_INTERVAL_MS = 30_000;
const MAX_SESSIONS_PER_ACCOUNT = 32;
const WEBSOCKET_OPTIONS = {
  noServer: true,
  // Holds the longest body, 2,000 emoji, even with each written as two JSON escape sequences.
  maxPayload: 32 * 1024,
  closeTimeout: 5000,
  handleProtocols: () => "bearer",
};

/** The token is the second subprotocol, so that it appears in no URL or access log. */
async function authenticateUpgrade(context, request) {
  const [requestPath] = request.url.split("?");
  if (requestPath !== "/ws") throw new NotFoundError("WebSocket endpoint", requestPath);
  const [scheme, token] = (request.headers["sec-websocket-protocol"] ?? "").split(",");
  if (scheme.trim() !== "bearer" || !token) throw new AuthenticationError();
  return authenticateToken(context, token.trim());
}

function assertBelowSessionLimit(registry, viewer) {
  if (registry.findSessions([viewer.id]).length >= MAX_SESSIONS_PER_ACCOUNT) {
    const message = `Account ${viewer.id} has ${MAX_SESSIONS_PER_ACCOUNT} open sockets`;
    throw new ApplicationError(429, "rate_limited", message);
  }
}

function refuseUpgrade(tcpSocket, status) {
  tcpSocket.once("finish", () => tcpSocket.destroy());
  tcpSocket.end(`HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\n\r\n`);
}

async function checkSessions(context, sessions) {
  sessions.forEach((session) => session.checkHeartbeat());
  try {
    // Covers a revocation whose event was lost, or arrived during the session's handshake.
    await closeRevokedSessions(context, sessions);
  } catch (error) {
    context.logger.warn({ error }, "Checking the tokens of open sockets failed");
  }
}

/**
 * Serves the WebSocket endpoint /ws. A socket stays open only while it receives every event of its
 * account, so a client needs to refetch only after it connects.
 *
 * @param {import("../context").Context} context
 * @param {import("node:http").Server} httpServer
 * @param {{heartbeatIntervalMs?: number}} [options]
 * @returns {Promise<{close: () => Promise<void>}>} `close` answers the frames in progress and then
 *   closes every socket.
 */
async function attachSocketServer(context, httpServer, options = {}) {
  const { heartbeatIntervalMs = HEARTBEAT_INTERVAL_MS } = options;
  const webSocketServer = new WebSocketServer(WEBSOCKET_OPTIONS);
  const registry = createSessionRegistry();
  const closeSessions = (closeCode) =>
    registry.listSessions().forEach((session) => session.close(closeCode));
  const listener = await startEventListener(context, {
    onEvent: createEventDelivery(context, registry),
    onGap: () => closeSessions(CLOSE_CODES.tryAgainLater),
  });
  const heartbeatTimer = setInterval(
    () => checkSessions(context, registry.listSessions()),
    heartbeatIntervalMs,
  );
  const handleSessionFrame = (session, frame) => handleFrame(context, session, frame);
  const logSocketError = (error) => context.logger.debug({ error }, "A socket failed");

  function startSession(socket, viewer) {
    const session = new SocketSession(socket, viewer, handleSessionFrame);
    registry.addSession(session);
    socket.on("close", () => registry.removeSession(session));
    socket.on("error", logSocketError);
  }

  httpServer.on("upgrade", async (request, tcpSocket, head) => {
    tcpSocket.on("error", logSocketError);
    try {
      const viewer = await authenticateUpgrade(context, request);
      assertBelowSessionLimit(registry, viewer);
      if (!listener.isConnected()) {
        throw new UnavailableError("database_unavailable", "The event listener is disconnected");
      }
      webSocketServer.handleUpgrade(request, tcpSocket, head, (socket) =>
        startSession(socket, viewer),
      );
    } catch (error) {
      refuseUpgrade(tcpSocket, normalizeError(context, error).status);
    }
  });

  async function close() {
    clearInterval(heartbeatTimer);
    const socketsClosed = once(webSocketServer, "close");
    webSocketServer.close();
    await Promise.all(registry.listSessions().map((session) => session.drainFrames()));
    closeSessions(CLOSE_CODES.goingAway);
    await Promise.all([socketsClosed, listener.close()]);
  }

  return { close };
}

module.exports = { MAX_SESSIONS_PER_ACCOUNT, attachSocketServer };
