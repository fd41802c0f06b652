const EARTH_RADIUS_KM = 6371.0088;

/** @typedef {{lat: number, lng: number}} Point */
/** @typedef {[west: number, south: number, east: number, north: number]} Bounds */

const toRadians = (degrees) => (degrees * Math.PI) / 180;
const toDegrees = (radians) => (radians * 180) / Math.PI;

/**
 * Great-circle distance by the haversine formula.
 * @param {Point} from
 * @param {Point} to
 * @returns {number}
 */
function calculateDistanceKm(from, to) {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

const wrapLongitude = (lng) => lng - 360 * Math.round(lng / 360);

/**
 * The smallest bounds that contain a circle. West exceeds east if they cross the antimeridian.
 * @param {Point} center
 * @param {number} radiusKm
 * @returns {Bounds}
 */
function calculateCircleBounds(center, radiusKm) {
  const angle = radiusKm / EARTH_RADIUS_KM;
  const south = center.lat - toDegrees(angle);
  const north = center.lat + toDegrees(angle);
  const containsPole = south <= -90 || north >= 90;
  if (containsPole) return [-180, Math.max(south, -90), 180, Math.min(north, 90)];

  const lngOffset = toDegrees(Math.asin(Math.sin(angle) / Math.cos(toRadians(center.lat))));
  return [
    wrapLongitude(center.lng - lngOffset),
    south,
    wrapLongitude(center.lng + lngOffset),
    north,
  ];
}

/**
 * @param {Bounds} bounds
 * @returns {Bounds[]} One box, or the two on either side of the antimeridian.
 */
function splitAtAntimeridian([west, south, east, north]) {
  if (west <= east) return [[west, south, east, north]];
  return [
    [west, south, 180, north],
    [-180, south, east, north],
  ];
}

module.exports = {
  EARTH_RADIUS_KM,
  calculateCircleBounds,
  calculateDistanceKm,
  splitAtAntimeridian,
  toRadians,
  wrapLongitude,
};
