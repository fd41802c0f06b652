import { apiClient } from "./apiClient";

/** @returns {Promise<import("./schema").components["schemas"]["Market"]>} */
export async function fetchMarket() {
  const response = await apiClient.get("/market");
  return response.data;
}
