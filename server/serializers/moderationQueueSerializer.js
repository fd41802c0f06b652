const { getFirstName } = require("../domain/names");
const { buildThumbnailUrl } = require("./photoSerializer");

/** Moderators see whole names. Without one, the wording is the same as for other members. */
function getDisplayName(profile) {
  return profile.displayName || getFirstName(profile);
}

function serializeQueuedListing(listing) {
  const [cover] = listing.photos;
  return {
    submittedAt: listing.submittedAt.toISOString(),
    revision: listing.revision,
    title: listing.title,
    thumbnailUrl: cover ? buildThumbnailUrl(cover.path) : null,
    price: listing.price,
    pricePeriod: listing.pricePeriod,
    city: listing.city,
    edited: listing.verifiedVersion !== null,
  };
}

function serializeQueuedCheck(check) {
  return {
    submittedAt: check.consentAt.toISOString(),
    displayName: getDisplayName(check.user),
    documentType: check.documentType,
  };
}

function serializeQueuedReport(report) {
  return {
    submittedAt: report.createdAt.toISOString(),
    targetType: report.targetType,
    targetId: report.targetId,
    reason: report.reason,
    displayName: getDisplayName(report.reportedUser),
  };
}

const ITEM_SERIALIZERS = {
  listing: serializeQueuedListing,
  check: serializeQueuedCheck,
  report: serializeQueuedReport,
};

function serializeQueueItem(itemType, item) {
  return { itemType, id: item.id, ...ITEM_SERIALIZERS[itemType](item) };
}

function serializeSuspendedAccount(profile) {
  return {
    id: profile.id,
    displayName: getDisplayName(profile),
    suspendedAt: profile.suspendedAt.toISOString(),
  };
}

module.exports = { getDisplayName, serializeQueueItem, serializeSuspendedAccount };
