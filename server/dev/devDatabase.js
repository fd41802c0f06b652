const { Op } = require("sequelize");
const { migrateDatabase } = require("../scripts/databaseMigration");
const { createDatabase, getDatabaseName, hasDatabase } = require("./databaseAdministration");
const { SEED_EMAILS } = require("./seed/accounts");
const { seedDatabase } = require("./seed/seedDatabase");

// The seed creates this table before its first write, and inserts a row after its last.
const SEED_TABLE = "dev_seed";

/** @returns {Promise<"absent" | "interrupted" | "complete">} */
async function getSeedStatus({ sequelize }) {
  if (!(await sequelize.getQueryInterface().tableExists(SEED_TABLE))) return "absent";
  const [completions] = await sequelize.query(`SELECT * FROM ${SEED_TABLE}`);
  return completions.length > 0 ? "complete" : "interrupted";
}

async function assertNoOtherAccounts({ sequelize, models, config }, seedStatus) {
  if (!(await sequelize.getQueryInterface().tableExists("profiles"))) return;
  const where = seedStatus === "interrupted" ? { email: { [Op.notIn]: SEED_EMAILS } } : {};
  if ((await models.Profile.count({ where })) > 0) {
    throw new Error(
      `Database ${getDatabaseName(config.databaseUrl)} has accounts that the development seed did ` +
        "not create. Set DATABASE_URL to a new database, so that test logins cannot reach real data.",
    );
  }
}

// TRUNCATE fires no row triggers, so the listings are first archived to empty the search tables.
async function deleteSeedData({ sequelize }) {
  await sequelize.query("UPDATE listings SET status = 'archived'");
  await sequelize.query("TRUNCATE profiles CASCADE");
}

async function runSeed(context, options) {
  const { sequelize, logger } = context;
  logger.info("Seeding the development database");
  await sequelize.query(`CREATE TABLE IF NOT EXISTS ${SEED_TABLE} (completed_at timestamptz)`);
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
  const seedStatus = await getSeedStatus(context);
  const needsSeed = seedStatus !== "complete";
  if (needsSeed) await assertNoOtherAccounts(context, seedStatus);
  await migrateDatabase(databaseUrl);
  if (seedStatus === "interrupted") await deleteSeedData(context);
  if (needsSeed) await runSeed(context, options);
}

module.exports = { prepareDevDatabase };
