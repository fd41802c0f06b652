const { schemas } = require("../../config/contract");
const { parseSearchFilter } = require("../../domain/searchFilter");
const { queryRows } = require("../sqlBindings");
const { buildFilterSql } = require("./filterSql");

const MAX_PIN_COUNT = schemas.ListingMap.properties.pins.maxItems;
const MAX_GRID_COLUMN_COUNT = 7;
const MAX_GRID_ROW_COUNT = 11;
const MIN_CELL_DEGREES = 0.00001;

// Cells are powers of two on a global grid, so clusters keep their positions while the map pans.
function calculateCellDegrees(spanDegrees, maxCellCount) {
  return 2 ** Math.ceil(Math.log2(Math.max(spanDegrees / maxCellCount, MIN_CELL_DEGREES)));
}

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

function findGridCells(context, filter) {
  const [west, south, east, north] = filter.bounds;
  const widthDegrees = west <= east ? east - west : east - west + 360;
  const cellWidth = calculateCellDegrees(widthDegrees, MAX_GRID_COLUMN_COUNT);
  const cellHeight = calculateCellDegrees(north - south, MAX_GRID_ROW_COUNT);

  // Grouping by lat and lng would make the planner expect a group for every row, and sort. It keeps
  // no statistics for the point column, expects few groups, and hashes them in parallel.
  return queryRows(
    context,
    (bind) => `
      SELECT count(*)::integer AS "listingCount",
        sum(lat) / count(*) AS lat, sum(lng) / count(*) AS lng,
        ARRAY[min(lng), min(lat), max(lng), max(lat)] AS bounds
      FROM listing_search
      WHERE ${buildFilterSql(filter, bind)}
      GROUP BY floor(location[0] / ${bind(cellWidth)}), floor(location[1] / ${bind(cellHeight)})`,
  );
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
