const {
  isRestrictedOnlyBy,
  omitArea,
  parseSearchFilter,
  pickArea,
} = require("../../domain/searchFilter");
const { queryRows } = require("../sqlBindings");
const { buildAttributeConditions, buildFilterSql, joinConditions } = require("./filterSql");
const { getPriceHistogram } = require("./priceHistogram");

// Without count(*) in the query, PostgreSQL reads each minimum and maximum from the end of an index.
function buildCountSql(filter, bind) {
  if (!isRestrictedOnlyBy(filter, ["city"])) return "count(*)";
  return `(
    SELECT coalesce(sum(listing_count), 0) FROM listing_totals
    WHERE ${buildFilterSql(filter, bind)})`;
}

async function measureMatches(context, filter) {
  const [{ listingCount, bounds }] = await queryRows(
    context,
    (bind) => `
      SELECT ${buildCountSql(filter, bind)}::integer AS "listingCount",
        ARRAY[min(lng), min(lat), max(lng), max(lat)] AS bounds
      FROM listing_search WHERE ${buildFilterSql(filter, bind)}`,
  );
  return { listingCount, bounds: listingCount > 0 ? bounds : null };
}

async function hasMatch(context, filter) {
  const rows = await queryRows(
    context,
    (bind) => `SELECT id FROM listing_search WHERE ${buildFilterSql(filter, bind)} LIMIT 1`,
  );
  return rows.length > 0;
}

// One scan counts every variant, however many filters are set. GROUP BY () gives one row even when
// none is.
function buildAttributeRelaxationsSql(filter, bind) {
  const conditions = buildAttributeConditions(filter, bind);
  const columnNames = conditions.map((_, index) => `meets_${index}`);
  const columns = conditions.map(({ sql }, index) => `${sql} AS ${columnNames[index]}`);
  const relaxations = conditions.map(
    ({ name, amenity = null }, index) => `json_build_object(
      'filter', ${bind(name)}::text,
      'amenity', ${bind(amenity)}::text,
      'listingCount', count(*) FILTER (WHERE ${joinConditions(columnNames.toSpliced(index, 1))}))`,
  );
  return `
    SELECT json_build_array(${relaxations.join(", ")}) AS relaxations
    FROM (
      SELECT ${columns.join(", ")} FROM listing_search
      WHERE ${buildFilterSql({ ...pickArea(filter), q: filter.q }, bind)}
    ) AS listing
    GROUP BY ()`;
}

async function findRelaxations(context, filter) {
  const [{ relaxations }] = await queryRows(context, (bind) =>
    buildAttributeRelaxationsSql(filter, bind),
  );
  const addRelaxation = async (name, relaxedFilter) => {
    const { listingCount } = await measureMatches(context, relaxedFilter);
    relaxations.push({ filter: name, amenity: null, listingCount });
  };
  if (filter.q) await addRelaxation("q", { ...filter, q: undefined });
  if (Object.keys(pickArea(filter)).length > 0) await addRelaxation("area", omitArea(filter));

  return relaxations
    .filter((relaxation) => relaxation.listingCount > 0)
    .sort((first, second) => second.listingCount - first.listingCount);
}

/**
 * Counts the matches of a search. With none, it finds the single filters that exclude some.
 * @param {import("../../context").Context} context
 * @param {{includeHistogram?: boolean}} query Also holds the filter's fields.
 * @returns {Promise<object>} A SearchSummary.
 */
async function getSearchSummary(context, query) {
  const filter = parseSearchFilter(query);
  const [{ listingCount, bounds }, priceHistogram] = await Promise.all([
    measureMatches(context, filter),
    query.includeHistogram ? getPriceHistogram(context, filter) : undefined,
  ]);
  const isEmpty = listingCount === 0;
  return {
    listingCount,
    bounds,
    isAreaEmpty: isEmpty && !(await hasMatch(context, pickArea(filter))),
    relaxations: isEmpty ? await findRelaxations(context, filter) : [],
    priceHistogram,
  };
}

module.exports = { getSearchSummary };
