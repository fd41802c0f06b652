const { cast, col, Op, where } = require("sequelize");
const { EMPTY_CONTENT, pickContent } = require("../../domain/listingContent");
const { createRowMatcher, hasIdentifier } = require("../../domain/spreadsheet/rowMatching");
const { planListingEdit } = require("../listings/editPlanning");
const { lockListings } = require("../listings/listingRecords");

/**
 * @typedef {import("../../domain/spreadsheet/rowParsing").ParsedRow} ParsedRow
 * @typedef {ParsedRow & {action: "create" | "update" | "unchanged" | "error", listing?: object,
 *   plan: import("../listings/editPlanning").EditPlan, content: object}} PlannedRow
 */

// A spreadsheet program saves a coordinate with fewer digits. About 10 cm is not a moved pin.
const PIN_TOLERANCE_DEGREES = 1e-6;

function lockCandidateListings(context, providerId, inputs, transaction) {
  const collectValues = (name) => inputs.map((input) => input[name]).filter(Boolean);
  const conditions = [
    // A cell can hold any text, which a comparison as uuid would reject.
    where(cast(col("Listing.id"), "text"), {
      [Op.in]: collectValues("id").map((id) => id.toLowerCase()),
    }),
    { externalId: collectValues("externalId") },
    { title: collectValues("title") },
    { title: null },
  ];
  return lockListings(context, { providerId, [Op.or]: conditions }, transaction);
}

function restorePinPrecision(input, listing) {
  const isSamePin = ["lat", "lng"].every(
    (name) => Math.abs(input[name] - listing?.[name]) < PIN_TOLERANCE_DEGREES,
  );
  return isSamePin ? { ...input, lat: listing.lat, lng: listing.lng } : input;
}

function pickStatedFields(input, content) {
  const names = Object.keys(input).filter((name) => input[name] !== null);
  return Object.fromEntries(names.map((name) => [name, content[name]]));
}

// A note below the table fills one cell.
function isNote({ cells }) {
  return cells.filter((cell) => cell !== "").length === 1;
}

// An unreadable cell also looks absent to the validation, so each field keeps its first error.
function collectErrors(row, matchError, plan) {
  const fieldErrors = Object.entries(plan.fieldErrors).map(([field, code]) => ({ field, code }));
  const errors = [...row.errors, matchError, ...fieldErrors].filter(Boolean);
  return errors.filter((error) => errors.find(({ field }) => field === error.field) === error);
}

async function planRow(context, { providerId, matcher, row }, transaction) {
  const { listing, error } = matcher.matchByIdentifier(row.input);
  const input = restorePinPrecision(row.input, listing);
  const plan = await planListingEdit(context, { providerId, listing, input }, transaction);
  const content = { ...(listing ? pickContent(listing) : EMPTY_CONTENT), ...plan.changes };
  const plannedRow = { ...row, listing, plan, content };
  const rejectRow = (errors) => ({ ...plannedRow, action: "error", errors });

  if (!listing && isNote(row)) return rejectRow([{ field: null, code: "not_a_listing" }]);
  const errors = collectErrors(row, error, plan);
  if (errors.length > 0) return rejectRow(errors);
  if (listing) return { ...plannedRow, action: plan.hasChanges ? "update" : "unchanged" };
  if (hasIdentifier(input)) return { ...plannedRow, action: "create" };

  const match = matcher.matchByContent(pickStatedFields(input, content));
  if (match.error) return rejectRow([match.error]);
  if (!match.listing) return { ...plannedRow, action: "create" };
  return { ...plannedRow, ...match, content: pickContent(match.listing), action: "unchanged" };
}

/**
 * Decides each row's action with the editor's own validation, and locks the listings involved.
 * @param {import("../../context").Context} context
 * @param {string} providerId
 * @param {ParsedRow[]} rows
 * @param {import("../../context").Transaction} transaction
 * @returns {Promise<PlannedRow[]>}
 */
async function planImport(context, providerId, rows, transaction) {
  const inputs = rows.map((row) => row.input);
  const matcher = createRowMatcher(
    await lockCandidateListings(context, providerId, inputs, transaction),
  );
  const plannedRows = [];
  for (const row of rows) {
    plannedRows.push(await planRow(context, { providerId, matcher, row }, transaction));
  }
  return plannedRows;
}

module.exports = { planImport };
