import { apiClient } from "./apiClient";

/** @typedef {import("./schema").components["schemas"]} Schemas */
/** @typedef {Schemas["ViewingRequest"]} ViewingRequest */

/** @returns {Promise<{items: ViewingRequest[], nextCursor: string | null}>} */
export async function fetchViewings({ role, cursor }) {
  const response = await apiClient.get("/viewings", { params: { role, cursor } });
  return response.data;
}

/** @returns {Promise<ViewingRequest>} */
export async function fetchViewing(id) {
  // The id can come from a deep link.
  const response = await apiClient.get(`/viewings/${encodeURIComponent(id)}`);
  return response.data;
}

/** @returns {Promise<Schemas["ViewingSummary"]>} */
export async function fetchViewingSummary() {
  const response = await apiClient.get("/viewings/summary");
  return response.data;
}

/** @returns {Promise<string[]>} */
export async function fetchOverlappingSlots(slots) {
  const response = await apiClient.get("/viewings/overlaps", {
    params: { slots: slots.join(",") },
  });
  return response.data.overlappingSlots;
}

/**
 * @param {Schemas["ViewingRequestInput"]} input
 * @returns {Promise<{viewing: ViewingRequest, isCreated: boolean}>}
 */
export async function createViewing(input) {
  const response = await apiClient.post("/viewings", input);
  return { viewing: response.data, isCreated: response.status === 201 };
}

/**
 * @param {string} id
 * @param {Schemas["ViewingRequestUpdate"]} changes
 * @returns {Promise<ViewingRequest>}
 */
export async function updateViewing(id, changes) {
  const response = await apiClient.patch(`/viewings/${id}`, changes);
  return response.data;
}

/** @returns {Promise<ViewingRequest>} */
export async function requestCheck(id) {
  const response = await apiClient.post(`/viewings/${id}/check-request`);
  return response.data;
}

/** @returns {Promise<ViewingRequest>} */
export async function rateViewing(id, rating) {
  const response = await apiClient.post(`/viewings/${id}/rating`, { rating });
  return response.data;
}
