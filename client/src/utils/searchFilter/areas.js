/**
 * The geographic part of a search. An empty object is the whole country.
 *
 * @typedef {{} | {city: string} | {bounds: number[]}
 *   | {centerLat: number, centerLng: number, radiusKm: number, placeLabel: string}} Area
 */

export const CURRENT_LOCATION_LABEL = "your location";

const DEFAULT_RADIUS_KM = { city: 25, district: 5, postal_code: 5, current_location: 10 };
// About 100 m, so that the device's exact position is never sent or stored.
const LOCATION_FRACTION_DIGITS = 3;

/** @returns {Area} */
export function createRadiusArea(place, radiusKm = DEFAULT_RADIUS_KM[place.kind]) {
  return { centerLat: place.lat, centerLng: place.lng, radiusKm, placeLabel: place.label };
}

/** A city is searched by name, and a district or postal code by radius. */
export function createPlaceArea(place) {
  return place.kind === "city" ? { city: place.city } : createRadiusArea(place);
}

export function createCurrentLocationArea({ lat, lng }) {
  return createRadiusArea({
    kind: "current_location",
    label: CURRENT_LOCATION_LABEL,
    lat: Number(lat.toFixed(LOCATION_FRACTION_DIGITS)),
    lng: Number(lng.toFixed(LOCATION_FRACTION_DIGITS)),
  });
}

const normalizeName = (name) => name.toLowerCase().replace(/[\s.,]/g, "");

/**
 * Returns the best of the server's matches for `text`, unless `text` is only the start of its name.
 * "NYC" and "Portland Maine" name a place; "port" does not.
 */
export function findNamedPlace([place], text) {
  if (!place) return null;
  const name = normalizeName(
    place.kind === "postal_code" ? place.postalCode : place.label.split(",")[0],
  );
  const typedName = normalizeName(text);
  return name !== typedName && name.startsWith(typedName) ? null : place;
}

/** Returns the overlap of two bounds; null if there is none or either crosses the antimeridian. */
export function intersectBounds(first, second) {
  const [west, south] = [0, 1].map((index) => Math.max(first[index], second[index]));
  const [east, north] = [2, 3].map((index) => Math.min(first[index], second[index]));
  return west < east && south < north ? [west, south, east, north] : null;
}

/**
 * Moves `bounds` south until `lat` is a third of the way from their top. Returns null if `lat` is
 * already in their upper half.
 */
export function panToLatitude([west, south, east, north], lat) {
  if (lat >= (south + north) / 2) return null;
  const latSpan = north - south;
  const pannedNorth = lat + latSpan / 3;
  return [west, Math.max(pannedNorth - latSpan, -90), east, pannedNorth];
}
