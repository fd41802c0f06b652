const { Op } = require("sequelize");
const { decodeCursor, encodeCursor } = require("../../domain/cursor");
const { getConversation } = require("./threadResolution");

const FIND_MESSAGES_SQL = `
  SELECT id, conversation_id AS "conversationId", sequence, sender_id AS "senderId",
    client_id AS "clientId", body, sent_at AS "sentAt", read_at AS "readAt"
  FROM messages WHERE id = ANY ($1)`;

/**
 * @param {import("../../context").Context} context
 * @param {string[]} messageIds
 * @returns {Promise<Map<string, object>>} The messages by id.
 */
async function findMessagesById(context, messageIds) {
  if (messageIds.length === 0) return new Map();
  const messages = await context.queryPrepared(FIND_MESSAGES_SQL, [messageIds]);
  return new Map(messages.map((message) => [message.id, message]));
}

/**
 * @param {import("../../context").Context} context
 * @param {import("../../context").Viewer} viewer
 * @param {{conversationId: string, cursor?: string, limit: number}} query
 * @returns {Promise<{items: object[], nextCursor: string | null}>} Newest first.
 */
async function listMessages(context, viewer, { conversationId, cursor, limit }) {
  const { lastSequence } = await getConversation(context, viewer, conversationId);
  const [newestSequence] = cursor ? decodeCursor(cursor, ["integer"]) : [lastSequence];
  // Sequences are consecutive, so a page is a range of them.
  const oldestSequence = newestSequence - limit + 1;
  const items = await context.models.Message.findAll({
    where: { conversationId, sequence: { [Op.between]: [oldestSequence, newestSequence] } },
    order: [["sequence", "DESC"]],
    raw: true,
  });
  return { items, nextCursor: oldestSequence > 1 ? encodeCursor([oldestSequence - 1]) : null };
}

module.exports = { findMessagesById, listMessages };
