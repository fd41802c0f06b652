import { buildListingReference } from "./listings";
import { buildProfile } from "./profiles";

export const CONVERSATION_ID = "conversation-1";
export const OWN_ID = buildProfile().id;
export const OTHER_PARTY = { id: "provider-1", firstName: "Daniel" };

/** By default, the other party's unread first message. */
export function buildMessage({ sequence = 1, ...overrides } = {}) {
  return {
    id: `message-${sequence}`,
    conversationId: CONVERSATION_ID,
    sequence,
    senderId: OTHER_PARTY.id,
    clientId: `client-${sequence}`,
    body: `Message ${sequence}`,
    sentAt: "2026-03-02T15:00:00.000Z",
    readAt: null,
    ...overrides,
  };
}

export function buildMessagePage(sequences, nextCursor = null) {
  return { items: sequences.map((sequence) => buildMessage({ sequence })), nextCursor };
}

export function buildThread(overrides = {}) {
  return {
    conversationId: CONVERSATION_ID,
    listing: buildListingReference(),
    otherParty: OTHER_PARTY,
    phone: null,
    viewingRequest: null,
    restriction: null,
    blockedByCaller: false,
    ...overrides,
  };
}

export function buildConversation(overrides = {}) {
  const listing = buildListingReference();
  const lastMessage = buildMessage();
  return {
    id: CONVERSATION_ID,
    listingId: listing.id,
    seekerId: OWN_ID,
    providerId: OTHER_PARTY.id,
    lastMessageAt: lastMessage.sentAt,
    unreadCount: 0,
    listing,
    otherParty: OTHER_PARTY,
    lastMessage,
    ...overrides,
  };
}
