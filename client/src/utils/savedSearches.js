import { LISTING_TYPE_LABELS } from "./listingLabels";
import { CURRENT_LOCATION_LABEL } from "./searchFilter/areas";
import { getPricePeriod, hasCenter, hasPriceBound } from "./searchFilter/searchState";

/** Returns a string that is equal for search filters that the server evaluates alike. */
export function getFilterKey(filter) {
  const normalizedFilter = {
    ...filter,
    types: [...(filter.types ?? [])].sort(),
    amenities: [...(filter.amenities ?? [])].sort(),
    pricePeriod: hasPriceBound(filter) ? getPricePeriod(filter) : null,
  };
  return JSON.stringify(normalizedFilter, Object.keys(normalizedFilter).sort());
}

/** "Studio in Austin, TX", "Spaces for 8 near me" */
export function suggestSearchName(filter, placeLabel) {
  const { types = [], capacityMin } = filter;
  const hasNamedType = types.length === 1 && types[0] !== "other";
  return [
    hasNamedType ? LISTING_TYPE_LABELS[types[0]] : "Spaces",
    capacityMin > 1 && `for ${capacityMin}`,
    buildAreaPhrase(filter, placeLabel),
  ]
    .filter(Boolean)
    .join(" ");
}

function buildAreaPhrase(filter, placeLabel) {
  if (filter.city) return `in ${filter.city}`;
  if (filter.bounds) return "in my map area";
  if (!hasCenter(filter)) return "anywhere";
  return placeLabel && placeLabel !== CURRENT_LOCATION_LABEL ? `near ${placeLabel}` : "near me";
}
