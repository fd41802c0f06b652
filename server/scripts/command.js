const { createLogger } = require("../config/logger");
const { openDatabase } = require("../models/database");

/**
 * Runs a program's main function. A failure prints its message and exits with status 1.
 * @param {() => Promise<void>} main
 */
function runCommand(main) {
  main().catch((error) => {
    console.error(error.message || error);
    process.exit(1);
  });
}

/**
 * Runs `operation` with a context that has only the database, the clock and the logger, so that
 * operator commands need no variable but DATABASE_URL.
 * @template Result
 * @param {string | undefined} databaseUrl
 * @param {(context: import("../context").Context) => Promise<Result>} operation
 * @returns {Promise<Result>}
 */
async function runWithDatabase(databaseUrl, operation) {
  if (!databaseUrl) throw new Error("DATABASE_URL is not set");
  const logger = createLogger("warn");
  const database = openDatabase({ databaseUrl, databasePoolSize: 2 }, logger);
  try {
    return await operation({ ...database, logger, clock: { now: () => new Date() } });
  } finally {
    await database.closeDatabase();
  }
}

module.exports = { runCommand, runWithDatabase };
