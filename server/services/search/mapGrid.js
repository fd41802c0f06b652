const { isRestrictedOnlyBy } = require("../../domain/searchFilter");
const { queryRows } = require("../sqlBindings");
const { buildFilterSql } = require("./filterSql");

const MAX_COLUMN_COUNT = 7;
const MAX_ROW_COUNT = 11;
const MIN_CELL_DEGREES = 0.00001;
// A cell of at least this size consists of whole tiles of the view tile_totals.
const MIN_ROLLUP_CELL_DEGREES = 0.25;

// Cells are powers of two on a global grid, so clusters keep their positions while the map pans.
function calculateCellDegrees(spanDegrees, maxCellCount) {
  return 2 ** Math.ceil(Math.log2(Math.max(spanDegrees / maxCellCount, MIN_CELL_DEGREES)));
}

function calculateCellSize([west, south, east, north]) {
  const widthDegrees = west <= east ? east - west : east - west + 360;
  return {
    width: calculateCellDegrees(widthDegrees, MAX_COLUMN_COUNT),
    height: calculateCellDegrees(north - south, MAX_ROW_COUNT),
  };
}

// Grouping by lat and lng would make the planner expect a group for every row, and sort. It keeps
// no statistics for the point column, expects few groups, and hashes them in parallel.
function buildScanSql(filter, { width, height }, bind) {
  return `
    SELECT count(*)::integer AS "listingCount",
      sum(lat) / count(*) AS lat, sum(lng) / count(*) AS lng,
      ARRAY[min(lng), min(lat), max(lng), max(lat)] AS bounds
    FROM listing_search
    WHERE ${buildFilterSql(filter, bind)}
    GROUP BY floor(location[0] / ${bind(width)}), floor(location[1] / ${bind(height)})`;
}

// A tile's listings are scanned only if it crosses the edge of the bounds, or if it has a single
// listing, whose exact coordinate a pin needs.
function buildRollupSql(filter, { width, height }, bind) {
  const [west, south, east, north] = filter.bounds.map((degrees) => bind(degrees));
  return `
    WITH tiles AS (
      SELECT *, listing_count = 1
        OR west < ${west} OR south < ${south} OR east > ${east} OR north > ${north} AS needs_scan
      FROM tile_totals
      WHERE east > ${west} AND north > ${south} AND west <= ${east} AND south <= ${north}
    ), subtotals AS (
      SELECT listing_count, lat_sum, lng_sum, west, south, east, north
      FROM tiles WHERE NOT needs_scan
      UNION ALL
      SELECT scanned.* FROM tiles, LATERAL (
        SELECT count(*), sum(lat), sum(lng), min(lng), min(lat), max(lng), max(lat)
        FROM listing_search
        WHERE to_tile_edge(lng) = west AND to_tile_edge(lat) = south
          AND ${buildFilterSql(filter, bind)}
        HAVING count(*) > 0
      ) AS scanned
      WHERE needs_scan
    )
    SELECT sum(listing_count)::integer AS "listingCount",
      sum(lat_sum) / sum(listing_count) AS lat, sum(lng_sum) / sum(listing_count) AS lng,
      ARRAY[min(west), min(south), max(east), max(north)] AS bounds
    FROM subtotals
    GROUP BY floor(west / ${bind(width)}), floor(south / ${bind(height)})`;
}

function canUseRollup(filter, { width, height }) {
  const [west, , east] = filter.bounds;
  const crossesAntimeridian = west > east;
  return (
    isRestrictedOnlyBy(filter, ["bounds"]) &&
    Math.min(width, height) >= MIN_ROLLUP_CELL_DEGREES &&
    !crossesAntimeridian
  );
}

/**
 * Divides the filter's bounds into a grid, and counts the matches in each cell that has any.
 * @param {import("../../context").Context} context
 * @param {import("../../domain/searchFilter").SearchFilter} filter With bounds.
 * @returns {Promise<{listingCount: number, lat: number, lng: number, bounds: number[]}[]>} lat and
 *   lng are the centroid of the cell's matches, and bounds contain them.
 */
function findGridCells(context, filter) {
  const cellSize = calculateCellSize(filter.bounds);
  const buildSql = canUseRollup(filter, cellSize) ? buildRollupSql : buildScanSql;
  return queryRows(context, (bind) => buildSql(filter, cellSize, bind));
}

module.exports = { findGridCells };
