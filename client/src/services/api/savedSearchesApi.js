import { apiClient } from "./apiClient";

/** @typedef {import("./schema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["SavedSearch"][]>} */
export async function fetchSavedSearches() {
  const response = await apiClient.get("/saved-searches");
  return response.data.items;
}

/** @param {Schemas["SavedSearchInput"]} input */
export async function createSavedSearch(input) {
  await apiClient.post("/saved-searches", input);
}

/** @param {{id: string} & Schemas["SavedSearchUpdate"]} update */
export async function updateSavedSearch({ id, ...changes }) {
  await apiClient.patch(`/saved-searches/${id}`, changes);
}

export async function deleteSavedSearch(id) {
  await apiClient.delete(`/saved-searches/${id}`);
}

export async function markSavedSearchOpened(id) {
  await apiClient.post(`/saved-searches/${id}/open`);
}
