const { serializeListing, serializeListingReference } = require("./listingSerializer");
const { getDisplayName } = require("./moderationQueueSerializer");
const { serializePhoto } = require("./photoSerializer");
const { serializeReport } = require("./safetySerializer");
const { serializeCheck } = require("./screeningSerializer");

function serializeAuditEvent(event) {
  return {
    id: event.id,
    action: event.action,
    itemId: event.itemId,
    actorId: event.actorId,
    actorName: getDisplayName(event.actor),
    revision: event.revision,
    reason: event.reason,
    createdAt: event.createdAt.toISOString(),
  };
}

function getAccountStatus({ deletedAt, suspendedAt }) {
  if (deletedAt) return "deleted";
  return suspendedAt ? "suspended" : "active";
}

function serializeAccountStanding(standing) {
  const { profile } = standing;
  return {
    id: profile.id,
    displayName: getDisplayName(profile),
    status: getAccountStatus(profile),
    createdAt: profile.createdAt.toISOString(),
    emailConfirmed: profile.emailConfirmedAt !== null,
    verifiedListingCount: standing.verifiedListingCount,
    openReportCount: standing.openReportCount,
    upheldReportCount: standing.upheldReportCount,
  };
}

function serializeChanges({ previousValues, addedPhotos, removedPhotos, photosReordered }) {
  return {
    previousValues,
    addedPhotos: addedPhotos.map(serializePhoto),
    removedPhotos: removedPhotos.map(serializePhoto),
    photosReordered,
  };
}

function serializePhotoMatch({ photo, otherPhoto, otherListing }) {
  return {
    photo: serializePhoto(photo),
    otherPhoto: serializePhoto(otherPhoto),
    otherListing: { ...otherListing, createdAt: otherListing.createdAt.toISOString() },
  };
}

function serializeRiskIndicators({ price, photos, pin, rejections }) {
  return {
    price,
    photos: { ...photos, matches: photos.matches.map(serializePhotoMatch) },
    pin,
    rejections: {
      ...rejections,
      latestRejections: rejections.latestRejections.map(serializeAuditEvent),
    },
  };
}

/** The other reviews extend this one. */
function serializeAccountReview({ account, history, allowedActions }) {
  return {
    account: serializeAccountStanding(account),
    history: history.map(serializeAuditEvent),
    allowedActions,
  };
}

function serializeListingReview(review, viewer) {
  return {
    ...serializeAccountReview(review),
    queue: review.queue,
    listing: serializeListing(review.listing, viewer),
    changes: review.changes && serializeChanges(review.changes),
    riskIndicators: serializeRiskIndicators(review.riskIndicators),
  };
}

function serializeCheckReview(review) {
  return {
    ...serializeAccountReview(review),
    queue: review.queue,
    // The note of a failed check is for its owner only.
    check: { ...serializeCheck(review.check), note: null },
    failedCheckCount: review.failedCheckCount,
  };
}

function serializeReportedMessage({ id, senderId, body, sentAt }) {
  return { id, senderId, body, sentAt: sentAt.toISOString() };
}

function serializeReportReview(review) {
  return {
    ...serializeAccountReview(review),
    queue: review.queue,
    report: serializeReport(review.report),
    reporterName: getDisplayName(review.report.reporter),
    listing: review.listing && serializeListingReference(review.listing),
    messages: review.messages.map(serializeReportedMessage),
  };
}

function serializeDecidedItem({ listing, check }, viewer) {
  return listing ? serializeListing(listing, viewer) : serializeCheck(check);
}

module.exports = {
  serializeAccountReview,
  serializeListingReview,
  serializeCheckReview,
  serializeReportReview,
  serializeDecidedItem,
};
