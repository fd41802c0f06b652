import { apiClient, resolveApiUrl } from "./apiClient";

/** @returns {Promise<import("./schema").components["schemas"]["Listing"]>} */
export async function fetchListing(listingId) {
  // The id can come from a deep link.
  const response = await apiClient.get(`/listings/${encodeURIComponent(listingId)}`);
  return response.data;
}

/** Returns the address of a verified listing's public web page. */
export function getShareUrl(listingId) {
  return resolveApiUrl(`/share/${listingId}`);
}
