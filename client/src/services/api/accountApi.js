import { apiClient } from "./apiClient";

/** @typedef {import("./schema").components["schemas"]["Profile"]} Profile */

// Account setup runs before the session starts, so it passes the new session's token itself.
function buildTokenConfig(token) {
  return token ? { headers: { Authorization: `Bearer ${token}` } } : {};
}

/** @returns {Promise<Profile>} */
export async function fetchAccount() {
  const response = await apiClient.get("/account");
  return response.data;
}

/**
 * @param {import("./schema").components["schemas"]["ProfileUpdate"]} changes
 * @param {{token?: string}} [options]
 * @returns {Promise<Profile>}
 */
export async function updateAccount(changes, { token } = {}) {
  const response = await apiClient.patch("/account", changes, buildTokenConfig(token));
  return response.data;
}

/**
 * @param {import("./schema").components["schemas"]["PasswordChangeInput"]} passwords
 * @param {{token?: string}} [options]
 * @returns {Promise<Profile>}
 */
export async function changePassword(passwords, { token } = {}) {
  const response = await apiClient.put("/account/password", passwords, buildTokenConfig(token));
  return response.data;
}

/** @returns {Promise<Profile>} */
export async function correctEmail({ email }) {
  const response = await apiClient.put("/account/email", { email });
  return response.data;
}

/** @returns {Promise<Profile>} */
export async function confirmEmail({ code }) {
  const response = await apiClient.post("/account/email/confirm", { code });
  return response.data;
}

export async function deleteAccount() {
  await apiClient.delete("/account");
}
