const { isDate } = require("node:util/types");
const { findSubmitErrors } = require("../domain/listingValidation");
const { findColumnName, getFieldName } = require("../domain/spreadsheet/columns");

const MAX_QUOTED_LENGTH = 60;

function quoteCell(cell = "") {
  if (isDate(cell)) return cell.toISOString().slice(0, 10);
  return String(cell).slice(0, MAX_QUOTED_LENGTH).toWellFormed();
}

/** Finds the column that set `field`. Of two size columns, it is the last one with a value. */
function findColumnIndex(field, headers, cells) {
  const indexes = [...headers.keys()].filter((index) => {
    const columnName = findColumnName(headers[index]);
    return columnName && getFieldName(columnName) === field;
  });
  return indexes.findLast((index) => cells[index] !== "") ?? indexes[0];
}

function serializeRowError({ field, code }, { rowNumber, cells }, headers) {
  const columnIndex = findColumnIndex(field, headers, cells);
  const column = headers[columnIndex] ?? null;
  const value = quoteCell(cells[columnIndex]);
  const location = field ? `, column "${column ?? field}", value "${value}"` : "";
  return { field, column, value, code, message: `Row ${rowNumber}${location}: ${code}` };
}

function serializeRowListing({ listing, content, plan }) {
  return {
    id: listing?.id ?? null,
    ...content,
    submitErrors: findSubmitErrors(content, listing?.photos.length ?? 0),
    hasDistantPin: plan.hasDistantPin,
  };
}

function serializeRow(row, headers) {
  const isUpdate = row.action === "update";
  return {
    rowNumber: row.rowNumber,
    action: row.action,
    listing: serializeRowListing(row),
    changedFields: isUpdate ? Object.keys(row.plan.changes) : [],
    leavesBrowse: isUpdate && row.plan.leavesBrowse,
    errors: row.errors.map((error) => serializeRowError(error, row, headers)),
  };
}

function serializeImport({ table: { headers, ignoredSheets }, rows }) {
  return {
    rows: rows.map((row) => serializeRow(row, headers)),
    ignoredColumns: headers.filter((header) => header && !findColumnName(header)),
    ignoredSheets,
  };
}

module.exports = { serializeImport };
