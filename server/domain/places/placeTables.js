const { calculateDistanceKm } = require("../geo");
const { groupBy } = require("../groupBy");
const { listNameKeys, toPostalKey, toSearchKey } = require("./searchKeys");

// The alternate names of smaller places are mostly historical, and would only add wrong matches.
const MIN_ALIAS_POPULATION = 250_000;

const EXTRA_ALIASES_BY_LABEL = { "Washington, DC": ["DC"] };

/** @typedef {import("./postalRows").PostalRow} PostalRow */

const formatCity = (row) => `${row.cityName}, ${row.state}`;

const findMinimum = (items, getValue) =>
  items.reduce((best, item) => (getValue(item) < getValue(best) ? item : best));

function calculateMedian(values) {
  return values.toSorted((first, second) => first - second)[Math.floor(values.length / 2)];
}

/** A postal code that serves several places belongs to the most populous one. */
function buildPostalCode(rows, gazetteer) {
  const getPopulation = (row) => gazetteer.findEntry(row.cityName, row)?.population ?? 0;
  const row = findMinimum(rows, (candidate) => -getPopulation(candidate));
  return {
    search_key: toPostalKey(row.postalCode),
    postal_code: row.postalCode,
    label: `${row.postalCode} ${row.placeName}, ${row.state}`,
    place_name: row.placeName,
    city: formatCity(row),
    country_code: row.countryCode,
    lat: row.lat,
    lng: row.lng,
    population: getPopulation(row),
  };
}

/** The places that one row is a part of: its city, and any district of that city. */
function listPlaceParts(row, city) {
  const names = new Set([row.cityName, row.placeName, row.boroughName].filter(Boolean));
  return [...names].map((name) =>
    `${name}, ${row.state}` === city
      ? { row, name, city, kind: "city", label: city }
      : { row, name, city, kind: "district", label: `${name}, ${city}` },
  );
}

function listAliases({ kind, label }, entry) {
  if (kind === "district") return [label];
  const alternateNames = entry?.population >= MIN_ALIAS_POPULATION ? entry.alternateNames : [];
  return [...alternateNames, ...(EXTRA_ALIASES_BY_LABEL[label] ?? [])];
}

function buildPlaceNames(place, entry) {
  const { label, place_name: name } = place;
  const nameKeys = new Set([name, entry?.name ?? name].flatMap(listNameKeys));
  const searchKeys = new Set([...nameKeys, ...listAliases(place, entry).map(toSearchKey)]);
  return [...searchKeys].map((key) => ({ search_key: key, label, is_alias: !nameKeys.has(key) }));
}

function buildPlace(parts, gazetteer) {
  const [{ row, name, city, kind, label }] = parts;
  const rows = parts.map((part) => part.row);
  const median = {
    lat: calculateMedian(rows.map(({ lat }) => lat)),
    lng: calculateMedian(rows.map(({ lng }) => lng)),
  };
  const entry = gazetteer.findEntry(name, { ...median, state: row.state });
  const center = entry ?? median;
  const centralRow = findMinimum(rows, (candidate) => calculateDistanceKm(candidate, center));
  const place = {
    label,
    kind,
    postal_code: centralRow.postalCode,
    place_name: name,
    city,
    country_code: row.countryCode,
    state_key: toSearchKey(row.state),
    state_name_key: toSearchKey(row.stateName),
    lat: center.lat,
    lng: center.lng,
    population: entry?.population ?? 0,
  };
  return { place, names: buildPlaceNames(place, entry) };
}

/**
 * Builds the rows of the tables postal_codes, places and place_names, keyed by column name.
 * @param {PostalRow[]} rows
 * @param {ReturnType<import("./gazetteer").createGazetteer>} gazetteer
 */
function buildPlaceTables(rows, gazetteer) {
  const rowGroups = [...groupBy(rows, (row) => toPostalKey(row.postalCode)).values()];
  const postalCodes = rowGroups.map((group) => buildPostalCode(group, gazetteer));
  const parts = rowGroups.flatMap((group, index) =>
    group.flatMap((row) => listPlaceParts(row, postalCodes[index].city)),
  );
  const partGroups = [...groupBy(parts, (part) => part.label).values()];
  const namedPlaces = partGroups.map((group) => buildPlace(group, gazetteer));
  return {
    postalCodes,
    places: namedPlaces.map(({ place }) => place),
    placeNames: namedPlaces.flatMap(({ names }) => names),
  };
}

module.exports = { buildPlaceTables };
