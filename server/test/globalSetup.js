const { migrateDatabase } = require("../scripts/databaseMigration");
const { createTemporaryEnvironment } = require("./temporaryEnvironment");

/** Migrates one template database, which each test file copies. */
module.exports = async function createTemplateDatabase() {
  globalThis.templateEnvironment = await createTemporaryEnvironment();
  await migrateDatabase(globalThis.templateEnvironment.variables.DATABASE_URL);
  process.env.TEMPLATE_DATABASE_NAME = globalThis.templateEnvironment.databaseName;
};
