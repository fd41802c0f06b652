const { parseRows } = require("../../domain/spreadsheet/rowParsing");
const { addMilliseconds } = require("../../domain/time");
const {
  LISTING_CREATION_LIMIT,
  applyListingEdit,
  insertDraft,
} = require("../listings/listingWrites");
const { lockActiveProfile } = require("../profileLocks");
const { consumeRateLimit } = require("../rateLimits");
const { planImport } = require("./importPlanning");
const { readTable } = require("./tableReading");

async function getMarket({ config, models }) {
  const { postalCode } = await models.PostalCode.findOne({ attributes: ["postalCode"] });
  return { locale: config.locale, currency: config.currency, postalCodeLength: postalCode.length };
}

async function storeRows(context, viewer, rows, transaction) {
  const cost = rows.filter((row) => row.action === "create").length;
  await consumeRateLimit(context, LISTING_CREATION_LIMIT, viewer.id, { cost, transaction });
  const now = context.clock.now();
  for (const [index, row] of rows.entries()) {
    if (row.action === "update") {
      await applyListingEdit(context, row.listing, row.plan, transaction);
    }
    if (row.action === "create") {
      // Listings are sorted newest first, so descending times keep the order of the file.
      const createdAt = addMilliseconds(now, -index);
      const draft = { providerId: viewer.id, plan: row.plan, createdAt };
      row.listing = await insertDraft(context, draft, transaction);
    }
  }
}

/**
 * Creates and updates the viewer's listings from a CSV or XLSX file, skipping rows with errors.
 * @param {import("../../context").Context} context
 * @param {import("../../context").Viewer} viewer
 * @param {{file?: {path: string, size: number}, dryRun: boolean}} request
 * @returns {Promise<{table: import("../../domain/spreadsheet/table").Table,
 *   rows: import("./importPlanning").PlannedRow[]}>}
 */
async function importListings(context, viewer, { file, dryRun }) {
  const table = await readTable(file);
  const parsedRows = parseRows(table, await getMarket(context));
  return context.sequelize.transaction(async (transaction) => {
    // A retry waits here for the first attempt, and then finds every row unchanged.
    if (!dryRun) await lockActiveProfile(context, viewer.id, transaction);
    const rows = await planImport(context, viewer.id, parsedRows, transaction);
    if (!dryRun) await storeRows(context, viewer, rows, transaction);
    return { table, rows };
  });
}

module.exports = { importListings };
