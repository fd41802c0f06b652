const { stringify } = require("csv-stringify/sync");
const { AMENITY_LABELS, TYPE_LABELS } = require("../../domain/listingLabels");
const { COLUMNS } = require("../../domain/spreadsheet/columns");
const { SQM_PER_SQFT } = require("../../domain/spreadsheet/numberCells");
const { escapeFormula } = require("../../domain/spreadsheet/textCells");
const { NEWEST_FIRST_ORDER } = require("../listings/ownListings");

const OMITTED_COLUMNS_BY_UNITS = {
  metric: ["sizeSqft", "sizeWithUnit"],
  imperial: ["sizeSqm", "sizeWithUnit"],
};

/** Prefers whole square feet, unless importing them would change the stored size. */
function convertToSqft(sizeSqm) {
  const sizeSqft = sizeSqm / SQM_PER_SQFT;
  const isLossless = (Math.round(sizeSqft) * SQM_PER_SQFT).toFixed(2) === sizeSqm.toFixed(2);
  return Number(sizeSqft.toFixed(isLossless ? 0 : 2));
}

function formatCell(listing, columnName) {
  if (columnName === "sizeSqft") return listing.sizeSqm && convertToSqft(listing.sizeSqm);
  if (columnName === "furnished") return listing.furnished ? "Yes" : "No";
  if (columnName === "amenities") {
    return listing.amenities.map((amenity) => AMENITY_LABELS[amenity]).join(", ");
  }
  if (columnName === "type") return TYPE_LABELS[listing.type];
  const value = listing[columnName];
  return typeof value === "string" ? escapeFormula(value) : value;
}

/**
 * @param {import("../../context").Context} context
 * @param {import("../../context").Viewer} viewer
 * @returns {Promise<string>} All of the viewer's listings as CSV, in the viewer's units.
 */
async function exportListings({ models }, viewer) {
  const { units } = await models.Profile.findByPk(viewer.id);
  const listings = await models.Listing.findAll({
    attributes: { exclude: ["verifiedVersion"] },
    where: { providerId: viewer.id },
    order: NEWEST_FIRST_ORDER,
  });
  const columnNames = Object.keys(COLUMNS).filter(
    (name) => !OMITTED_COLUMNS_BY_UNITS[units].includes(name),
  );
  const records = [
    columnNames.map((name) => COLUMNS[name].headers[0]),
    ...listings.map((listing) => columnNames.map((name) => formatCell(listing, name))),
  ];
  // Without the byte order mark, Excel reads the file in a legacy encoding.
  return stringify(records, { bom: true, record_delimiter: "windows", quoted_match: /[;\t\r\n]/ });
}

module.exports = { exportListings };
