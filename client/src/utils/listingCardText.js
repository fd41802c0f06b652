import { LISTING_TYPE_LABELS } from "./listingLabels";
import { roundDerivedPrice } from "./roundDerivedPrice";

const NO_BREAK_SPACE = "\u00a0";

const joinParts = (parts) => parts.filter(Boolean).join(" · ");

/** "Per person", or "Whole space · $520 per person". */
export function describePriceBasis({ priceBasis, pricePerPerson, capacity }, { formatPrice }) {
  if (priceBasis === "per_person") return "Per person";
  if (capacity === 1) return "Whole space";
  return `Whole space · ${formatPrice(roundDerivedPrice(pricePerPerson))} per person`;
}

/** "$5,200 / month", or "$275 / month per person". */
export function describePrice({ price, pricePeriod, priceBasis }, { formatPriceWithPeriod }) {
  const priceText = formatPriceWithPeriod(price, pricePeriod);
  return priceBasis === "per_person" ? `${priceText} per person` : priceText;
}

/** "Team office · 10 people · 68 m²". A per-person listing's capacity is the seats on offer. */
export function describeSpace(listing, { formatCount, formatSize }) {
  const capacity =
    listing.priceBasis === "per_person"
      ? formatCount(listing.capacity, "seat")
      : formatCount(listing.capacity, "person", "people");
  const parts = [LISTING_TYPE_LABELS[listing.type], capacity, formatSize(listing.sizeSqm)];
  return joinParts(parts.map((part) => part?.replaceAll(" ", NO_BREAK_SPACE)));
}

/** "Flatiron · New York, NY", preceded by the distance in a radius search. */
export function describeLocation({ district, city, distanceKm }, { formatDistance }) {
  const distance = distanceKm !== undefined && `${formatDistance(distanceKm)} away`;
  // The default district is the postal place name, which is often the city's own name.
  const isDistrictRedundant = city.startsWith(`${district},`);
  return joinParts([distance, !isDistrictRedundant && district, city]);
}
