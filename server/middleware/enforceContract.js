const OpenApiValidator = require("express-openapi-validator");
const { apiDocument, schemas } = require("../config/contract");
const { ForbiddenError } = require("../domain/errors");

const SECURITY_HANDLERS = {
  memberToken: ({ viewer }) => viewer !== null,
  moderatorToken({ viewer }) {
    if (viewer === null) return false;
    if (viewer.role === "moderator") return true;
    throw new ForbiddenError("forbidden", "The operation requires the moderator role");
  },
};

/**
 * Checks access and input against openapi.yaml. Uploads go to temporary files, listed in
 * `request.files`, so that concurrent uploads do not grow the heap.
 */
function enforceContract({ uploadStorage }, { validateResponses }) {
  return OpenApiValidator.middleware({
    // The validator mutates the document that it is given.
    apiSpec: JSON.parse(JSON.stringify(apiDocument)),
    validateRequests: { allErrors: true },
    // The default mode accepts dates like February 30.
    ajvFormats: { mode: "full" },
    validateResponses,
    validateSecurity: { handlers: SECURITY_HANDLERS },
    fileUploader: {
      dest: uploadStorage.directory,
      limits: { fileSize: schemas.UploadedFile["x-max-bytes"], files: 1, fields: 10 },
    },
  });
}

module.exports = { enforceContract };
