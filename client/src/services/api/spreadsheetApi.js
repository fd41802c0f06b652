import { apiClient } from "./apiClient";

// Covers the upload of the largest file on a slow connection, and storing all its rows.
const IMPORT_TIMEOUT_MS = 60_000;

/** @returns {Promise<import("./schema").components["schemas"]["ImportResult"]>} */
export async function importListings(filePart, { dryRun }) {
  const form = new FormData();
  form.append("file", filePart);
  const options = { params: { dryRun }, timeout: IMPORT_TIMEOUT_MS };
  return (await apiClient.post("/listings/import", form, options)).data;
}

/** @returns {Promise<ArrayBuffer>} Bytes, because decoding would drop the byte order mark. */
export async function exportListings() {
  return (await apiClient.get("/account/listings/export", { responseType: "arraybuffer" })).data;
}
