const DOCUMENT_FORMATS = [
  { mimeType: "application/pdf", extension: "pdf", signature: Buffer.from("%PDF-") },
  { mimeType: "image/jpeg", extension: "jpg", signature: Buffer.from("ffd8ff", "hex") },
  { mimeType: "image/png", extension: "png", signature: Buffer.from("89504e470d0a1a0a", "hex") },
];

/**
 * Identifies a document by its leading bytes, because the file name and the declared type are the
 * uploader's choice. Returns null for any other format.
 */
function detectDocumentFormat(content) {
  const hasSignature = ({ signature }) => content.subarray(0, signature.length).equals(signature);
  return DOCUMENT_FORMATS.find(hasSignature) ?? null;
}

module.exports = { detectDocumentFormat };
