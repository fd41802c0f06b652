const { ApplicationError, ValidationError } = require("../domain/errors");

const FIELD_CODES_BY_KEYWORD = {
  required: "required",
  minLength: "too_short",
  maxLength: "too_long",
  minimum: "too_small",
  exclusiveMinimum: "too_small",
  maximum: "too_large",
  minItems: "too_few",
  maxItems: "too_many",
  uniqueItems: "duplicate",
  additionalProperties: "unknown_field",
};

const CODES_BY_STATUS = {
  401: "unauthenticated",
  403: "forbidden",
  404: "not_found",
  405: "method_not_allowed",
  413: "payload_too_large",
  415: "unsupported_media_type",
};

// A violation's path is like "/body/slots/0", and its errorCode like "minLength.openapi.validation".
function collectFieldCodes(violations) {
  const fieldCodes = new Map();
  for (const { path, errorCode = "" } of violations) {
    const fieldName = path.match(/^\/(?:body|query|params|headers)\/([^/]+)/)?.[1];
    if (!fieldName || fieldCodes.has(fieldName)) continue;
    fieldCodes.set(fieldName, FIELD_CODES_BY_KEYWORD[errorCode.split(".")[0]] ?? "invalid");
  }
  return Object.fromEntries(fieldCodes);
}

/**
 * Converts a 4xx error of the contract validator or the body parser.
 * @returns {ApplicationError}
 */
function convertContractError({ status, type, message, errors = [] }) {
  // The parser's own message quotes the body, which may hold a password.
  if (type === "entity.parse.failed") {
    return new ApplicationError(400, "malformed_json", "The request body is not valid JSON");
  }
  if (status === 400) return new ValidationError(collectFieldCodes(errors), message.slice(0, 500));
  return new ApplicationError(status, CODES_BY_STATUS[status] ?? "invalid_request", message);
}

module.exports = { convertContractError };
