const { cancelOpenViewings } = require("../viewings/viewingCancellation");
const { buildOpenCondition } = require("../viewings/openViewings");
const { getOwnListing, lockOwnListing } = require("./listingRecords");
const { sendListingToReview, withdrawListing } = require("./listingTransitions");

/**
 * @typedef {import("../../context").Context} Context
 * @typedef {import("../../context").Viewer} Viewer
 * @typedef {import("./listingRecords").Listing} Listing
 */

const WITHDRAWAL_REASON = "Listing withdrawn";

/**
 * @param {Context} context
 * @param {Viewer} viewer
 * @param {string} listingId
 * @returns {Promise<Listing>}
 */
async function submitListing(context, viewer, listingId) {
  await context.sequelize.transaction(async (transaction) => {
    const listing = await lockOwnListing(context, viewer, listingId, transaction);
    await sendListingToReview(context, listing, transaction);
  });
  return getOwnListing(context, viewer, listingId);
}

/**
 * Cancels the pending requests on listings that their provider has archived.
 * @param {Context} context
 * @param {Viewer} viewer
 * @param {{listingIds: string[], cancelAcceptedViewings?: boolean}} withdrawal
 * @param {import("../../context").Transaction} transaction
 * @returns {Promise<void>}
 */
async function cancelWithdrawnViewings(context, viewer, withdrawal, transaction) {
  const cancellation = {
    where: { listingId: withdrawal.listingIds },
    reason: WITHDRAWAL_REASON,
    includeAccepted: withdrawal.cancelAcceptedViewings ?? false,
    actorId: viewer.id,
  };
  await cancelOpenViewings(context, cancellation, transaction);
}

/**
 * @param {Context} context
 * @param {Viewer} viewer
 * @param {{listingId: string, cancelAcceptedViewings?: boolean}} request
 * @returns {Promise<Listing>}
 */
async function archiveListing(context, viewer, { listingId, cancelAcceptedViewings }) {
  await context.sequelize.transaction(async (transaction) => {
    const listing = await lockOwnListing(context, viewer, listingId, transaction);
    await withdrawListing(context, listing, transaction);
    const withdrawal = { listingIds: [listingId], cancelAcceptedViewings };
    await cancelWithdrawnViewings(context, viewer, withdrawal, transaction);
  });
  return getOwnListing(context, viewer, listingId);
}

/**
 * @param {Context} context
 * @param {Viewer} viewer
 * @param {string[]} listingIds
 * @returns {Promise<{pendingRequestCount: number, acceptedViewingCount: number}>}
 */
async function previewArchive({ models, clock }, viewer, listingIds) {
  const countViewings = (status) =>
    models.ViewingRequest.count({
      where: {
        ...buildOpenCondition(clock.now(), [status]),
        providerId: viewer.id,
        listingId: listingIds,
      },
    });
  return {
    pendingRequestCount: await countViewings("pending"),
    acceptedViewingCount: await countViewings("accepted"),
  };
}

module.exports = {
  WITHDRAWAL_REASON,
  submitListing,
  archiveListing,
  cancelWithdrawnViewings,
  previewArchive,
};
