const { ForbiddenError, NotFoundError, ValidationError } = require("../../domain/errors");

/**
 * A thread is a listing and a seeker. Its conversation exists from the first message on.
 *
 * @typedef {{conversationId?: string, listingId?: string, viewingRequestId?: string}} ThreadTarget
 *
 * @typedef {object} ThreadState
 * @property {string | null} conversationId
 * @property {string} listingId
 * @property {string} seekerId
 * @property {string} providerId
 * @property {boolean} isListingVerified
 * @property {boolean} isOtherPartyDeleted
 * @property {boolean} isOtherPartySuspended
 * @property {boolean} isBlockedByViewer
 * @property {boolean} isBlockedByOtherParty
 */

// Every message runs this, so it gathers all that decides a send in one statement.
// Parameters: viewer id, target id.
function buildThreadSql(targetSql) {
  return `
    SELECT
      conversations.id AS "conversationId",
      thread.listing_id AS "listingId",
      thread.seeker_id AS "seekerId",
      thread.provider_id AS "providerId",
      listings.status = 'verified' AS "isListingVerified",
      other_party.deleted_at IS NOT NULL AS "isOtherPartyDeleted",
      other_party.suspended_at IS NOT NULL AS "isOtherPartySuspended",
      EXISTS (SELECT FROM user_blocks WHERE blocker_id = $1 AND blocked_id = other_party.id)
        AS "isBlockedByViewer",
      EXISTS (SELECT FROM user_blocks WHERE blocker_id = other_party.id AND blocked_id = $1)
        AS "isBlockedByOtherParty"
    FROM (${targetSql}) AS thread (listing_id, seeker_id, provider_id)
    LEFT JOIN conversations USING (listing_id, seeker_id)
    JOIN listings ON listings.id = thread.listing_id
    JOIN profiles AS other_party ON other_party.id =
      CASE WHEN thread.seeker_id = $1 THEN thread.provider_id ELSE thread.seeker_id END
    WHERE $1 IN (thread.seeker_id, thread.provider_id)`;
}

const THREAD_SQL_BY_TARGET_NAME = {
  conversationId: buildThreadSql(
    "SELECT listing_id, seeker_id, provider_id FROM conversations WHERE id = $2",
  ),
  listingId: buildThreadSql("SELECT id, $1::uuid, provider_id FROM listings WHERE id = $2"),
  viewingRequestId: buildThreadSql(
    "SELECT listing_id, seeker_id, provider_id FROM viewing_requests WHERE id = $2",
  ),
};
const TARGET_NAMES = Object.keys(THREAD_SQL_BY_TARGET_NAME);

function getTargetName(target) {
  const givenNames = TARGET_NAMES.filter((name) => target[name] !== undefined);
  if (givenNames.length !== 1) {
    const fields =
      givenNames.length === 0 ? { conversationId: "required" } : { [givenNames[1]]: "invalid" };
    throw new ValidationError(fields, `Exactly one of ${TARGET_NAMES.join(", ")} is required`);
  }
  return givenNames[0];
}

/**
 * Finds the thread that `target` names. Throws a NotFoundError unless the viewer is a party to it.
 * @param {import("../../context").Context} context
 * @param {import("../../context").Viewer} viewer
 * @param {ThreadTarget} target With `listingId`, the viewer is the seeker.
 * @returns {Promise<ThreadState>}
 */
async function resolveThread(context, viewer, target) {
  const targetName = getTargetName(target);
  const targetId = target[targetName];
  const [thread] = await context.queryPrepared(THREAD_SQL_BY_TARGET_NAME[targetName], [
    viewer.id,
    targetId,
  ]);
  if (!thread) throw new NotFoundError(targetName, targetId);
  if (thread.seekerId === thread.providerId) {
    throw new ForbiddenError("own_listing", `The caller is the provider of listing ${targetId}`);
  }
  if (targetName === "listingId" && !thread.isListingVerified && !thread.conversationId) {
    throw new NotFoundError(targetName, targetId);
  }
  return thread;
}

/**
 * Finds a conversation. Throws a NotFoundError unless the viewer is a party to it.
 * @param {import("../../context").Context} context
 * @param {import("../../context").Viewer} viewer
 * @param {string} conversationId
 * @param {import("../../context").Transaction} [transaction] Locks the row against new messages.
 * @returns {Promise<object>} The Conversation row.
 */
async function getConversation(context, viewer, conversationId, transaction) {
  const conversation = await context.models.Conversation.findByPk(conversationId, {
    transaction,
    lock: transaction?.LOCK.NO_KEY_UPDATE,
  });
  if (conversation?.seekerId !== viewer.id && conversation?.providerId !== viewer.id) {
    throw new NotFoundError("Conversation", conversationId);
  }
  return conversation;
}

module.exports = { getConversation, resolveThread };
