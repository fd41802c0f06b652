/** In the order of the status filter. `tone` is a key of the theme's `tones`. */
export const LISTING_STATUSES = {
  verified: { label: "Verified", tone: "success" },
  pending: { label: "Pending", tone: "warning" },
  rejected: { label: "Rejected", tone: "error" },
  draft: { label: "Draft", tone: "neutral" },
  archived: { label: "Archived", tone: "neutral" },
};

/** How a sentence names each field of a listing, in the editor's order. */
export const FIELD_LABELS = {
  type: "type",
  title: "title",
  description: "description",
  sizeSqm: "size",
  capacity: "capacity",
  address: "address",
  postalCode: "postal code",
  lat: "latitude",
  lng: "longitude",
  district: "district",
  externalId: "unit code",
  price: "price",
  pricePeriod: "period",
  deposit: "deposit",
  minimumTermMonths: "minimum term",
  availableFrom: "availability",
  furnished: "furnishing",
  amenities: "amenities",
  photos: "photos",
};

const NAMED_FIELD_LIMIT = 3;

export function getListingTitle(listing) {
  return listing.title ?? "Untitled listing";
}

export function canSubmitListing({ allowedActions }) {
  return allowedActions.includes("submit") || allowedActions.includes("relist");
}

export function isListingComplete({ submitErrors }) {
  return Object.keys(submitErrors).length === 0;
}

/** "4B · $2,400 / month", or only `text` for a listing without a unit code. */
export function prefixUnitCode({ externalId }, text) {
  return externalId ? `${externalId} · ${text}` : text;
}

/** "price", "price and photos" or "size, price and photos". */
export function joinLabels(labels) {
  const leadingText = labels.slice(0, -1).join(", ");
  return leadingText ? `${leadingText} and ${labels.at(-1)}` : labels[0];
}

/**
 * Names what any of several listings lacks: "price and photos" or "title, size and 4 more".
 *
 * @param {Record<string, string>[]} submitErrorsByListing
 */
export function listMissingFields(submitErrorsByListing) {
  const submitErrors = Object.assign({}, ...submitErrorsByListing);
  const labels = Object.entries(FIELD_LABELS)
    .filter(([name]) => name in submitErrors)
    .map(([name, label]) => (submitErrors[name] === "too_short" ? `a longer ${label}` : label));
  if (labels.length <= NAMED_FIELD_LIMIT) return joinLabels(labels);

  const namedLabels = labels.slice(0, NAMED_FIELD_LIMIT - 1);
  return joinLabels([...namedLabels, `${labels.length - namedLabels.length} more`]);
}

export function describeMissingFields(submitErrors) {
  return `Needs ${listMissingFields([submitErrors])}`;
}
