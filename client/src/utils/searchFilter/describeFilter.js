import { formatCalendarDate } from "../dates";
import { AMENITIES, LISTING_TYPE_LABELS } from "../listingLabels";
import { CURRENT_LOCATION_LABEL } from "./areas";
import { getPricePeriod, hasCenter } from "./searchState";

function describeRange(minimum, maximum, formatBound) {
  if (minimum === undefined && maximum === undefined) return null;
  if (minimum === undefined) return `Up to ${formatBound(maximum)}`;
  if (maximum === undefined) return `From ${formatBound(minimum)}`;
  return `${formatBound(minimum)} – ${formatBound(maximum)}`;
}

function describeTypes([firstType, ...otherTypes]) {
  const label = LISTING_TYPE_LABELS[firstType];
  return otherTypes.length === 0 ? label : `${label} +${otherTypes.length}`;
}

/**
 * Labels each active criterion, apart from city, bounds and keyword. Each amenity is one entry.
 *
 * @returns {{criterion: string, label: string}[]}
 */
export function listActiveCriteria(filter, { formatDistance, formatPrice, formatSize }) {
  const { radiusKm, types, capacityMin, amenities = [], furnished, availableBy } = filter;
  const priceRange = describeRange(filter.priceMin, filter.priceMax, formatPrice);

  return [
    ["area", radiusKm && `Within ${formatDistance(radiusKm)}`],
    ["types", types?.length > 0 && describeTypes(types)],
    ["price", priceRange && `${priceRange} / ${getPricePeriod(filter)}`],
    ["capacityMin", capacityMin && `${capacityMin}+ people`],
    ...amenities.map((amenity) => ["amenities", AMENITIES[amenity].label]),
    ["size", describeRange(filter.sizeMin, filter.sizeMax, formatSize)],
    ["furnished", furnished !== undefined && (furnished ? "Furnished" : "Unfurnished")],
    ["availableBy", availableBy && `Available by ${formatCalendarDate(availableBy)}`],
  ]
    .filter(([, label]) => label)
    .map(([criterion, label]) => ({ criterion, label }));
}

/** One line for what `describeArea` omits: "“loft” · 8+ people · Pet friendly". */
export function describeFilter(filter, formatters) {
  const labels = listActiveCriteria(filter, formatters).map(({ label }) => label);
  if (filter.q) labels.unshift(`“${filter.q}”`);
  return labels.join(" · ") || "All spaces";
}

/** "New York, NY", "11201 Brooklyn, NY", "Near me", "Map area" or "All cities". */
export function describeArea({ filter, placeLabel }) {
  if (filter.city) return filter.city;
  if (filter.bounds) return "Map area";
  if (!hasCenter(filter)) return "All cities";
  return placeLabel === CURRENT_LOCATION_LABEL ? "Near me" : (placeLabel ?? "Chosen place");
}
