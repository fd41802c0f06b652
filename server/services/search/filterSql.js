const {
  EARTH_RADIUS_KM,
  calculateCircleBounds,
  splitAtAntimeridian,
  toRadians,
} = require("../../domain/geo");
const { getPricePeriod, hasCenter } = require("../../domain/searchFilter");

/**
 * @typedef {import("../../domain/searchFilter").SearchFilter} SearchFilter
 * @typedef {import("../sqlBindings").Bind} Bind
 */

/** @param {Array<string | false | undefined>} conditions */
function joinConditions(conditions) {
  return conditions.filter(Boolean).join(" AND ") || "true";
}

function buildBoundsSql(bounds, bind) {
  const [, south, , north] = bounds;
  const lngConditions = splitAtAntimeridian(bounds).map(
    ([west, , east]) => `lng BETWEEN ${bind(west)} AND ${bind(east)}`,
  );
  return `lat BETWEEN ${bind(south)} AND ${bind(north)} AND (${lngConditions.join(" OR ")})`;
}

// Equal to sin(x / 2) ^ 2, for which PostgreSQL raises an underflow error when x is tiny.
const buildHaversineSql = (degreesSql) => `(1 - cos(radians(${degreesSql}))) / 2`;

/**
 * The great-circle distance in km from the filter's center, by the haversine formula.
 * @param {SearchFilter} filter
 * @param {Bind} bind
 */
function buildDistanceSql({ centerLat, centerLng }, bind) {
  const centerCosine = Math.cos(toRadians(centerLat));
  return `${2 * EARTH_RADIUS_KM} * asin(least(1, sqrt(
    ${buildHaversineSql(`lat - ${bind(centerLat)}`)} +
    ${buildHaversineSql(`lng - ${bind(centerLng)}`)} * cos(radians(lat)) * ${bind(centerCosine)})))`;
}

// The bounding box can use an index, and leaves few rows for the exact distance.
function buildCircleSql(filter, bind) {
  const { centerLat: lat, centerLng: lng, radiusKm } = filter;
  const boxSql = buildBoundsSql(calculateCircleBounds({ lat, lng }, radiusKm), bind);
  return `${boxSql} AND ${buildDistanceSql(filter, bind)} <= ${bind(radiusKm)}`;
}

function buildRangeSql(column, minimum, maximum, bind) {
  if (minimum === undefined && maximum === undefined) return undefined;
  return joinConditions([
    minimum !== undefined && `${column} >= ${bind(minimum)}`,
    maximum !== undefined && `${column} <= ${bind(maximum)}`,
  ]);
}

function buildPriceSql(filter, bind) {
  const rangeSql = buildRangeSql("price", filter.priceMin, filter.priceMax, bind);
  return (
    rangeSql && `period_rank = to_period_rank(${bind(getPricePeriod(filter))}) AND ${rangeSql}`
  );
}

/**
 * Builds one condition for each attribute filter, which is any but the area and the keywords.
 * @param {SearchFilter} filter
 * @param {Bind} bind
 * @returns {{name: string, amenity?: string, sql: string}[]} name is a RelaxedFilter.
 */
function buildAttributeConditions(filter, bind) {
  const { types, sizeMin, sizeMax, capacityMin, furnished, availableBy, amenities = [] } = filter;
  return [
    { name: "price", sql: buildPriceSql(filter, bind) },
    { name: "size", sql: buildRangeSql("size_sqm", sizeMin, sizeMax, bind) },
    { name: "capacityMin", sql: capacityMin && `capacity >= ${bind(capacityMin)}` },
    { name: "furnished", sql: furnished !== undefined && `furnished = ${bind(furnished)}` },
    { name: "availableBy", sql: availableBy && `available_from <= ${bind(availableBy)}` },
    { name: "types", sql: types && `type = ANY (${bind(types)})` },
    ...amenities.map((amenity) => ({
      name: "amenity",
      amenity,
      sql: `amenity_mask & to_amenity_mask(${bind([amenity])}) > 0`,
    })),
  ].filter((condition) => condition.sql);
}

/**
 * Builds the condition on listing_search that the list, the map, the counts and the alerts share.
 * @param {SearchFilter} filter
 * @param {Bind} bind
 * @returns {string}
 */
function buildFilterSql(filter, bind) {
  return joinConditions([
    filter.city && `city = ${bind(filter.city)}`,
    filter.bounds && buildBoundsSql(filter.bounds, bind),
    hasCenter(filter) && buildCircleSql(filter, bind),
    filter.q && `keywords @@ to_keyword_query(${bind(filter.q)})`,
    ...buildAttributeConditions(filter, bind).map((condition) => condition.sql),
  ]);
}

module.exports = { buildAttributeConditions, buildDistanceSql, buildFilterSql, joinConditions };
