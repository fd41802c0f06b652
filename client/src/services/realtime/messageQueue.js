import { findNextMessage, reduceMessageQueue } from "./messageQueueReducer";
import { SOCKET_CLOSED, SOCKET_OPENED } from "./socketConnection";

const STORAGE_KEY = "messageQueue";
const ACK_TIMEOUT_MS = 15_000;

/**
 * Creates one account's queue of outgoing messages. A message stays in storage, and is sent again
 * on each new connection, until the server acknowledges or rejects it.
 *
 * @param {object} options
 * @param {ReturnType<import("./socketConnection").createSocketConnection>} options.connection
 * @param {import("../storage/accountStorage").AccountStorage} options.storage
 * @param {(message: object, ack: object) => void} options.onAcknowledged Called with the payload of
 *   `message.ack`, just before the message leaves the queue.
 * @param {number} [options.ackTimeoutMs]
 */
export function createMessageQueue({
  connection,
  storage,
  onAcknowledged,
  ackTimeoutMs = ACK_TIMEOUT_MS,
}) {
  const listeners = new Set();
  let messages = [];
  let isRestored = false;
  let ackTimer = null;

  function storeMessages() {
    // An earlier write would replace the stored messages before they are read.
    if (!isRestored) return;
    // After a failed write, as on a full disk, the messages are still sent from memory.
    storage.writeItem(STORAGE_KEY, messages).catch(() => {});
  }

  function dispatch(action) {
    const nextMessages = reduceMessageQueue(messages, action);
    if (nextMessages === messages) {
      return;
    }
    messages = nextMessages;
    storeMessages();
    listeners.forEach((listener) => listener());
    sendNextMessage();
  }

  function sendNextMessage() {
    const message = findNextMessage(messages);
    if (message === undefined || !isRestored || !connection.isOpen()) {
      return;
    }
    const { clientId, target, body } = message;
    dispatch({ type: "sendStarted", clientId });
    ackTimer = setTimeout(connection.reconnect, ackTimeoutMs);
    connection.sendEvent("message.send", { ...target, clientId, body });
  }

  function findSendingMessage(clientId) {
    return messages.find(
      (message) => message.clientId === clientId && message.status === "sending",
    );
  }

  function handleAck(ack) {
    const message = findSendingMessage(ack.clientId);
    if (message !== undefined) {
      clearTimeout(ackTimer);
      onAcknowledged(message, ack);
      dispatch({ type: "removed", clientId: ack.clientId });
    }
  }

  function handleRejection({ clientId, code }) {
    if (findSendingMessage(clientId) !== undefined) {
      clearTimeout(ackTimer);
      dispatch({ type: "rejected", clientId, errorCode: code });
    }
  }

  function handleClose() {
    clearTimeout(ackTimer);
    dispatch({ type: "connectionLost" });
  }

  async function restoreMessages() {
    const storedMessages = await storage.readItem(STORAGE_KEY);
    if (!isRestored) {
      isRestored = true;
      dispatch({ type: "restored", messages: storedMessages ?? [] });
    }
  }

  /** Restores the stored messages and begins sending. Returns the function that stops it. */
  function start() {
    const unsubscribeFunctions = [
      connection.subscribe(SOCKET_OPENED, sendNextMessage),
      connection.subscribe(SOCKET_CLOSED, handleClose),
      connection.subscribe("message.ack", handleAck),
      connection.subscribe("message.error", handleRejection),
    ];
    restoreMessages();
    return () => {
      clearTimeout(ackTimer);
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    };
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return {
    start,
    subscribe,
    getMessages: () => messages,
    enqueueMessage: (message) => dispatch({ type: "enqueued", message }),
    retryMessage: (clientId) => dispatch({ type: "retried", clientId }),
    removeMessage: (clientId) => dispatch({ type: "removed", clientId }),
  };
}
