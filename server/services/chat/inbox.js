const { literal, Op } = require("sequelize");
const { schemas } = require("../../config/contract");
const { findPage } = require("../pagination");

const LISTING_REFERENCE_ATTRIBUTES = ["id", "status", "verifiedVersion"];
const PARTY_ATTRIBUTES = ["id", "displayName", "deletedAt"];

const COUNT_UNREAD_SQL = `
  SELECT count(*) AS "unreadConversationCount"
  FROM (SELECT FROM inbox_entries WHERE user_id = $1 AND unread_count > 0 LIMIT $2) unread`;

function buildConversationInclude() {
  return {
    association: "conversation",
    include: [
      { association: "listing", attributes: LISTING_REFERENCE_ATTRIBUTES },
      { association: "seeker", attributes: PARTY_ATTRIBUTES },
      { association: "provider", attributes: PARTY_ATTRIBUTES },
      {
        association: "lastMessage",
        where: { sequence: { [Op.col]: "conversation.last_sequence" } },
        required: false,
      },
    ],
  };
}

/**
 * @param {import("../../context").Context} context
 * @param {import("../../context").Viewer} viewer
 * @param {{unread?: boolean, listingId?: string, cursor?: string, limit: number}} query
 * @returns {Promise<{items: object[], nextCursor: string | null}>} InboxEntry rows with their
 *   conversations, latest message first.
 */
function listInboxEntries(context, viewer, { unread, listingId, cursor, limit }) {
  return findPage(context.models.InboxEntry, {
    where: {
      userId: viewer.id,
      ...(listingId && { listingId }),
      ...(unread && { unreadCount: { [Op.gt]: 0 } }),
    },
    include: buildConversationInclude(),
    sortAttribute: "lastMessageAt",
    idAttribute: "conversationId",
    cursor,
    limit,
  });
}

/**
 * @param {import("../../context").Context} context
 * @param {import("../../context").Viewer} viewer
 * @returns {Promise<{unreadConversationCount: number}>}
 */
async function getInboxSummary(context, viewer) {
  const { maximum } = schemas.InboxSummary.properties.unreadConversationCount;
  const [summary] = await context.queryPrepared(COUNT_UNREAD_SQL, [viewer.id, maximum]);
  return summary;
}

/**
 * @param {import("../../context").Context} context
 * @param {import("../../context").Viewer} viewer
 * @param {{cursor?: string, limit: number}} query
 * @returns {Promise<{items: object[], nextCursor: string | null}>} The viewer's own listings that
 *   have conversations.
 */
function listInboxListings(context, viewer, { cursor, limit }) {
  const hasConversation = literal(
    'EXISTS (SELECT FROM conversations WHERE listing_id = "Listing".id)',
  );
  return findPage(context.models.Listing, {
    attributes: [...LISTING_REFERENCE_ATTRIBUTES, "createdAt"],
    where: { providerId: viewer.id, [Op.and]: hasConversation },
    cursor,
    limit,
  });
}

module.exports = { getInboxSummary, listInboxEntries, listInboxListings };
