import { apiClient } from "./apiClient";

/** @typedef {import("./schema").components["schemas"]} Schemas */

const DOCUMENT_TIMEOUT_MS = 120_000;

/** @returns {Promise<Schemas["ScreeningProfile"]>} */
export async function fetchScreeningProfile() {
  const response = await apiClient.get("/screening");
  return response.data;
}

/**
 * @param {Schemas["ScreeningProfileInput"]} values
 * @returns {Promise<Schemas["ScreeningProfile"]>}
 */
export async function saveScreeningProfile(values) {
  const response = await apiClient.put("/screening", values);
  return response.data;
}

/** @returns {Promise<Schemas["BackgroundCheck"]>} */
export async function submitCheck({ documentPart, consent }) {
  const form = new FormData();
  form.append("consent", String(consent));
  form.append("document", documentPart);
  const response = await apiClient.post("/checks", form, { timeout: DOCUMENT_TIMEOUT_MS });
  return response.data;
}
