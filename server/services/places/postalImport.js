const { UniqueConstraintError } = require("sequelize");
const { createGazetteer } = require("../../domain/places/gazetteer");
const { buildPlaceTables } = require("../../domain/places/placeTables");
const { toPostalRows } = require("../../domain/places/postalRows");
const { US_POSTAL_FILE_PATH, readGazetteerEntries, readPostalFile } = require("./geoNamesFiles");

async function readPlaceTables(filePath, { isTerritory }) {
  const rows = toPostalRows(await readPostalFile(filePath), { isTerritory });
  const countryCodes = new Set(rows.map((row) => row.countryCode));
  const gazetteer = createGazetteer(await readGazetteerEntries(countryCodes));
  return { countryCodes: [...countryCodes], ...buildPlaceTables(rows, gazetteer) };
}

async function writePlaceTables({ sequelize }, tables, mode, transaction) {
  const executeSql = (sql, bind) => sequelize.query(sql, { bind, transaction });
  const deleteRows = (table) =>
    mode === "replace"
      ? executeSql(`DELETE FROM ${table}`)
      : executeSql(`DELETE FROM ${table} WHERE country_code = ANY ($1)`, [tables.countryCodes]);
  const insertRows = (table, rows) =>
    executeSql(`INSERT INTO ${table} SELECT * FROM json_populate_recordset(NULL::${table}, $1)`, [
      JSON.stringify(rows),
    ]);

  // Serializes concurrent imports. Readers see the previous rows until the commit.
  await executeSql("LOCK TABLE postal_codes IN EXCLUSIVE MODE");
  await deleteRows("postal_codes");
  await deleteRows("places");
  await insertRows("postal_codes", tables.postalCodes);
  await insertRows("places", tables.places);
  await insertRows("place_names", tables.placeNames);
  await executeSql("ANALYZE postal_codes, places, place_names");
}

/**
 * Imports a GeoNames postal file in one transaction. Existing listings keep their city.
 * @param {import("../../context").Context} context
 * @param {{filePath: string, mode: "replace" | "add"}} options "replace" is for another country.
 *   "add" is for a territory, whose country code serves as its state.
 * @returns {Promise<{postalCodeCount: number, placeCount: number}>}
 */
async function importPostalFile(context, { filePath, mode }) {
  const tables = await readPlaceTables(filePath, { isTerritory: mode === "add" });
  try {
    await context.sequelize.transaction((transaction) =>
      writePlaceTables(context, tables, mode, transaction),
    );
  } catch (error) {
    if (!(error instanceof UniqueConstraintError)) throw error;
    throw new Error(`${filePath} overlaps the existing postal table: ${error.parent.detail}`, {
      cause: error,
    });
  }
  return { postalCodeCount: tables.postalCodes.length, placeCount: tables.places.length };
}

/**
 * Fills an empty postal table with the bundled codes of the United States.
 * @param {import("../../context").Context} context
 * @returns {Promise<void>}
 */
async function ensurePostalTable(context) {
  if (await context.models.PostalCode.findOne()) return;
  await importPostalFile(context, { filePath: US_POSTAL_FILE_PATH, mode: "replace" });
}

module.exports = { ensurePostalTable, importPostalFile };
