/**
 * A message that the server has not acknowledged.
 *
 * @typedef {object} QueuedMessage
 * @property {string} clientId The server stores one message per sender and `clientId`.
 * @property {string} threadKey Identifies the thread even before its conversation exists.
 * @property {{conversationId: string} | {listingId: string} | {viewingRequestId: string}} target
 * @property {object} threadPreview The listing and other party, for the Inbox row of a new thread.
 * @property {string} body
 * @property {string} queuedAt
 * @property {"queued" | "sending" | "failed"} status
 * @property {string | null} errorCode The code of `message.error`, while `status` is "failed".
 */

function setStatus(messages, isMatch, status, errorCode = null) {
  if (!messages.some(isMatch)) {
    return messages;
  }
  return messages.map((message) =>
    isMatch(message) ? { ...message, status, errorCode } : message,
  );
}

function requeueSending(messages) {
  return setStatus(messages, ({ status }) => status === "sending", "queued");
}

function findThreadKey(messages, clientId) {
  return messages.find((message) => message.clientId === clientId)?.threadKey;
}

/** The thread's later messages fail too: sending them would put them ahead of a retry. */
function failThread(messages, threadKey, errorCode) {
  const isPending = (message) => message.threadKey === threadKey && message.status !== "failed";
  return setStatus(messages, isPending, "failed", errorCode);
}

/** All of the thread's failed messages are sent again, so that they keep their order. */
function requeueThread(messages, threadKey) {
  const isFailed = (message) => message.threadKey === threadKey && message.status === "failed";
  return setStatus(messages, isFailed, "queued");
}

/**
 * @param {QueuedMessage[]} messages Oldest first.
 * @returns {QueuedMessage[]}
 */
export function reduceMessageQueue(messages, action) {
  switch (action.type) {
    case "restored":
      return [...requeueSending(action.messages), ...messages];
    case "enqueued":
      return [...messages, { ...action.message, status: "queued", errorCode: null }];
    case "sendStarted":
      return setStatus(messages, ({ clientId }) => clientId === action.clientId, "sending");
    case "connectionLost":
      return requeueSending(messages);
    case "rejected":
      return failThread(messages, findThreadKey(messages, action.clientId), action.errorCode);
    case "retried":
      return requeueThread(messages, findThreadKey(messages, action.clientId));
    case "removed":
      return messages.filter(({ clientId }) => clientId !== action.clientId);
    default:
      throw new Error(`Unknown message queue action type "${action.type}"`);
  }
}

/** One message is in flight at a time, which keeps the order across reconnects. */
export function findNextMessage(messages) {
  if (messages.some(({ status }) => status === "sending")) {
    return undefined;
  }
  return messages.find(({ status }) => status === "queued");
}
