import { getMessageText, getThreadKey } from "../../utils/threads";

/**
 * @typedef {object} InboxRow
 * @property {string} id The thread key.
 * @property {object} target The parameters of the ChatThread route.
 * @property {{conversationId: string | null, listing: object, otherParty: object}} threadPreview
 * @property {string} previewText
 * @property {string} time
 * @property {number} unreadCount
 * @property {"queued" | "sending" | "failed" | null} unsentStatus
 */

function createConversationRow(conversation) {
  const { id: conversationId, listing, otherParty, lastMessage, unreadCount } = conversation;
  const senderPrefix = lastMessage.senderId === otherParty.id ? "" : "You: ";
  return {
    id: getThreadKey(conversation),
    target: { conversationId },
    threadPreview: { conversationId, listing, otherParty },
    previewText: senderPrefix + getMessageText(lastMessage.body),
    time: lastMessage.sentAt,
    unreadCount,
    unsentStatus: null,
  };
}

function applyUnsentMessage(row, { body, queuedAt, status }) {
  return { ...row, previewText: body, time: queuedAt, unsentStatus: status };
}

/**
 * Builds a row for each conversation, previewing its last unsent message if it has one. With
 * `includesNewThreads`, threads whose first message is still unsent come first.
 *
 * @returns {InboxRow[]}
 */
export function buildInboxRows({ conversations, unsentMessages, includesNewThreads }) {
  const lastUnsentByThread = new Map(unsentMessages.map((message) => [message.threadKey, message]));
  const conversationRows = conversations.map(createConversationRow);
  const isNewThread = ({ threadKey, threadPreview }) =>
    threadPreview.conversationId === null && !conversationRows.some((row) => row.id === threadKey);
  const newThreadRows = [...lastUnsentByThread.values()]
    .filter((message) => includesNewThreads && isNewThread(message))
    .map(({ threadKey, target, threadPreview }) => ({
      id: threadKey,
      target,
      threadPreview,
      unreadCount: 0,
    }));

  return [...newThreadRows.reverse(), ...conversationRows].map((row) =>
    lastUnsentByThread.has(row.id) ? applyUnsentMessage(row, lastUnsentByThread.get(row.id)) : row,
  );
}
