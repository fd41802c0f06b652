/**
 * Returns the FormData part from which React Native's XMLHttpRequest streams a local file.
 *
 * @param {import("../../context/DeviceContext").LocalFile} file
 */
export async function createUploadPart({ uri, name, mimeType }) {
  return { uri, name, type: mimeType };
}
