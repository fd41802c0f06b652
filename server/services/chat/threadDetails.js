const { findChatRestriction, getOtherPartyId } = require("../../domain/chat");
const { getViewingStatus } = require("../../domain/viewingStatus");
const { resolveThread } = require("./threadResolution");

async function findLatestViewingRequest(context, { listingId, seekerId }) {
  const viewing = await context.models.ViewingRequest.findOne({
    where: { listingId, seekerId },
    order: [["createdAt", "DESC"]],
    raw: true,
  });
  return viewing && { ...viewing, status: getViewingStatus(viewing, context.clock.now()) };
}

/**
 * Loads everything that a thread shows apart from its messages.
 * @param {import("../../context").Context} context
 * @param {import("../../context").Viewer} viewer
 * @param {import("./threadResolution").ThreadTarget} target
 * @returns {Promise<import("./threadResolution").ThreadState & {listing: object,
 *   otherParty: object, viewingRequest: object | null, restriction: string | null}>}
 */
async function getThreadDetails(context, viewer, target) {
  const { Listing, Profile } = context.models;
  const thread = await resolveThread(context, viewer, target);
  const [listing, otherParty, viewingRequest] = await Promise.all([
    Listing.findByPk(thread.listingId),
    Profile.findByPk(getOtherPartyId(thread, viewer.id)),
    findLatestViewingRequest(context, thread),
  ]);
  return {
    ...thread,
    listing,
    otherParty,
    viewingRequest,
    restriction: findChatRestriction(thread),
  };
}

module.exports = { getThreadDetails };
