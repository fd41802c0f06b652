import { apiClient } from "./apiClient";

/** @typedef {import("./schema").components["schemas"]["Favourite"]} Favourite */

/** @returns {Promise<{items: Favourite[], nextCursor: string | null}>} */
export async function fetchFavourites(cursor) {
  const response = await apiClient.get("/favourites", { params: { cursor } });
  return response.data;
}

/** @returns {Promise<string[]>} */
export async function fetchFavouriteIds() {
  const response = await apiClient.get("/favourites/ids");
  return response.data.listingIds;
}

export async function addFavourite(listingId) {
  await apiClient.put(`/favourites/${listingId}`);
}

export async function removeFavourite(listingId) {
  await apiClient.delete(`/favourites/${listingId}`);
}

/** @returns {Promise<Favourite>} */
export async function updateFavouriteNote({ listingId, note }) {
  const response = await apiClient.patch(`/favourites/${listingId}`, { note });
  return response.data;
}
