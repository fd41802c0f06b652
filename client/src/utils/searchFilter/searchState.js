/**
 * @typedef {object} Search
 * @property {object} filter The contract's SearchFilter; a field that is not set is absent.
 * @property {string | null} placeLabel Name of the center of a radius search.
 * @property {"newest" | "price" | "size" | "distance"} sort
 */

/** @type {Search} */
export const DEFAULT_SEARCH = { filter: {}, placeLabel: null, sort: "newest" };

export const DEFAULT_PRICE_PERIOD = "month";

/** The filter fields of each criterion, under the names that the API's relaxations use. */
const FIELDS_BY_CRITERION = {
  area: ["city", "centerLat", "centerLng", "radiusKm", "bounds"],
  q: ["q"],
  types: ["types"],
  price: ["priceMin", "priceMax", "pricePeriod"],
  size: ["sizeMin", "sizeMax"],
  capacityMin: ["capacityMin"],
  furnished: ["furnished"],
  availableBy: ["availableBy"],
  amenities: ["amenities"],
};

const isSet = (value) => value !== null && value !== undefined && value.length !== 0;

const isAreaField = (field) => FIELDS_BY_CRITERION.area.includes(field);

export const hasCenter = (filter) => filter.centerLat !== undefined;

export const hasArea = (filter) => Object.keys(filter).some(isAreaField);

/** Whether `filter` has a field that `clearFilters` removes. */
export const hasFilters = (filter) => !Object.keys(filter).every(isAreaField);

/** The server applies the price period only together with a bound. */
export const hasPriceBound = (filter) => "priceMin" in filter || "priceMax" in filter;

export const getPricePeriod = (filter) => filter.pricePeriod ?? DEFAULT_PRICE_PERIOD;

/** Merges `changes` into the filter. Null, empty text and an empty array remove a field. */
export function updateFilter(search, changes) {
  const entries = Object.entries({ ...search.filter, ...changes });
  return { ...search, filter: Object.fromEntries(entries.filter(([, value]) => isSet(value))) };
}

function removeFields(search, fields) {
  return updateFilter(search, Object.fromEntries(fields.map((field) => [field, null])));
}

/**
 * Replaces the city, radius or bounds with `area`. A center selects the distance sort, which no
 * other area supports.
 *
 * @param {Search} search
 * @param {import("./areas").Area} area
 */
export function setArea(search, { placeLabel = null, ...areaFields }) {
  const { filter } = updateFilter(removeFields(search, FIELDS_BY_CRITERION.area), areaFields);
  if (hasCenter(filter)) return { filter, placeLabel, sort: "distance" };
  return {
    filter,
    placeLabel,
    sort: search.sort === "distance" ? DEFAULT_SEARCH.sort : search.sort,
  };
}

/** @param {keyof FIELDS_BY_CRITERION} criterion */
export function removeCriterion(search, criterion) {
  if (criterion === "area") return setArea(search, {});
  return removeFields(search, FIELDS_BY_CRITERION[criterion]);
}

/** Removes the one filter that a relaxation of the search summary names. */
export function applyRelaxation(search, relaxation) {
  if (relaxation.filter !== "amenity") return removeCriterion(search, relaxation.filter);
  const amenities = search.filter.amenities.filter((amenity) => amenity !== relaxation.amenity);
  return updateFilter(search, { amenities });
}

/** Removes every criterion except the area. */
export function clearFilters(search) {
  const fields = Object.keys(search.filter).filter((field) => !isAreaField(field));
  return removeFields(search, fields);
}

/** Builds a search, with its default sort, from a stored filter. */
export function createSearch({ filter, placeLabel = null }) {
  return { filter, placeLabel, sort: hasCenter(filter) ? "distance" : DEFAULT_SEARCH.sort };
}
