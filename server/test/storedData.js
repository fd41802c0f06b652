const END_OF_TIME = new Date("9999-12-31");

/** Returns the names of the tables with a row that contains `text`, in any column and any case. */
async function findTablesContaining({ sequelize, queryPrepared }, text) {
  const matchingTableNames = [];
  for (const tableName of await sequelize.getQueryInterface().showAllTables()) {
    const rows = await queryPrepared(
      `SELECT FROM "${tableName}" record WHERE strpos(lower(record::text), lower($1)) > 0 LIMIT 1`,
      [text],
    );
    if (rows.length > 0) matchingTableNames.push(tableName);
  }
  return matchingTableNames;
}

/** Returns the keys of all stored photos and documents. */
async function listStoredFiles({ photoStorage, documentStorage }) {
  const keys = [];
  for (const storage of [photoStorage, documentStorage]) {
    for await (const key of storage.listKeysOlderThan(END_OF_TIME)) keys.push(key);
  }
  return keys;
}

module.exports = { findTablesContaining, listStoredFiles };
