/** In the order of the status filter. `tone` is a key of the theme's `tones`. */
export const LISTING_STATUSES = {
  verified: { label: "Verified", tone: "success" },
  pending: { label: "Pending", tone: "warning" },
  rejected: { label: "Rejected", tone: "error" },
  draft: { label: "Draft", tone: "neutral" },
  archived: { label: "Archived", tone: "neutral" },
};

const REQUIRED_FIELD_LABELS = {
  type: "type",
  title: "title",
  description: "description",
  sizeSqm: "size",
  capacity: "capacity",
  address: "address",
  postalCode: "postal code",
  price: "price",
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

/** "Needs photos", "Needs price and photos" or "Needs title, size and 4 more". */
export function describeMissingFields({ submitErrors }) {
  const labels = Object.entries(REQUIRED_FIELD_LABELS)
    .filter(([name]) => name in submitErrors)
    .map(([name, label]) => (submitErrors[name] === "too_short" ? `a longer ${label}` : label));
  const namedLabels = labels.slice(0, NAMED_FIELD_LIMIT - 1);
  const parts =
    labels.length > NAMED_FIELD_LIMIT
      ? [...namedLabels, `${labels.length - namedLabels.length} more`]
      : labels;
  const leadingText = parts.slice(0, -1).join(", ");
  return leadingText ? `Needs ${leadingText} and ${parts.at(-1)}` : `Needs ${parts[0]}`;
}
