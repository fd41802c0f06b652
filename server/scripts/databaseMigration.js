const { execFile } = require("node:child_process");
const path = require("node:path");
const { promisify } = require("node:util");
const { ensurePostalTable } = require("../services/places/postalImport");
const { runWithDatabase } = require("./command");

/**
 * Applies the pending migrations, and fills the postal table if it is empty.
 * @param {string} databaseUrl
 */
function migrateDatabase(databaseUrl) {
  return runWithDatabase(databaseUrl, async (context) => {
    const cliPath = require.resolve("sequelize-cli/lib/sequelize");
    await promisify(execFile)(process.execPath, [cliPath, "db:migrate"], {
      cwd: path.join(__dirname, ".."),
      env: { ...process.env, DATABASE_URL: databaseUrl },
    });
    await ensurePostalTable(context);
  });
}

module.exports = { migrateDatabase };
