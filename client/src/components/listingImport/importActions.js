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

export function countChangedRows(rows) {
  return filterRows(rows, "create").length + filterRows(rows, "update").length;
}
