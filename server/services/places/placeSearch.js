const { findPostalKey, listNameReadings } = require("../../domain/places/searchKeys");
const { queryRows } = require("../sqlBindings");

const SUGGESTION_COUNT = 10;

// A complete name outranks a longer one with up to this many times its population: "Chico" gives
// Chico before Chicopee, and "Nash" still gives Nashville before the town of Nash.
const EXACT_MATCH_WEIGHT = 20;

const PLACE_COLUMNS = `label, city, place_name AS "placeName", postal_code AS "postalCode", lat, lng`;

// A partial code matches only as the whole text: "loft for 8" is not a search for ZIP codes.
async function findPostalCodes(context, text) {
  const { postalKey, hasOtherWords } = findPostalKey(text);
  if (!postalKey) return [];
  return queryRows(
    context,
    (bind) => `
      SELECT 'postal_code' AS kind, ${PLACE_COLUMNS} FROM postal_codes
      WHERE search_key LIKE ${bind(hasOtherWords ? postalKey : `${postalKey}%`)}
      ORDER BY population DESC, search_key
      LIMIT ${SUGGESTION_COUNT}`,
  );
}

// Only the end of the text is a prefix. Otherwise "St. Louis" would match Saint Rose, Louisiana.
function buildReadingSql({ nameKey, stateKey }, bind) {
  return `
    SELECT places.*, search_key = ${bind(nameKey)} AND NOT is_alias AS is_exact
    FROM place_names JOIN places USING (label)
    WHERE search_key LIKE ${bind(stateKey ? nameKey : `${nameKey}%`)}
      AND (search_key = ${bind(nameKey)} OR NOT is_alias)
      AND (state_key ^@ ${bind(stateKey)} OR state_name_key ^@ ${bind(stateKey)})`;
}

/**
 * Finds the cities and districts whose name starts with the text, or whose alias equals it.
 * @param {import("../../context").Context} context
 * @param {string} text
 * @param {number} limit
 * @returns {Promise<object[]>} Best match first.
 */
async function findPlacesByName(context, text, limit) {
  const readings = listNameReadings(text);
  if (readings.length === 0) return [];
  return queryRows(
    context,
    (bind) => `
      WITH matches AS (${readings.map((reading) => buildReadingSql(reading, bind)).join(" UNION ALL ")})
      SELECT kind, ${PLACE_COLUMNS}
      FROM (SELECT DISTINCT ON (label) * FROM matches ORDER BY label, is_exact DESC) AS place
      ORDER BY (population + 1) * CASE WHEN is_exact THEN ${EXACT_MATCH_WEIGHT} ELSE 1 END DESC, label
      LIMIT ${bind(limit)}`,
  );
}

/**
 * Suggests places for typed text. A postal code in the text takes precedence over its words.
 * @param {import("../../context").Context} context
 * @param {string} text
 * @returns {Promise<object[]>} Best match first.
 */
async function searchPlaces(context, text) {
  const postalCodes = await findPostalCodes(context, text);
  return postalCodes.length > 0 ? postalCodes : findPlacesByName(context, text, SUGGESTION_COUNT);
}

module.exports = { findPlacesByName, searchPlaces };
