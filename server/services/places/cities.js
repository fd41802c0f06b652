const { findPlacesByName } = require("./placeSearch");

const NAME_MATCH_LIMIT = 200;

// The most populous cities fill the list while few cities have listings.
const DEFAULT_CITIES_SQL = `
  (SELECT label AS city FROM places WHERE kind = 'city' ORDER BY population DESC, label LIMIT $1)
  UNION ALL
  (SELECT city FROM listing_totals GROUP BY city HAVING sum(listing_count) > 0
   ORDER BY sum(listing_count) DESC, city LIMIT $1)`;

const RANKED_CITIES_SQL = `
  SELECT label AS city, lat, lng,
    (SELECT coalesce(sum(listing_count), 0) FROM listing_totals WHERE city = label)
      AS "listingCount"
  FROM unnest($1::text[]) WITH ORDINALITY AS candidate (label, position) JOIN places USING (label)
  ORDER BY "listingCount" DESC, position
  LIMIT $2`;

/**
 * Lists cities by their number of verified listings, then by population. A district's name matches
 * its city.
 * @param {import("../../context").Context} context
 * @param {{q?: string, limit: number}} query
 * @returns {Promise<{city: string, lat: number, lng: number, listingCount: number}[]>}
 */
async function listCities(context, { q, limit }) {
  const candidates = q?.trim()
    ? await findPlacesByName(context, q, NAME_MATCH_LIMIT)
    : await context.queryPrepared(DEFAULT_CITIES_SQL, [limit]);
  const cities = [...new Set(candidates.map((candidate) => candidate.city))];
  return context.queryPrepared(RANKED_CITIES_SQL, [cities, limit]);
}

module.exports = { listCities };
