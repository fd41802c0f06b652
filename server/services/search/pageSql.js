const { hasCenter } = require("../../domain/searchFilter");
const { buildDistanceSql, buildFilterSql } = require("./filterSql");

/** The key columns of each sort, with the type of each in a cursor. */
const SORTS = {
  newest: { direction: "DESC", keyTypes: { firstVerifiedAt: "instant", id: "id" } },
  price: { direction: "ASC", keyTypes: { periodRank: "integer", price: "number", id: "id" } },
  size: { direction: "DESC", keyTypes: { sizeSqm: "number", id: "id" } },
  distance: { direction: "ASC", keyTypes: { distanceKm: "number", id: "id" } },
};

const SQL_TYPES = { instant: "timestamptz", integer: "bigint", number: "float8", id: "uuid" };

const listKeyColumns = (keyTypes) => Object.keys(keyTypes).map((name) => `page."${name}"`);

function buildKeysetSql({ direction, keyTypes }, afterKey, bind) {
  const placeholders = Object.values(keyTypes).map(
    (type, index) => `${bind(afterKey[index])}::${SQL_TYPES[type]}`,
  );
  const operator = direction === "ASC" ? ">" : "<";
  return `(${listKeyColumns(keyTypes).join(", ")}) ${operator} (${placeholders.join(", ")})`;
}

/**
 * Builds the query for one page of cards. It finds the page in an index of listing_search, and
 * only then reads those rows of listings.
 * @param {object} page
 * @param {import("../../domain/searchFilter").SearchFilter} page.filter
 * @param {keyof typeof SORTS} page.sort
 * @param {Array<string | number>} [page.afterKey] The sort key of the previous page's last row.
 * @param {number} page.rowLimit
 * @param {import("../sqlBindings").Bind} bind
 * @returns {string}
 */
function buildPageSql({ filter, sort, afterKey, rowLimit }, bind) {
  const { direction, keyTypes } = SORTS[sort];
  const orderSql = listKeyColumns(keyTypes)
    .map((column) => `${column} ${direction}`)
    .join(", ");
  const distanceSql = hasCenter(filter) ? buildDistanceSql(filter, bind) : "NULL";

  // With a bound LIMIT, PostgreSQL would plan a prepared statement again for every execution.
  return `
    SELECT page.*, type, title, price_period AS "pricePeriod", capacity, district, city, lat, lng,
      verified_version #>> '{photos,0,path}' AS "coverPath"
    FROM (
      SELECT * FROM (
        SELECT id, first_verified_at AS "firstVerifiedAt", period_rank AS "periodRank", price,
          size_sqm AS "sizeSqm", ${distanceSql} AS "distanceKm"
        FROM listing_search
        WHERE ${buildFilterSql(filter, bind)}
      ) AS page
      WHERE ${afterKey ? buildKeysetSql(SORTS[sort], afterKey, bind) : "true"}
      ORDER BY ${orderSql}
      LIMIT ${Number(rowLimit)}
    ) AS page
    JOIN listings USING (id)
    ORDER BY ${orderSql}`;
}

module.exports = { SORTS, buildPageSql };
