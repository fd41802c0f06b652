const { schemas } = require("../config/contract");
const { ValidationError } = require("./errors");

const FIELD_SCHEMAS = schemas.SearchFilter.properties;

const AREA_FIELDS = ["city", "centerLat", "centerLng", "radiusKm", "bounds"];

/** @typedef {Record<string, any>} SearchFilter The set fields of the contract's SearchFilter. */

function areBoundsValid([west, south, east, north]) {
  const crossesAntimeridian = west > 0 && east < 0;
  return (west <= east || crossesAntimeridian) && -90 <= south && south <= north && north <= 90;
}

function findFieldErrors(filter) {
  const errors = {};
  if (filter.priceMin > filter.priceMax) errors.priceMin = errors.priceMax = "reversed_range";
  if (filter.sizeMin > filter.sizeMax) errors.sizeMin = errors.sizeMax = "reversed_range";
  if (filter.bounds && !areBoundsValid(filter.bounds)) errors.bounds = "invalid";
  if ("centerLat" in filter || "centerLng" in filter || "radiusKm" in filter) {
    if (filter.centerLat === undefined) errors.centerLat = "required";
    if (filter.centerLng === undefined) errors.centerLng = "required";
  }
  return errors;
}

function normalizeValue(field, value) {
  if (typeof value === "string") return value.trim() || undefined;
  if (field === "types" || field === "amenities") {
    return value?.length ? [...new Set(value)].sort() : undefined;
  }
  return value;
}

/**
 * Applies the rules that the contract cannot express. Equivalent inputs give equal filters.
 * @param {object} input Query parameters or a request body that has passed the contract.
 * @returns {SearchFilter}
 * @throws {ValidationError}
 */
function parseSearchFilter(input) {
  const entries = Object.keys(FIELD_SCHEMAS)
    .map((field) => [field, normalizeValue(field, input[field])])
    .filter(([, value]) => value !== undefined);
  const filter = Object.fromEntries(entries);

  const errors = findFieldErrors(filter);
  if (Object.keys(errors).length > 0) throw new ValidationError(errors);
  return hasCenter(filter) ? { radiusKm: FIELD_SCHEMAS.radiusKm.maximum, ...filter } : filter;
}

/** @param {SearchFilter} filter */
function hasCenter(filter) {
  return filter.centerLat !== undefined;
}

/** @param {SearchFilter} filter */
function getPricePeriod(filter) {
  return filter.pricePeriod ?? "month";
}

/**
 * Tells whether no field outside `fields` restricts the matches. A price period alone does not.
 * @param {SearchFilter} filter
 * @param {string[]} fields
 */
function isRestrictedOnlyBy(filter, fields) {
  return Object.keys(filter).every((field) => field === "pricePeriod" || fields.includes(field));
}

const selectFields = (filter, isSelected) =>
  Object.fromEntries(Object.entries(filter).filter(([field]) => isSelected(field)));

/** @returns {SearchFilter} Only the city, circle and bounds of `filter`. */
function pickArea(filter) {
  return selectFields(filter, (field) => AREA_FIELDS.includes(field));
}

/** @returns {SearchFilter} `filter` without its city, circle and bounds. */
function omitArea(filter) {
  return selectFields(filter, (field) => !AREA_FIELDS.includes(field));
}

module.exports = {
  parseSearchFilter,
  hasCenter,
  getPricePeriod,
  isRestrictedOnlyBy,
  pickArea,
  omitArea,
};
