/** An expected failure, with the HTTP status and the stable code that clients receive. */
class ApplicationError extends Error {
  constructor(status, code, message, options) {
    super(message, options);
    this.name = new.target.name;
    this.status = status;
    this.code = code;
  }
}

class ValidationError extends ApplicationError {
  /**
   * @param {Record<string, string>} fields An error code for each invalid field.
   * @param {string} [message]
   */
  constructor(fields, message = `Invalid fields: ${JSON.stringify(fields)}`) {
    super(400, "validation_failed", message);
    this.fields = fields;
  }
}

class AuthenticationError extends ApplicationError {
  constructor(code = "unauthenticated", message = "The bearer token is missing or revoked") {
    super(401, code, message);
  }
}

class ForbiddenError extends ApplicationError {
  constructor(code, message) {
    super(403, code, message);
  }
}

class NotFoundError extends ApplicationError {
  constructor(resourceName, id) {
    super(404, "not_found", `${resourceName} ${id} does not exist or is not visible to the caller`);
  }
}

class ConflictError extends ApplicationError {
  constructor(code, message) {
    super(409, code, message);
  }
}

class PayloadTooLargeError extends ApplicationError {
  constructor(code, message) {
    super(413, code, message);
  }
}

class RateLimitError extends ApplicationError {
  /** @param {{name: string, limit: number, windowMs: number}} rule */
  constructor({ name, limit, windowMs }) {
    super(429, "rate_limited", `Rate limit ${name} allows ${limit} per ${windowMs / 1000} s`);
  }
}

class UnavailableError extends ApplicationError {
  constructor(code, message, cause) {
    super(503, code, message, { cause });
  }
}

module.exports = {
  ApplicationError,
  ValidationError,
  AuthenticationError,
  ForbiddenError,
  NotFoundError,
  ConflictError,
  PayloadTooLargeError,
  RateLimitError,
  UnavailableError,
};
