const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;
const MAX_JITTER_RATIO = 0.25;
const PING_INTERVAL_MS = 25_000;
const RESPONSE_TIMEOUT_MS = 10_000;

/** Published to subscribers like server events, when the connection's state changes. */
export const SOCKET_OPENED = "socket.opened";
export const SOCKET_CLOSED = "socket.closed";

export const TOKEN_REVOKED_CLOSE_CODE = 4401;

/** Jitter keeps the clients of a restarted server from reconnecting at the same instant. */
function calculateReconnectDelay(failureCount) {
  const jitterFactor = 1 + Math.random() * MAX_JITTER_RATIO;
  const delayMs = MIN_RECONNECT_DELAY_MS * 2 ** failureCount * jitterFactor;
  return Math.min(delayMs, MAX_RECONNECT_DELAY_MS);
}

function closeSocket(socket) {
  // Android ignores close() during the handshake, and opens the socket later.
  socket.onopen = () => socket.close();
  socket.onmessage = null;
  socket.onclose = null;
  socket.close();
}

/**
 * Creates a connection to the server's /ws endpoint, which reconnects until `disconnect` is
 * called. Its owner watches connectivity and app state.
 *
 * @param {object} options
 * @param {string} options.apiUrl
 * @param {string} options.token
 * @param {(url: string, protocols: string[]) => WebSocket} options.createWebSocket
 */
export function createSocketConnection({ apiUrl, token, createWebSocket }) {
  const subscriptions = new Set();
  let socket = null;
  let isOpen = false;
  let failureCount = 0;
  // The pending reconnect, ping or response timeout. At most one of them applies at a time.
  let timer = null;

  function restartTimer(callback, delayMs) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function publishEvent(type, payload) {
    for (const subscription of [...subscriptions]) {
      if (subscription.type === type) {
        subscription.handler(payload);
      }
    }
  }

  /** Drops the event while the connection is not open. */
  function sendEvent(type, payload) {
    if (isOpen) {
      socket.send(JSON.stringify({ type, payload }));
    }
  }

  // React Native exposes no WebSocket ping frames, so the heartbeat is an ordinary event.
  function sendPing() {
    restartTimer(scheduleReconnect, RESPONSE_TIMEOUT_MS);
    sendEvent("ping", {});
  }

  function handleOpen() {
    isOpen = true;
    failureCount = 0;
    restartTimer(sendPing, PING_INTERVAL_MS);
    publishEvent(SOCKET_OPENED, {});
  }

  function handleFrame({ data }) {
    restartTimer(sendPing, PING_INTERVAL_MS);
    const { type, payload } = JSON.parse(data);
    publishEvent(type, payload);
  }

  function releaseSocket(closeCode) {
    clearTimeout(timer);
    if (socket !== null) {
      closeSocket(socket);
      socket = null;
    }
    if (isOpen) {
      isOpen = false;
      publishEvent(SOCKET_CLOSED, { closeCode });
    }
  }

  function scheduleReconnect(closeCode) {
    releaseSocket(closeCode);
    restartTimer(connect, calculateReconnectDelay(failureCount));
    failureCount += 1;
  }

  /** Opens a new socket at once, in place of the current one or of a pending reconnect. */
  function connect() {
    releaseSocket();
    socket = createWebSocket(`${apiUrl.replace(/^http/, "ws")}/ws`, ["bearer", token]);
    socket.onopen = handleOpen;
    socket.onmessage = handleFrame;
    socket.onclose = ({ code }) => scheduleReconnect(code);
    // A close event follows every error event.
    socket.onerror = () => {};
    restartTimer(scheduleReconnect, RESPONSE_TIMEOUT_MS);
  }

  function subscribe(type, handler) {
    const subscription = { type, handler };
    subscriptions.add(subscription);
    return () => subscriptions.delete(subscription);
  }

  return {
    connect,
    disconnect: () => releaseSocket(),
    reconnect: () => scheduleReconnect(),
    isOpen: () => isOpen,
    sendEvent,
    subscribe,
  };
}
