const os = require("node:os");
const pg = require("pg");

/** Returns DATABASE_URL, or the default development database on localhost. */
function getDevDatabaseUrl() {
  const url = new URL(process.env.DATABASE_URL ?? "postgres://localhost/floorlark_dev");
  url.username ||= process.env.PGUSER ?? os.userInfo().username;
  return url.href;
}

/** Returns the address of another database on the development PostgreSQL server. */
function buildDatabaseUrl(databaseName) {
  const url = new URL(getDevDatabaseUrl());
  url.pathname = databaseName;
  return url.href;
}

function getDatabaseName(databaseUrl) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Runs a statement in the `postgres` maintenance database and returns its rows. */
async function queryMaintenanceDatabase(text, values) {
  const client = new pg.Client({
    connectionString: buildDatabaseUrl("postgres"),
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
  } catch (error) {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} as ${client.user} ` +
        `(${error.message || error.code}). Start PostgreSQL and set DATABASE_URL to a role with ` +
        "CREATEDB, like postgres://user:password@localhost/floorlark_dev.",
      { cause: error },
    );
  }
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

async function hasDatabase(databaseName) {
  const sql = "SELECT FROM pg_database WHERE datname = $1";
  return (await queryMaintenanceDatabase(sql, [databaseName])).length > 0;
}

/** Creates a database, as a copy of `templateName` if given, and returns its address. */
async function createDatabase(databaseName, templateName = "template0") {
  const [database, template] = [databaseName, templateName].map(pg.escapeIdentifier);
  await queryMaintenanceDatabase(
    `CREATE DATABASE ${database} TEMPLATE ${template} ENCODING 'UTF8'`,
  );
  return buildDatabaseUrl(databaseName);
}

// WITH (FORCE) fails for a non-superuser whenever an autovacuum worker is in the database.
async function dropDatabase(databaseName) {
  await queryMaintenanceDatabase(
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = user",
    [databaseName],
  );
  await queryMaintenanceDatabase(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)}`);
}

module.exports = {
  getDevDatabaseUrl,
  buildDatabaseUrl,
  getDatabaseName,
  hasDatabase,
  createDatabase,
  dropDatabase,
};
