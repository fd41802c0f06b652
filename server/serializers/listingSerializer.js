const { getAvailability, getProviderActions } = require("../domain/listingStatus");
const { findSubmitErrors } = require("../domain/listingValidation");
const { getFirstName } = require("../domain/names");
const { buildThumbnailUrl, serializePhoto } = require("./photoSerializer");

function getShownPhone(provider) {
  return provider.showPhone ? provider.phone : null;
}

function getAllowedActions(listing, viewer, hasBlock) {
  if (listing.providerId === viewer?.id) return getProviderActions(listing.status);
  if (listing.status !== "verified") return [];
  if (hasBlock) return ["save", "report"];
  const callActions = getShownPhone(listing.provider) ? ["call"] : [];
  return ["save", "request_viewing", "chat", ...callActions, "report"];
}

function serializeProvider(provider, canSeePhone) {
  const { id, ratingCount, ratingSum } = provider;
  return {
    id,
    firstName: getFirstName(provider),
    ratingCount,
    ratingAverage: ratingCount === 0 ? null : Number((ratingSum / ratingCount).toFixed(1)),
    phone: canSeePhone ? getShownPhone(provider) : null,
  };
}

function serializeContent(listing) {
  return {
    type: listing.type,
    title: listing.title,
    description: listing.description,
    address: listing.address,
    postalCode: listing.postalCode,
    district: listing.district,
    city: listing.city,
    lat: listing.lat,
    lng: listing.lng,
    timeZone: listing.timeZone,
    price: listing.price,
    pricePeriod: listing.pricePeriod,
    deposit: listing.deposit,
    minimumTermMonths: listing.minimumTermMonths,
    sizeSqm: listing.sizeSqm,
    capacity: listing.capacity,
    furnished: listing.furnished,
    amenities: listing.amenities,
    availableFrom: listing.availableFrom,
    photos: listing.photos.map(serializePhoto),
  };
}

function serializePrivateFields(listing) {
  return {
    externalId: listing.externalId,
    rejectReason: listing.rejectReason,
    submittedAt: listing.submittedAt?.toISOString() ?? null,
    submitErrors: findSubmitErrors(listing, listing.photos.length),
  };
}

/**
 * @param {object} listing Loaded with `buildListingIncludes`.
 * @param {import("../context").Viewer | null} viewer
 * @param {{openViewing?: object, conversation?: object, hasBlock?: boolean}} [seekerState]
 */
function serializeListing(listing, viewer, { openViewing, conversation, hasBlock } = {}) {
  const canSeePrivateFields = listing.providerId === viewer?.id || viewer?.role === "moderator";
  return {
    id: listing.id,
    providerId: listing.providerId,
    status: listing.status,
    revision: listing.revision,
    ...serializeContent(listing),
    createdAt: listing.createdAt.toISOString(),
    verifiedAt: listing.verifiedAt?.toISOString() ?? null,
    provider: serializeProvider(listing.provider, viewer !== null && !hasBlock),
    allowedActions: getAllowedActions(listing, viewer, hasBlock),
    openViewingRequest: openViewing ? { id: openViewing.id, status: openViewing.status } : null,
    conversationId: conversation?.id ?? null,
    ...(canSeePrivateFields && serializePrivateFields(listing)),
  };
}

/**
 * Shows a listing as it was last verified, so it is safe for any viewer.
 * @param {{id: string, status: string, verifiedVersion: object}} listing
 */
function serializeListingReference({ id, status, verifiedVersion }) {
  const [cover] = verifiedVersion.photos;
  return {
    id,
    type: verifiedVersion.type,
    title: verifiedVersion.title,
    thumbnailUrl: cover ? buildThumbnailUrl(cover.path) : null,
    price: verifiedVersion.price,
    pricePeriod: verifiedVersion.pricePeriod,
    district: verifiedVersion.district,
    city: verifiedVersion.city,
    address: verifiedVersion.address,
    timeZone: verifiedVersion.timeZone,
    availability: getAvailability(status),
  };
}

function serializeSelectedListing({ id, status }) {
  return { id, status, allowedActions: getProviderActions(status) };
}

module.exports = { serializeListing, serializeListingReference, serializeSelectedListing };
