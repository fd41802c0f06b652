import { apiClient, resolveApiUrl } from "./apiClient";

/** @typedef {import("./schema").components["schemas"]} Schemas */

const DOCUMENT_TIMEOUT_MS = 120_000;

const REVIEW_PATHS = {
  listing: "/moderation/listings",
  check: "/moderation/checks",
  report: "/moderation/reports",
  user: "/moderation/users",
};

/** @param {{itemType: Schemas["QueueItemType"], cursor: string | null}} params */
export async function fetchQueue(params) {
  const response = await apiClient.get("/moderation/queue", { params });
  return response.data;
}

/** @returns {Promise<Schemas["QueueCounts"]>} */
export async function fetchQueueCounts() {
  const response = await apiClient.get("/moderation/counts");
  return response.data;
}

/**
 * @param {keyof typeof REVIEW_PATHS} itemType
 * @param {string} id
 * @returns {Promise<Schemas["ListingReview" | "CheckReview" | "ReportReview" | "AccountReview"]>}
 */
export async function fetchReview(itemType, id) {
  const response = await apiClient.get(`${REVIEW_PATHS[itemType]}/${id}`);
  return response.data;
}

/** @returns {Promise<{items: Schemas["SuspendedAccount"][], nextCursor: string | null}>} */
export async function fetchSuspendedAccounts(cursor) {
  const response = await apiClient.get("/moderation/suspended-users", { params: { cursor } });
  return response.data;
}

export function getCheckDocumentUrl(checkId) {
  return resolveApiUrl(`/checks/${checkId}/document`);
}

/** @returns {Promise<ArrayBuffer>} */
export async function fetchCheckDocument(checkId) {
  const response = await apiClient.get(`/checks/${checkId}/document`, {
    responseType: "arraybuffer",
    timeout: DOCUMENT_TIMEOUT_MS,
  });
  return response.data;
}

/** Verifies a listing or passes a check. Only a listing has a `revision`. */
export async function verifyItem({ id, revision }) {
  await apiClient.post(`/moderation/${id}/verify`, { revision });
}

/** Rejects a listing or fails a check. Only a listing has a `revision`. */
export async function rejectItem({ id, revision, reason }) {
  await apiClient.post(`/moderation/${id}/reject`, { revision, reason });
}

export async function takeDownListing({ id, reason }) {
  await apiClient.post(`/moderation/listings/${id}/takedown`, { reason });
}

export async function resolveReport({ id, status }) {
  await apiClient.post(`/moderation/reports/${id}/resolve`, { status });
}

export async function suspendAccount({ id, reason }) {
  await apiClient.post(`/moderation/users/${id}/suspend`, { reason });
}

export async function restoreAccount({ id }) {
  await apiClient.post(`/moderation/users/${id}/restore`);
}
