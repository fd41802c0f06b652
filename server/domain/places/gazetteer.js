const { calculateDistanceKm } = require("../geo");
const { groupBy } = require("../groupBy");
const { listNameKeys } = require("./searchKeys");

const MAX_MATCH_DISTANCE_KM = 40;

/**
 * @typedef {object} GazetteerEntry A populated place from GeoNames.
 * @property {string} name
 * @property {string[]} alternateNames
 * @property {number} lat
 * @property {number} lng
 * @property {number} population
 * @property {string} stateCode
 */

function indexByName(entries, listNames) {
  const namedEntries = entries.flatMap((entry) =>
    listNames(entry).map((name) => ({ name, entry })),
  );
  return groupBy(namedEntries, ({ name }) => listNameKeys(name)[0]);
}

/**
 * Postal files have no population and share no id with the gazetteer, so a place is matched by
 * name and distance.
 * @param {GazetteerEntry[]} entries
 */
function createGazetteer(entries) {
  const mainNameIndex = indexByName(entries, (entry) => [entry.name]);
  const alternateNameIndex = indexByName(entries, (entry) => entry.alternateNames);

  function findNearbyEntry(index, name, location) {
    const nearbyEntries = (index.get(listNameKeys(name)[0]) ?? [])
      .map(({ entry }) => entry)
      .filter((entry) => calculateDistanceKm(entry, location) <= MAX_MATCH_DISTANCE_KM)
      .sort((first, second) => second.population - first.population);
    // The state separates Kansas City, KS from Kansas City, MO. Its codes differ between the two
    // sources in most other countries.
    return nearbyEntries.find((entry) => entry.stateCode === location.state) ?? nearbyEntries[0];
  }

  return {
    /**
     * @param {string} name
     * @param {{lat: number, lng: number, state: string}} location
     * @returns {GazetteerEntry | undefined}
     */
    findEntry: (name, location) =>
      findNearbyEntry(mainNameIndex, name, location) ??
      findNearbyEntry(alternateNameIndex, name, location),
  };
}

module.exports = { createGazetteer };
