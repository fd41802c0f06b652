import { apiClient } from "./apiClient";

/** @typedef {import("./schema").components["schemas"]} Schemas */

const MESSAGE_PAGE_SIZE = 40;

/** @returns {Promise<Schemas["ConversationPage"]>} */
export async function fetchConversations({ unread, listingId, cursor }) {
  const response = await apiClient.get("/conversations", { params: { unread, listingId, cursor } });
  return response.data;
}

/** @returns {Promise<Schemas["InboxSummary"]>} */
export async function fetchInboxSummary() {
  const response = await apiClient.get("/conversations/summary");
  return response.data;
}

/** @returns {Promise<Schemas["InboxListingPage"]>} */
export async function fetchInboxListings({ cursor }) {
  const response = await apiClient.get("/conversations/listings", { params: { cursor } });
  return response.data;
}

/**
 * @param {{conversationId?: string, listingId?: string, viewingRequestId?: string}} target
 * @returns {Promise<Schemas["Thread"]>}
 */
export async function fetchThread(target) {
  const response = await apiClient.get("/conversations/thread", { params: target });
  return response.data;
}

/** @returns {Promise<Schemas["MessagePage"]>} */
export async function fetchMessages({ conversationId, cursor }) {
  const response = await apiClient.get(`/conversations/${conversationId}/messages`, {
    params: { cursor, limit: MESSAGE_PAGE_SIZE },
  });
  return response.data;
}
