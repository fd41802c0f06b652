import { apiClient } from "./apiClient";

/** @typedef {import("./schema").components["schemas"]} Schemas */

/** @returns {Promise<Schemas["Place"][]>} */
export async function searchPlaces(text, signal) {
  const response = await apiClient.get("/places", { params: { q: text }, signal });
  return response.data.items;
}

/** @returns {Promise<Schemas["City"][]>} Cities with listings first; `text` may be empty. */
export async function fetchCities(text, signal) {
  const response = await apiClient.get("/cities", { params: { q: text || undefined }, signal });
  return response.data.items;
}
