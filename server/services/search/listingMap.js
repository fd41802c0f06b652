const { schemas } = require("../../config/contract");
const { parseSearchFilter } = require("../../domain/searchFilter");
const { queryRows } = require("../sqlBindings");
const { buildFilterSql } = require("./filterSql");
const { findGridCells } = require("./mapGrid");

const MAX_PIN_COUNT = schemas.ListingMap.properties.pins.maxItems;

const buildPinsSql = (conditionSql) => `
  SELECT id, lat, lng, price::float8, price_period AS "pricePeriod"
  FROM (SELECT id FROM listing_search WHERE ${conditionSql} LIMIT ${MAX_PIN_COUNT + 1}) AS pin
  JOIN listings USING (id)
  ORDER BY id`;

async function findPinsAt(context, filter, points) {
  if (points.length === 0) return [];
  return queryRows(context, (bind) => {
    const pointsSql = points.map(({ lat, lng }) => `(${bind(lat)}, ${bind(lng)})`).join(", ");
    return buildPinsSql(`${buildFilterSql(filter, bind)} AND (lat, lng) IN (${pointsSql})`);
  });
}

/**
 * Finds every match inside the bounds: as pins if they fit, and otherwise as grid clusters, with a
 * pin for each listing that is alone in its cell.
 * @param {import("../../context").Context} context
 * @param {object} query The fields of a SearchFilter, with bounds.
 * @returns {Promise<{pins: object[], clusters: object[]}>}
 */
async function getListingMap(context, query) {
  const filter = parseSearchFilter(query);
  const pins = await queryRows(context, (bind) => buildPinsSql(buildFilterSql(filter, bind)));
  if (pins.length <= MAX_PIN_COUNT) return { pins, clusters: [] };

  const cells = await findGridCells(context, filter);
  const singleListingCells = cells.filter((cell) => cell.listingCount === 1);
  return {
    pins: await findPinsAt(context, filter, singleListingCells),
    clusters: cells.filter((cell) => cell.listingCount > 1),
  };
}

module.exports = { getListingMap };
