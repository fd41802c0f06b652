import { apiClient } from "./apiClient";

/** @returns {Promise<import("./schema").components["schemas"]["NotificationPage"]>} */
export async function fetchNotifications(cursor) {
  const response = await apiClient.get("/notifications", { params: { cursor } });
  return response.data;
}

/** @returns {Promise<import("./schema").components["schemas"]["NotificationSummary"]>} */
export async function fetchNotificationSummary() {
  const response = await apiClient.get("/notifications/summary");
  return response.data;
}

/** @param {{ids?: string[]}} selection Without `ids`, every notification. */
export async function markNotificationsRead({ ids }) {
  await apiClient.post("/notifications/read", { ids });
}
