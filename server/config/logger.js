const pino = require("pino");

// Database errors carry their SQL and parameters, which can hold codes and password hashes.
function serializeError({ name, code, message, stack, cause }) {
  return { name, code, message, stack, cause: cause?.message };
}

/**
 * Creates the JSON logger. Log an error as `logger.error({ error }, "message")`.
 * @param {string} level
 * @param {import("pino").DestinationStream} [destination] Defaults to standard output.
 */
function createLogger(level, destination) {
  return pino({ level, serializers: { error: serializeError, err: serializeError } }, destination);
}

module.exports = { createLogger };
