const { isDate } = require("node:util/types");
const { findSubmitErrors } = require("../domain/listingValidation");
const { findColumnName, getFieldName } = require("../domain/spreadsheet/columns");

const MAX_QUOTED_LENGTH = 60;

function quoteCell(cell = "") {
  if (isDate(cell)) return cell.toJSON()?.slice(0, 10) ?? "";
  return String(cell).slice(0, MAX_QUOTED_LENGTH).toWellFormed();
}

function listKnownColumns(headers) {
  return headers.flatMap((header, index) => {
    const columnName = findColumnName(header);
    return columnName ? [{ header, index, field: getFieldName(columnName) }] : [];
  });
}

/** Finds the column that set `field`. Of two size columns, it is the last one with a value. */
function findColumn(field, columns, cells) {
  const candidates = columns.filter((column) => column.field === field);
  return candidates.findLast(({ index }) => cells[index] !== "") ?? candidates[0];
}

function serializeRowError({ field, code }, { rowNumber, cells }, columns) {
  const { header: column = null, index } = findColumn(field, columns, cells) ?? {};
  const value = quoteCell(cells[index]);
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

function serializeRow(row, columns) {
  const isUpdate = row.action === "update";
  return {
    rowNumber: row.rowNumber,
    action: row.action,
    listing: serializeRowListing(row),
    changedFields: isUpdate ? Object.keys(row.plan.changes) : [],
    leavesBrowse: isUpdate && row.plan.leavesBrowse,
    errors: row.errors.map((error) => serializeRowError(error, row, columns)),
  };
}

function serializeImport({ table: { headers, ignoredSheets }, rows }) {
  const columns = listKnownColumns(headers);
  return {
    rows: rows.map((row) => serializeRow(row, columns)),
    ignoredColumns: headers.filter((header) => header && !findColumnName(header)),
    ignoredSheets,
  };
}

module.exports = { serializeImport };
