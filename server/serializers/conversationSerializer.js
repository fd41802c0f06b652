const { serializeListingReference } = require("./listingSerializer");
const { serializeMessage } = require("./messageSerializer");
const { serializeParty } = require("./partySerializer");

/** Serializes a conversation as the owner of `inboxEntry` sees it. */
function serializeConversation(inboxEntry) {
  const { conversation, userId, unreadCount } = inboxEntry;
  const { seeker, provider } = conversation;
  return {
    id: conversation.id,
    listingId: conversation.listingId,
    seekerId: conversation.seekerId,
    providerId: conversation.providerId,
    lastMessageAt: conversation.lastMessageAt,
    unreadCount,
    listing: serializeListingReference(conversation.listing),
    otherParty: serializeParty(userId === seeker.id ? provider : seeker),
    lastMessage: serializeMessage(conversation.lastMessage),
  };
}

/** Omits screening data, because the app stores threads on the device. */
function serializeViewingSummary({ id, status, slots, chosenSlot, createdAt }, role) {
  return { id, role, status, slots, chosenSlot, createdAt };
}

function serializeThread(thread, viewer) {
  const { otherParty, viewingRequest, restriction } = thread;
  const role = viewer.id === thread.seekerId ? "seeker" : "provider";
  const canSeePhone = role === "seeker" && otherParty.showPhone && restriction === null;
  return {
    conversationId: thread.conversationId,
    listing: serializeListingReference(thread.listing),
    otherParty: serializeParty(otherParty),
    phone: canSeePhone ? otherParty.phone : null,
    viewingRequest: viewingRequest && serializeViewingSummary(viewingRequest, role),
    restriction,
    blockedByCaller: thread.isBlockedByViewer,
  };
}

module.exports = { serializeConversation, serializeThread };
