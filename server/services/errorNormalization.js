const { ApplicationError, UnavailableError } = require("../domain/errors");
const { isDatabaseUnavailable } = require("../models/database");

function convertError(error) {
  if (error instanceof ApplicationError) return error;
  if (isDatabaseUnavailable(error)) {
    return new UnavailableError("database_unavailable", "The database is unavailable");
  }
  return new ApplicationError(500, "internal_error", "The server failed to handle the request");
}

/**
 * Converts any error to one that is safe to send to a client, and logs the server's own failures.
 * @param {import("../context").Context} context
 * @param {Error} error
 * @returns {ApplicationError}
 */
function normalizeError(context, error) {
  const applicationError = convertError(error);
  if (applicationError.status >= 500) {
    context.logger.error({ error, code: applicationError.code }, applicationError.message);
  }
  return applicationError;
}

module.exports = { normalizeError };
