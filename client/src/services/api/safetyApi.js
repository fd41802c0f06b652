import { apiClient } from "./apiClient";

/** @typedef {import("./schema").components["schemas"]} Schemas */

/** @param {Schemas["ReportInput"]} input */
export async function createReport(input) {
  await apiClient.post("/reports", input);
}

/** @returns {Promise<{items: Schemas["BlockedUser"][], nextCursor: string | null}>} */
export async function fetchBlockedUsers(cursor) {
  const response = await apiClient.get("/blocked-users", { params: { cursor } });
  return response.data;
}

export async function blockUser(userId) {
  await apiClient.put(`/blocked-users/${userId}`);
}

export async function unblockUser(userId) {
  await apiClient.delete(`/blocked-users/${userId}`);
}
