import { apiClient } from "./apiClient";

/** @typedef {import("./schema").components["schemas"]["Session"]} Session */

/** @returns {Promise<Session>} */
export async function signUp({ email, password, displayName }) {
  const response = await apiClient.post("/auth/signup", { email, password, displayName });
  return response.data;
}

/** @returns {Promise<Session>} */
export async function signInWithPassword({ email, password }) {
  const response = await apiClient.post("/auth/login", { email, password });
  return response.data;
}

export async function requestCode({ email }) {
  await apiClient.post("/auth/code/request", { email });
}

/** @returns {Promise<Session>} */
export async function signInWithCode({ email, code }) {
  const response = await apiClient.post("/auth/code/verify", { email, code });
  return response.data;
}

/** @returns {Promise<Session>} */
export async function resetPassword({ email, code, password }) {
  const response = await apiClient.post("/auth/password/reset", { email, code, password });
  return response.data;
}

/** @param {string} token That of a session which has already ended on this device. */
export async function revokeToken(token) {
  await apiClient.post("/auth/logout", undefined, {
    headers: { Authorization: `Bearer ${token}` },
  });
}

export async function signOutOtherDevices() {
  await apiClient.post("/auth/logout-others");
}
