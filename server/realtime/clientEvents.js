const { ApplicationError, UnavailableError } = require("../domain/errors");
const { serializeMessageAck } = require("../serializers/messageSerializer");
const { markMessagesRead } = require("../services/chat/messageReading");
const { sendMessage } = require("../services/chat/messageSending");
const { normalizeError } = require("../services/errorNormalization");
const { CLOSE_CODES } = require("./closeCodes");
const { validatePayload } = require("./payloadValidation");

async function handleMessageSend(context, session, payload) {
  validatePayload("MessageSendPayload", payload);
  const message = await sendMessage(context, session.viewer, payload);
  session.sendEvent("message.ack", serializeMessageAck(message, payload.clientId));
}

async function handleRead(context, session, payload) {
  validatePayload("ReadPayload", payload);
  await markMessagesRead(context, session.viewer, payload);
}

function handlePing(context, session) {
  session.sendEvent("pong", {});
}

const HANDLERS_BY_TYPE = new Map([
  ["message.send", handleMessageSend],
  ["read", handleRead],
  ["ping", handlePing],
]);

function parseFrame(frame) {
  try {
    return JSON.parse(frame);
  } catch {
    return null;
  }
}

function getHandler(event) {
  if (typeof event?.type !== "string") {
    throw new ApplicationError(400, "malformed_frame", "A frame must be JSON {type, payload}");
  }
  if (!HANDLERS_BY_TYPE.has(event.type)) {
    const knownTypes = [...HANDLERS_BY_TYPE.keys()].join(", ");
    throw new ApplicationError(400, "unknown_event", `type must be one of ${knownTypes}`);
  }
  return HANDLERS_BY_TYPE.get(event.type);
}

function reportError(session, error, clientId) {
  // The close discards the later frames too, so the client resends them in their original order.
  if (error instanceof UnavailableError) {
    session.close(CLOSE_CODES.tryAgainLater);
    return;
  }
  session.sendEvent("message.error", {
    clientId: typeof clientId === "string" ? clientId : null,
    code: error.code,
    message: error.message,
  });
}

/**
 * Handles one frame from a client. A failure is reported to that client only.
 * @param {import("../context").Context} context
 * @param {import("./SocketSession").SocketSession} session
 * @param {Buffer} frame
 * @returns {Promise<void>}
 */
async function handleFrame(context, session, frame) {
  const event = parseFrame(frame);
  try {
    await getHandler(event)(context, session, event.payload);
  } catch (error) {
    reportError(session, normalizeError(context, error), event?.payload?.clientId);
  }
}

module.exports = { handleFrame };
