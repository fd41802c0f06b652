/**
 * @typedef {import("../../../context/DeviceContext").Bounds} Bounds
 * @typedef {import("react-native-maps").Region} Region
 */

// About 30 m: price pins this close overlap even at the highest zoom level.
const COLOCATED_SPAN_DEGREES = 0.0003;
const SINGLE_POINT_SPAN_DEGREES = 0.012;
const PADDING_RATIO = 0.3;

/**
 * @param {Bounds} bounds
 * @returns {Region} A few blocks around the point if `bounds` has no extent.
 */
export function toRegion(bounds) {
  const [west, south, , north] = bounds;
  const lngSpan = getLngSpan(bounds);
  const center = { latitude: (south + north) / 2, longitude: wrapLng(west + lngSpan / 2) };
  const minimumSpan = isColocated(bounds) ? SINGLE_POINT_SPAN_DEGREES : 0;
  return {
    ...center,
    latitudeDelta: Math.max(north - south, minimumSpan),
    longitudeDelta: Math.max(lngSpan, minimumSpan),
  };
}

/**
 * @param {Region} region
 * @returns {Bounds} West exceeds east only where the API accepts it, across the antimeridian.
 */
export function toBounds({ latitude, longitude, latitudeDelta, longitudeDelta }) {
  // Google Maps reports a negative delta across the antimeridian.
  const lngSpan = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  const west = wrapLng(longitude - lngSpan / 2);
  const east = wrapLng(longitude + lngSpan / 2);
  const south = Math.max(latitude - latitudeDelta / 2, -90);
  const north = Math.min(latitude + latitudeDelta / 2, 90);
  return lngSpan >= 180 ? [-180, south, 180, north] : [west, south, east, north];
}

/**
 * @param {{lat: number, lng: number}[]} points
 * @returns {Bounds}
 */
export function enclosePoints(points) {
  const lats = points.map(({ lat }) => lat);
  const lngs = points.map(({ lng }) => lng);
  return [Math.min(...lngs), Math.min(...lats), Math.max(...lngs), Math.max(...lats)];
}

/**
 * Widens `bounds` so that markers on its edges are fully visible.
 *
 * @param {Bounds} bounds
 * @returns {Bounds}
 */
export function padBounds(bounds) {
  const region = toRegion(bounds);
  const scale = 1 + 2 * PADDING_RATIO;
  return toBounds({
    ...region,
    latitudeDelta: region.latitudeDelta * scale,
    longitudeDelta: region.longitudeDelta * scale,
  });
}

/** @param {Bounds} bounds */
export function isColocated(bounds) {
  const [, south, , north] = bounds;
  return Math.max(north - south, getLngSpan(bounds)) < COLOCATED_SPAN_DEGREES;
}

export function toCoordinate({ lat, lng }) {
  return { latitude: lat, longitude: lng };
}

function getLngSpan([west, , east]) {
  return east >= west ? east - west : east - west + 360;
}

function wrapLng(lng) {
  return Math.abs(lng) > 180 ? lng - Math.sign(lng) * 360 : lng;
}
