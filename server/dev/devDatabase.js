const { migrateDatabase } = require("../scripts/databaseMigration");
const { createDatabase, getDatabaseName, hasDatabase } = require("./databaseAdministration");
const { seedDatabase } = require("./seed/seedDatabase");

// The seed creates this table before its first write, and inserts a row after its last.
const SEED_TABLE = "dev_seed";

async function assertDevDatabase({ sequelize, models, config }) {
  const tableNames = await sequelize.getQueryInterface().showAllTables();
  const hasAccounts = tableNames.includes("profiles") && (await models.Profile.count()) > 0;
  if (hasAccounts && !tableNames.includes(SEED_TABLE)) {
    throw new Error(
      `Database ${getDatabaseName(config.databaseUrl)} has accounts that the development seed did ` +
        "not create. Set DATABASE_URL to a new database, so that test logins cannot reach real data.",
    );
  }
}

async function seedOnce(context, options) {
  const { sequelize } = context;
  await sequelize.query(`CREATE TABLE IF NOT EXISTS ${SEED_TABLE} (completed_at timestamptz)`);
  const [completions] = await sequelize.query(`SELECT * FROM ${SEED_TABLE}`);
  if (completions.length > 0) return;

  context.logger.info("Seeding the development database");
  // Removes what an interrupted seed left.
  await sequelize.query("TRUNCATE profiles CASCADE");
  await seedDatabase(context, options);
  await sequelize.query(`INSERT INTO ${SEED_TABLE} VALUES (now())`);
}

/**
 * Creates, migrates and seeds the development database, skipping the steps that are done.
 * @param {import("../context").Context} context
 * @param {{photoDirectory?: string}} [options]
 */
async function prepareDevDatabase(context, options) {
  const { databaseUrl } = context.config;
  const databaseName = getDatabaseName(databaseUrl);
  if (!(await hasDatabase(databaseName))) await createDatabase(databaseName);
  await assertDevDatabase(context);
  await migrateDatabase(databaseUrl);
  await seedOnce(context, options);
}

module.exports = { prepareDevDatabase };
