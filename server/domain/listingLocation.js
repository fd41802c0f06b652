const geoTz = require("geo-tz");
const { DateTime } = require("luxon");
const { schemas } = require("../config/contract");
const { calculateDistanceKm } = require("./geo");

// The default cache keeps every polygon that a lookup has read, which can reach 900 MB.
geoTz.setCache({ store: { get: () => undefined, set: () => {} } });

const LOCATION_FIELDS = ["postalCode", "district", "lat", "lng"];
const PIN_WARNING_DISTANCE_KM = schemas.ListingInput.properties.lat["x-warning-distance-km"];

/** @typedef {{postalCode: string, city: string, placeName: string, lat: number, lng: number}} Place */

function changesLocation(changes) {
  return LOCATION_FIELDS.some((name) => name in changes);
}

function findPinErrors({ lat = null, lng = null }) {
  if (lat === null && lng !== null) return { lat: "required" };
  if (lng === null && lat !== null) return { lng: "required" };
  return {};
}

function isDistantPin(pin, place) {
  return calculateDistanceKm(place, pin) > PIN_WARNING_DISTANCE_KM;
}

function derivePin(current, input, place) {
  const keepsPostalCode = current.postalCode === null || current.postalCode === place?.postalCode;
  const previousPin = keepsPostalCode ? current : {};
  const pin = "lat" in input ? input : previousPin;
  return { lat: pin.lat ?? place?.lat ?? null, lng: pin.lng ?? place?.lng ?? null };
}

// A district that repeats the previous place name was a default, so it follows the postal code.
function deriveDistrict(current, input, place, previousPlace) {
  const district = "district" in input ? input.district : current.district;
  const isDefault = district === current.district && district === previousPlace?.placeName;
  return district === null || isDefault ? (place?.placeName ?? null) : district;
}

/**
 * Derives all location fields after an edit. Unless `input` has a pin, a new postal code moves the
 * pin to its centroid.
 *
 * @param {object} current The listing's content before the edit.
 * @param {object} input
 * @param {{place: Place | null, previousPlace: Place | null}} places
 */
function deriveLocation(current, input, { place, previousPlace }) {
  const { lat, lng } = derivePin(current, input, place);
  return {
    postalCode: place?.postalCode ?? null,
    city: place?.city ?? null,
    district: deriveDistrict(current, input, place, previousPlace),
    lat,
    lng,
    timeZone: lat === null || lng === null ? null : geoTz.find(lat, lng)[0],
  };
}

/** @returns {string} The date at `instant` in `timeZone`, as YYYY-MM-DD. */
function getLocalDate(instant, timeZone) {
  return DateTime.fromJSDate(instant, { zone: timeZone }).toISODate();
}

module.exports = { changesLocation, findPinErrors, isDistantPin, deriveLocation, getLocalDate };
