const fs = require("node:fs");
const pg = require("pg");
const { ConnectionError, DatabaseError, DataTypes, Sequelize } = require("sequelize");

const CONNECTION_TIMEOUT_MS = 5000;
// SQLSTATE classes: connection exception, insufficient resources, operator intervention.
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57)/;

function defineModels(sequelize) {
  const modelFileNames = fs.readdirSync(__dirname).filter((name) => /^[A-Z].*\.js$/.test(name));
  for (const fileName of modelFileNames) require(`./${fileName}`)(sequelize, DataTypes);
  for (const model of Object.values(sequelize.models)) model.associate?.(sequelize.models);
  return sequelize.models;
}

// Sequelize cannot name a statement, so prepared statements run on a pg pool of their own.
function createStatementPool({ databaseUrl, databasePoolSize }, logger) {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.DATE, String);
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: databasePoolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    types,
  });
  pool.on("error", (error) => logger.warn({ error }, "An idle database connection failed"));
  return pool;
}

/**
 * Opens the database. Connections are made on first use.
 * @param {{databaseUrl: string, databasePoolSize?: number}} config
 * @param {import("pino").Logger} logger
 */
function openDatabase(config, logger) {
  const sequelize = new Sequelize(config.databaseUrl, {
    logging: false,
    define: { underscored: true, timestamps: false },
    pool: { max: config.databasePoolSize, acquire: 2 * CONNECTION_TIMEOUT_MS },
    dialectOptions: { connectionTimeoutMillis: CONNECTION_TIMEOUT_MS, keepAlive: true },
  });
  const statementPool = createStatementPool(config, logger);
  const statementNames = new Map();

  /**
   * Runs SQL with `$1` parameters as a prepared statement, outside any transaction.
   * `numeric` and `bigint` columns arrive as numbers, and `date` columns as YYYY-MM-DD.
   */
  async function queryPrepared(text, values) {
    if (!statementNames.has(text)) statementNames.set(text, `statement_${statementNames.size}`);
    const name = statementNames.get(text);
    try {
      return (await statementPool.query({ name, text, values })).rows;
    } catch (error) {
      throw new DatabaseError(error);
    }
  }

  return {
    sequelize,
    models: defineModels(sequelize),
    queryPrepared,
    closeDatabase: () => Promise.all([sequelize.close(), statementPool.end()]),
  };
}

// Sequelize does not wrap an error of the statements with which it sets up a new connection.
function isSetupInterrupted({ code, message }) {
  return ["ECONNRESET", "EPIPE"].includes(code) || message === "Connection terminated unexpectedly";
}

/** Tells a lost or refused connection from a statement that PostgreSQL rejected. */
function isDatabaseUnavailable(error) {
  if (error instanceof ConnectionError) return true;
  const driverError = error instanceof DatabaseError ? error.parent : error;
  if (driverError instanceof pg.DatabaseError) {
    return UNAVAILABLE_SQLSTATE_PATTERN.test(driverError.code);
  }
  return error instanceof DatabaseError || isSetupInterrupted(error);
}

module.exports = { openDatabase, isDatabaseUnavailable };
