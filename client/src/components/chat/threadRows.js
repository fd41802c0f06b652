import { formatDay, getCalendarDate, MINUTE_MS } from "../../utils/dates";

const GROUP_INTERVAL_MS = 5 * MINUTE_MS;

/**
 * @typedef {object} MessageRow
 * @property {"message"} type
 * @property {string} key Stays the same when a queued message is acknowledged.
 * @property {string | null} messageId
 * @property {string} clientId
 * @property {boolean} isOwn
 * @property {string | null} body
 * @property {string} time
 * @property {"queued" | "sending" | "failed" | "sent" | "read" | "received"} status
 * @property {string | null} errorCode
 * @property {boolean} isLastInGroup Consecutive messages with one status share a caption.
 */

function getDeliveryStatus(isOwn, readAt) {
  if (!isOwn) return "received";
  return readAt === null ? "sent" : "read";
}

function createStoredRow({ id, senderId, clientId, body, sentAt, readAt }, otherPartyId) {
  const isOwn = senderId !== otherPartyId;
  return {
    type: "message",
    key: isOwn ? clientId : id,
    messageId: id,
    clientId,
    isOwn,
    body,
    time: sentAt,
    status: getDeliveryStatus(isOwn, readAt),
    errorCode: null,
  };
}

function createUnsentRow({ clientId, body, queuedAt, status, errorCode }) {
  return {
    type: "message",
    key: clientId,
    messageId: null,
    clientId,
    isOwn: true,
    body,
    time: queuedAt,
    status,
    errorCode,
  };
}

/** Leaves out a request that may belong among the messages that are not loaded yet. */
function insertViewingRow(rows, viewingRequest, hasOlderMessages) {
  if (viewingRequest === null) return rows;
  const { id, createdAt } = viewingRequest;
  const earlierRows = rows.filter((row) => row.time <= createdAt);
  if (earlierRows.length === 0 && hasOlderMessages) return rows;
  return [
    ...earlierRows,
    { type: "viewing", key: id, time: createdAt },
    ...rows.slice(earlierRows.length),
  ];
}

/** An unsent message can be older than the rows above it, and then starts no day. */
function insertDayRows(rows) {
  let latestDate = "";
  return rows.flatMap((row) => {
    const date = getCalendarDate(row.time);
    if (date <= latestDate) return [row];
    latestDate = date;
    return [{ type: "day", key: date, label: formatDay(row.time) }, row];
  });
}

function continuesGroup(row, nextRow) {
  return (
    row.status !== "failed" &&
    row.status === nextRow?.status &&
    Date.parse(nextRow.time) - Date.parse(row.time) < GROUP_INTERVAL_MS
  );
}

/**
 * Builds a thread's rows, newest first: messages, day separators and the viewing request.
 *
 * @param {object} content
 * @param {import("../../services/api/schema").components["schemas"]["Thread"]} content.thread
 * @param {object[]} content.messages Newest first.
 * @param {object[]} content.unsentMessages Oldest first.
 * @param {boolean} content.hasOlderMessages
 */
export function buildThreadRows({ thread, messages, unsentMessages, hasOlderMessages }) {
  const storedRows = messages
    .map((message) => createStoredRow(message, thread.otherParty.id))
    .reverse();
  // After a lost acknowledgement, a message is both stored and still in the queue.
  const storedKeys = new Set(storedRows.map((row) => row.key));
  const unsentRows = unsentMessages.map(createUnsentRow).filter((row) => !storedKeys.has(row.key));
  const rows = insertDayRows([
    ...insertViewingRow(storedRows, thread.viewingRequest, hasOlderMessages),
    ...unsentRows,
  ]);

  return rows
    .map((row, index) =>
      row.type === "message"
        ? { ...row, isLastInGroup: !continuesGroup(row, rows[index + 1]) }
        : row,
    )
    .reverse();
}
