const { buildFilterSql } = require("../search/filterSql");
const { queryRows } = require("../sqlBindings");

const LISTING_BATCH_SIZE = 1000;
const SEARCH_BATCH_SIZE = 100;

// A listing that left search again before the run stays queued until it returns.
const CLAIM_LISTINGS_SQL = `
  DELETE FROM alert_queue WHERE listing_id IN (
    SELECT listing_id FROM alert_queue JOIN listing_search ON id = listing_id
    LIMIT ${LISTING_BATCH_SIZE} FOR UPDATE OF alert_queue SKIP LOCKED)
  RETURNING listing_id AS id`;

// The lock keeps a search from being deleted before its matches are inserted.
function lockSearchBatch(context, afterId, transaction) {
  return queryRows(
    context,
    (bind) => `
      SELECT id, filter, created_at AS "createdAt" FROM saved_searches
      WHERE NOT muted AND ${afterId ? `id > ${bind(afterId)}` : "true"}
      ORDER BY id LIMIT ${SEARCH_BATCH_SIZE} FOR KEY SHARE SKIP LOCKED`,
    transaction,
  );
}

function insertMatches(context, savedSearches, listingIds, transaction) {
  const buildMatchSql = ({ id, filter, createdAt }, bind) => `
    SELECT ${bind(id)}::uuid, id FROM new_listings
    WHERE ${buildFilterSql(filter, bind)} AND first_verified_at > ${bind(createdAt)}`;

  return queryRows(
    context,
    (bind) => `
      WITH new_listings AS MATERIALIZED (
        SELECT * FROM listing_search WHERE id = ANY (${bind(listingIds)})
      )
      INSERT INTO alert_matches (saved_search_id, listing_id)
      ${savedSearches.map((savedSearch) => buildMatchSql(savedSearch, bind)).join(" UNION ALL ")}`,
    transaction,
  );
}

/**
 * Tests newly verified listings against every saved search that is not muted, and stores the
 * matches. A listing is queued only by its first verification, so it is never matched twice.
 * @param {import("../../context").Context} context
 * @returns {Promise<void>}
 */
function matchNewListings(context) {
  return context.sequelize.transaction(async (transaction) => {
    const [listings] = await context.sequelize.query(CLAIM_LISTINGS_SQL, { transaction });
    if (listings.length === 0) return;

    const listingIds = listings.map((listing) => listing.id);
    let savedSearches = await lockSearchBatch(context, null, transaction);
    while (savedSearches.length > 0) {
      await insertMatches(context, savedSearches, listingIds, transaction);
      savedSearches = await lockSearchBatch(context, savedSearches.at(-1).id, transaction);
    }
  });
}

module.exports = { matchNewListings };
