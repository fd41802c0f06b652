import { apiClient } from "./apiClient";

/** @typedef {import("./schema").components["schemas"]} Schemas */

// The contract takes an array as one comma-separated parameter.
function serializeFilter(filter) {
  return Object.fromEntries(
    Object.entries(filter).map(([field, value]) => [
      field,
      Array.isArray(value) ? value.join(",") : value,
    ]),
  );
}

/** @returns {Promise<{items: Schemas["ListingCard"][], nextCursor: string | null}>} */
export async function searchListings({ filter, sort, cursor }, signal) {
  const response = await apiClient.get("/listings", {
    params: { ...serializeFilter(filter), sort, cursor },
    signal,
  });
  return response.data;
}

/** @returns {Promise<Schemas["SearchSummary"]>} */
export async function fetchSearchSummary({ filter, includeHistogram }, signal) {
  const response = await apiClient.get("/listings/summary", {
    params: { ...serializeFilter(filter), includeHistogram },
    signal,
  });
  return response.data;
}

/** @returns {Promise<Schemas["ListingMap"]>} */
export async function fetchListingMap(filter, signal) {
  const response = await apiClient.get("/listings/map", {
    params: serializeFilter(filter),
    signal,
  });
  return response.data;
}
