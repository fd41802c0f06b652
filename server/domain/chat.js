const { MINUTE_MS } = require("./time");

/** How long a message stays unread before its recipient is reminded. */
const UNREAD_REMINDER_DELAY_MS = 10 * MINUTE_MS;

/**
 * @param {{seekerId: string, providerId: string}} conversation
 * @param {string} userId One of the two parties.
 * @returns {string}
 */
function getOtherPartyId({ seekerId, providerId }, userId) {
  return userId === seekerId ? providerId : seekerId;
}

/**
 * A conversation continues whatever its listing's status, but starts only on a verified listing.
 * @param {import("../services/chat/threadResolution").ThreadState} thread
 * @returns {string | null} The ChatRestriction that prevents sending, if any.
 */
function findChatRestriction(thread) {
  if (thread.isOtherPartyDeleted) return "recipient_deleted";
  if (thread.isBlockedByViewer || thread.isBlockedByOtherParty) return "user_blocked";
  if (thread.isOtherPartySuspended) return "recipient_suspended";
  if (thread.conversationId === null && !thread.isListingVerified) return "listing_unavailable";
  return null;
}

module.exports = { UNREAD_REMINDER_DELAY_MS, findChatRestriction, getOtherPartyId };
