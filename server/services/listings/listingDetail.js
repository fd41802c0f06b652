const { isBlocked } = require("../safety/blockChecks");
const { findOpenViewing } = require("../viewings/openViewings");
const { getVisibleListing } = require("./listingRecords");

async function findSeekerState(context, listing, seekerId) {
  const where = { listingId: listing.id, seekerId };
  const [openViewing, conversation, hasBlock] = await Promise.all([
    findOpenViewing(context, where),
    context.models.Conversation.findOne({ attributes: ["id"], where }),
    isBlocked(context, seekerId, listing.providerId),
  ]);
  return { openViewing, conversation, hasBlock };
}

/**
 * Loads a listing, and what a signed-in seeker has already started with its provider.
 * @param {import("../../context").Context} context
 * @param {import("../../context").Viewer | null} viewer
 * @param {string} listingId
 * @returns {Promise<{listing: import("./listingRecords").Listing, seekerState: object}>}
 */
async function getListingDetail(context, viewer, listingId) {
  const listing = await getVisibleListing(context, viewer, listingId);
  const isSeeker = viewer !== null && viewer.id !== listing.providerId;
  const seekerState = isSeeker ? await findSeekerState(context, listing, viewer.id) : {};
  return { listing, seekerState };
}

module.exports = { getListingDetail };
