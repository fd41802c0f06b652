import { apiClient } from "./apiClient";

/**
 * @typedef {import("./schema").components["schemas"]} Schemas
 * @typedef {{q?: string, status?: Schemas["ListingStatus"], hasPhotos?: boolean}} MyListingsFilter
 */

// A photo over a slow connection, or a batch of 1,000 listings, can exceed the default timeout.
const LONG_TIMEOUT_MS = 60_000;

/** @param {MyListingsFilter & {cursor: string | null}} params */
export async function fetchMyListings(params) {
  const response = await apiClient.get("/account/listings", { params });
  return response.data;
}

/** @returns {Promise<Schemas["ListingStatusCounts"]>} */
export async function fetchMyListingCounts(q) {
  const response = await apiClient.get("/account/listings/counts", { params: { q } });
  return response.data;
}

/** @param {MyListingsFilter} params */
export async function fetchListingSelection(params) {
  const response = await apiClient.get("/account/listings/selection", { params });
  return response.data.items;
}

/** @returns {Promise<Schemas["Listing"]>} */
export async function createListing(input, idempotencyKey) {
  const headers = { "Idempotency-Key": idempotencyKey };
  const response = await apiClient.post("/listings", input, { headers });
  return response.data;
}

/** @returns {Promise<Schemas["Listing"]>} */
export async function updateListing(listingId, input, { dryRun } = {}) {
  const response = await apiClient.patch(`/listings/${listingId}`, input, { params: { dryRun } });
  return response.data;
}

/** @returns {Promise<Schemas["Listing"]>} */
export async function submitListing(listingId) {
  const response = await apiClient.post(`/listings/${listingId}/submit`);
  return response.data;
}

/** @returns {Promise<Schemas["Listing"]>} */
export async function duplicateListing(listingId) {
  const response = await apiClient.post(`/listings/${listingId}/duplicate`);
  return response.data;
}

export async function deleteListing(listingId) {
  await apiClient.delete(`/listings/${listingId}`);
}

/**
 * Uploads a photo without changing the listing, which takes it when an edit names its id.
 *
 * @returns {Promise<Schemas["ListingPhoto"]>}
 */
export async function uploadDetachedPhoto(listingId, uploadPart, options) {
  const { idempotencyKey, signal, onProgress } = options;
  const form = new FormData();
  form.append("photo", uploadPart);
  const response = await apiClient.post(`/listings/${listingId}/photos`, form, {
    params: { detached: true },
    headers: { "Idempotency-Key": idempotencyKey },
    timeout: LONG_TIMEOUT_MS,
    signal,
    onUploadProgress: ({ progress = 0 }) => onProgress(Math.min(progress, 1)),
  });
  return response.data;
}

/** @returns {Promise<Schemas["ListingBatchResult"]>} */
export async function submitListingBatch(listingIds) {
  return postBatch("submit", { listingIds });
}

/** @returns {Promise<{pendingRequestCount: number, acceptedViewingCount: number}>} */
export async function fetchArchivePreview(listingIds) {
  const response = await apiClient.post("/account/listings/archive-preview", { listingIds });
  return response.data;
}

/** @returns {Promise<Schemas["ListingBatchResult"]>} */
export async function archiveListingBatch({ listingIds, cancelAcceptedViewings }) {
  return postBatch("archive", { listingIds, cancelAcceptedViewings });
}

/** @returns {Promise<Schemas["ListingBatchResult"]>} */
export async function replaceBatchPhotos({ listingIds, photoIds }) {
  return postBatch("photos", { listingIds, photoIds });
}

async function postBatch(operation, batch) {
  const response = await apiClient.post(`/account/listings/${operation}`, batch, {
    timeout: LONG_TIMEOUT_MS,
  });
  return response.data;
}
