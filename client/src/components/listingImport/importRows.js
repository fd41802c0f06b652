/** The appearance of each row action, in the order of the filter chips. */
export const IMPORT_ACTIONS = {
  error: { label: "Needs a fix", tone: "error" },
  create: { label: "New", tone: "success" },
  update: { label: "Update", tone: "warning" },
  unchanged: { label: "No change", tone: "neutral" },
};

export function filterRows(rows, action) {
  return rows.filter((row) => row.action === action);
}

export function isChangedRow({ action }) {
  return action === "create" || action === "update";
}

/** The row's submit errors that a spreadsheet can fix, which excludes photos. */
export function getMissingDetails(row) {
  const entries = isChangedRow(row) ? Object.entries(row.listing.submitErrors) : [];
  return Object.fromEntries(entries.filter(([fieldName]) => fieldName !== "photos"));
}

export function isIncompleteRow(row) {
  return Object.keys(getMissingDetails(row)).length > 0;
}

export function hasDistantPin(row) {
  return isChangedRow(row) && row.listing.hasDistantPin;
}

/** "All", then each group of rows that is not empty. */
export function buildRowFilters(rows) {
  const filters = [
    ...Object.entries(IMPORT_ACTIONS).map(([action, { label }]) => ({
      label,
      rows: filterRows(rows, action),
    })),
    { label: "Incomplete", rows: rows.filter(isIncompleteRow) },
    { label: "Check pin", rows: rows.filter(hasDistantPin) },
  ];
  return [{ label: "All", rows }, ...filters.filter((filter) => filter.rows.length > 0)];
}

/**
 * Returns the rows of an import's result that it stored. A retried request finds them unchanged, so
 * those take their action from the preview.
 */
export function findImportedRows(previewRows, resultRows) {
  return resultRows
    .map((row, index) =>
      row.action === "unchanged" ? { ...row, action: previewRows[index].action } : row,
    )
    .filter(isChangedRow);
}
