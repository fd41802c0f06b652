export const screeningErrorMessages = {
  "document.unsupported_document": "This file isn't a PDF, JPEG or PNG. Choose another one.",
  check_exists: "You've already sent a document for a background check.",
};
