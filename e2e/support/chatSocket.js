const { randomUUID } = require("node:crypto");
const { once } = require("node:events");
const { WebSocket } = require("ws");

/** Connects `user` to the backend's /ws, to act as the other party of a chat. */
async function connectChatSocket(backend, user) {
  const socket = new WebSocket(`${backend.url.replace("http", "ws")}/ws`, ["bearer", user.token]);
  const events = [];
  socket.on("message", (frame) => events.push(JSON.parse(frame)));
  await once(socket, "open");

  /** Resolves with the first payload of `expectedType` that matches. */
  async function waitForEvent(expectedType, isExpectedPayload = () => true) {
    const isMatch = ({ type, payload }) => type === expectedType && isExpectedPayload(payload);
    while (!events.some(isMatch)) await once(socket, "message");
    return events.find(isMatch).payload;
  }

  /** Resolves with the payload of `message.ack`. */
  function sendMessage(target, body) {
    const clientId = randomUUID();
    socket.send(JSON.stringify({ type: "message.send", payload: { ...target, clientId, body } }));
    return waitForEvent("message.ack", (ack) => ack.clientId === clientId);
  }

  return { sendMessage, waitForEvent };
}

module.exports = { connectChatSocket };
