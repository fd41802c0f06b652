const { apiDocument } = require("../../config/contract");
const { decodeCursor, encodeCursor } = require("../../domain/cursor");
const { ValidationError } = require("../../domain/errors");
const { hasCenter, isRestrictedOnlyBy, parseSearchFilter } = require("../../domain/searchFilter");
const { buildStatement, queryRows } = require("../sqlBindings");
const { SORTS, buildPageSql } = require("./pageSql");

const DEFAULT_PAGE_SIZE = apiDocument.components.parameters.Limit.schema.default;

const RADIUS_STEPS_KM = [0.5, 2, 8, 20];

// A prepared statement reuses one plan for all values, and holds memory in every connection. It
// suits only the few shapes for which one index is best in every city and around every center.
function hasFixedPlan({ filter, sort, rowLimit }) {
  const indexedFields = sort === "distance" ? ["centerLat", "centerLng", "radiusKm"] : ["city"];
  return rowLimit === DEFAULT_PAGE_SIZE + 1 && isRestrictedOnlyBy(filter, indexedFields);
}

function findRows(context, page) {
  const buildSql = (bind) => buildPageSql(page, bind);
  if (!hasFixedPlan(page)) return queryRows(context, buildSql);
  const { text, values } = buildStatement(buildSql);
  return context.queryPrepared(text, values);
}

// No index is ordered by distance. A small circle that fills the page holds the same nearest rows
// as the whole circle, and avoids sorting all of a dense city.
async function findNearestRows(context, page) {
  const [startDistanceKm] = page.afterKey ?? [0];
  const smallerRadiiKm = RADIUS_STEPS_KM.map((stepKm) => startDistanceKm + stepKm).filter(
    (radiusKm) => radiusKm > 0 && radiusKm < page.filter.radiusKm,
  );
  for (const radiusKm of smallerRadiiKm) {
    const rows = await findRows(context, { ...page, filter: { ...page.filter, radiusKm } });
    if (rows.length === page.rowLimit) return rows;
  }
  return findRows(context, page);
}

function decodeSortKey(cursor, sort) {
  const keyTypes = Object.values(SORTS[sort].keyTypes);
  const [cursorSort, ...sortKey] = decodeCursor(cursor, ["string", ...keyTypes]);
  if (cursorSort !== sort) throw new ValidationError({ cursor: "invalid" });
  return sortKey;
}

function encodeSortKey(row, sort) {
  return encodeCursor([sort, ...Object.keys(SORTS[sort].keyTypes).map((column) => row[column])]);
}

/**
 * Finds one page of the verified listings that match a search.
 * @param {import("../../context").Context} context
 * @param {{sort?: string, cursor?: string, limit: number}} query Also holds the filter's fields.
 * @returns {Promise<{items: object[], nextCursor: string | null}>}
 */
async function searchListings(context, query) {
  const filter = parseSearchFilter(query);
  const { sort = hasCenter(filter) ? "distance" : "newest", cursor, limit } = query;
  if (sort === "distance" && !hasCenter(filter)) {
    throw new ValidationError({ sort: "invalid" }, "sort=distance needs centerLat and centerLng");
  }

  const afterKey = cursor ? decodeSortKey(cursor, sort) : undefined;
  const page = { filter, sort, afterKey, rowLimit: limit + 1 };
  const rows = await (sort === "distance" ? findNearestRows : findRows)(context, page);
  return {
    items: rows.slice(0, limit),
    nextCursor: rows.length > limit ? encodeSortKey(rows[limit - 1], sort) : null,
  };
}

module.exports = { searchListings };
