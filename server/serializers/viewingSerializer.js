const { listAllowedActions } = require("../domain/viewingAccess");
const { getViewingStatus, isViewingOpen } = require("../domain/viewingStatus");
const { serializeListingReference } = require("./listingSerializer");
const { serializeParty } = require("./partySerializer");
const { serializeScreeningSummary } = require("./screeningSerializer");

function serializeProvider(viewing, now) {
  const { provider } = viewing;
  return {
    ...serializeParty(provider),
    phone: provider.showPhone && isViewingOpen(viewing, now) ? provider.phone : null,
  };
}

/** @param {import("../services/viewings/viewingDetails").ViewingDetails} details */
function serializeViewing(details) {
  const { viewing, role, screening, overlappingSlots, now } = details;
  return {
    id: viewing.id,
    role,
    status: getViewingStatus(viewing, now),
    listingId: viewing.listingId,
    listing: serializeListingReference(viewing.listing),
    seekerId: viewing.seekerId,
    seeker: serializeParty(viewing.seeker),
    provider: serializeProvider(viewing, now),
    slots: viewing.slots,
    chosenSlot: viewing.chosenSlot,
    overlappingSlots,
    teamSize: viewing.teamSize,
    message: viewing.message,
    shareScreening: viewing.shareScreening,
    screening: screening && serializeScreeningSummary(screening),
    checkRequestedAt: viewing.checkRequestedAt,
    declineReason: viewing.declineReason,
    cancelReason: viewing.cancelReason,
    cancelledBy: viewing.cancelledBy,
    // A provider sees only the average, so that a seeker can rate frankly.
    rating: role === "seeker" ? viewing.rating : null,
    createdAt: viewing.createdAt,
    closesAt: viewing.closesAt,
    allowedActions: listAllowedActions(details),
  };
}

module.exports = { serializeViewing };
