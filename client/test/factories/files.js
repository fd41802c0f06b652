import { PHOTO_PATH } from "../../../e2e/support/fixtures";

/** A picked file. Its default `uri` is a real JPEG, which an acceptance test can upload. */
export function buildLocalFile(overrides = {}) {
  return {
    uri: `file://${PHOTO_PATH}`,
    name: "office.jpg",
    mimeType: "image/jpeg",
    sizeBytes: 30_000,
    ...overrides,
  };
}
