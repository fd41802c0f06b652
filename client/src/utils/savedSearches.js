import { LISTING_TYPE_LABELS } from "./listingLabels";
import { CURRENT_LOCATION_LABEL } from "./searchFilter/areas";

/** Returns a string that is equal for search filters that differ only in order. */
export function getFilterKey({ types = [], amenities = [], ...otherFields }) {
  const filter = { ...otherFields, types: [...types].sort(), amenities: [...amenities].sort() };
  return JSON.stringify(filter, Object.keys(filter).sort());
}

/** "Studio in Austin, TX", "Spaces near 10010" */
export function suggestSearchName({ types, city, bounds, centerLat }, placeLabel) {
  const subject = types?.length === 1 ? LISTING_TYPE_LABELS[types[0]] : "Spaces";
  if (city) return `${subject} in ${city}`;
  if (bounds) return `${subject} in my map area`;
  if (centerLat === undefined) return `${subject} anywhere`;
  const isNamedPlace = placeLabel && placeLabel !== CURRENT_LOCATION_LABEL;
  return `${subject} near ${isNamedPlace ? placeLabel : "me"}`;
}
