const { randomBytes } = require("node:crypto");
const fs = require("node:fs/promises");
const os = require("node:os");
const path = require("node:path");
const { createDatabase, dropDatabase } = require("../dev/databaseAdministration");

/**
 * Creates a temporary database and storage directory.
 * @param {string} [templateName] The database to copy. Without it, the database has no schema.
 * @returns {Promise<{databaseName: string, variables: Record<string, string>,
 *   destroy: () => Promise<void>}>} `variables` is a complete server environment.
 */
async function createTemporaryEnvironment(templateName) {
  const databaseName = `floorlark_test_${randomBytes(6).toString("hex")}`;
  const variables = {
    DATABASE_URL: await createDatabase(databaseName, templateName),
    STORAGE_DIRECTORY: await fs.mkdtemp(path.join(os.tmpdir(), "floorlark-")),
    SMTP_URL: "smtp://127.0.0.1",
    MAIL_FROM: "Floorlark <hello@floorlark.example>",
    PUBLIC_URL: "https://floorlark.example",
    DATABASE_POOL_SIZE: "6",
    PASSWORD_HASH_ROUNDS: "4",
  };

  async function destroy() {
    await dropDatabase(databaseName);
    await fs.rm(variables.STORAGE_DIRECTORY, { recursive: true, force: true });
  }

  return { databaseName, variables, destroy };
}

module.exports = { createTemporaryEnvironment };
