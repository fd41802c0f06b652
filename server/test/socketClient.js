const { randomUUID } = require("node:crypto");
const { once } = require("node:events");
const { WebSocket } = require("ws");
const { waitUntil } = require("./waitUntil");

/**
 * Opens /ws as `member` and records the events that arrive. Rejects if the server refuses the
 * upgrade. The socket closes when its server does.
 * @param {{url: string}} server
 * @param {{token: string}} member
 * @param {import("ws").ClientOptions} [options]
 */
async function connectSocket({ url }, { token }, options) {
  const socket = new WebSocket(`${url.replace("http", "ws")}/ws`, ["bearer", token], options);
  const events = [];
  let closeCode = null;
  socket.on("message", (frame) => events.push(JSON.parse(frame)));
  socket.on("close", (code) => {
    closeCode = code;
  });
  await once(socket, "open");

  const sendEvent = (type, payload) => socket.send(JSON.stringify({ type, payload }));
  const getPayloads = (type) =>
    events.filter((event) => event.type === type).map((event) => event.payload);

  /** Sends a chat message, and resolves with its `message.ack` or `message.error` event. */
  function sendMessage({ clientId = randomUUID(), body = "Is it still free?", ...target }) {
    const startIndex = events.length;
    const isResponse = ({ type, payload }) =>
      type !== "message.new" && payload.clientId === clientId;
    sendEvent("message.send", { ...target, clientId, body });
    return waitUntil(() => events.slice(startIndex).find(isResponse));
  }

  return {
    events,
    getPayloads,
    sendEvent,
    sendMessage,
    sendFrame: (frame) => socket.send(frame),
    /** Resolves with the first payload of `type` that matches, even one that has arrived already. */
    waitForEvent: (type, isMatch = () => true) => waitUntil(() => getPayloads(type).find(isMatch)),
    /** Resolves with the close code. */
    waitForClose: () => waitUntil(() => closeCode),
    close: () => socket.close(),
  };
}

module.exports = { connectSocket };
