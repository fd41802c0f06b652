/** The columns in export order. `headers` has the exported header first, then its synonyms. */
const COLUMNS = {
  id: { headers: ["id"] },
  externalId: { headers: ["external id", "unit"] },
  type: { headers: ["type", "space type"] },
  title: { headers: ["title", "name"] },
  description: { headers: ["description"] },
  address: { headers: ["address", "street address"] },
  district: { headers: ["district", "neighborhood"] },
  postalCode: { headers: ["postal code", "zip", "zip code"] },
  lat: { headers: ["latitude", "lat"] },
  lng: { headers: ["longitude", "lng"] },
  price: { headers: ["price", "rent"] },
  pricePeriod: { headers: ["period", "price period"] },
  sizeSqm: { headers: ["size m2", "sqm", "size sqm", "m2", "square meters"] },
  sizeSqft: { field: "sizeSqm", headers: ["size sq ft", "sqft", "size sf", "square feet"] },
  sizeWithUnit: { field: "sizeSqm", headers: ["size"] },
  capacity: { headers: ["capacity", "desks"] },
  furnished: { headers: ["furnished"] },
  amenities: { headers: ["amenities"] },
  availableFrom: { headers: ["available from"] },
  minimumTermMonths: { headers: ["minimum term", "minimum term months"] },
  deposit: { headers: ["deposit"] },
};

/** Reduces a header or a choice to its letters and digits: "Size (m²)" becomes "sizem2". */
function normalizeLabel(label) {
  return String(label)
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, "");
}

const COLUMN_NAMES_BY_HEADER = new Map(
  Object.entries(COLUMNS).flatMap(([name, { headers }]) =>
    headers.map((header) => [normalizeLabel(header), name]),
  ),
);

/** @returns {string | undefined} The key in COLUMNS that a header cell stands for. */
function findColumnName(header) {
  return COLUMN_NAMES_BY_HEADER.get(normalizeLabel(header));
}

/** @returns {string} The listing field that a column sets. */
function getFieldName(columnName) {
  return COLUMNS[columnName].field ?? columnName;
}

module.exports = { COLUMNS, normalizeLabel, findColumnName, getFieldName };
