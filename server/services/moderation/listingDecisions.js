const { ConflictError, NotFoundError, ValidationError } = require("../../domain/errors");
const { assertModerationAction, normalizeReason } = require("../../domain/moderationActions");
const { lockListings } = require("../listings/listingRecords");
const { rejectListing, takeDownListing, verifyListing } = require("../listings/listingTransitions");
const { createNotification } = require("../notifications/notifications");
const { lockProfilesShared } = require("../profileLocks");
const { cancelOpenViewings } = require("../viewings/viewingCancellation");
const { recordAuditEvent } = require("./auditLog");

const TAKEDOWN_CANCEL_REASON = "Listing removed by Floorlark";

const NOTIFICATION_BUILDERS = {
  listing_verified: ({ id, title }) => ({
    title: "Your listing is live",
    body: `“${title}” is verified and now appears in Browse.`,
    target: { type: "listing", id },
  }),
  listing_rejected: ({ title, rejectReason }) => ({
    title: "Your listing needs a fix",
    body: `“${title}” wasn't verified. ${rejectReason}`,
    target: { type: "myListings" },
  }),
  listing_taken_down: ({ title, rejectReason }) => ({
    title: "Your listing was taken down",
    body: `“${title}” no longer appears in Browse. ${rejectReason}`,
    target: { type: "myListings" },
  }),
};

// Suspension and deletion lock the profile before its listings, so this uses the same order.
async function lockListingWithProvider(context, id, transaction) {
  const { Listing } = context.models;
  const unlockedListing = await Listing.findByPk(id, { attributes: ["providerId"], transaction });
  if (!unlockedListing) throw new NotFoundError("Listing", id);

  const [provider] = await lockProfilesShared(context, [unlockedListing.providerId], transaction);
  const [listing] = await lockListings(context, { id }, transaction);
  if (!listing) throw new NotFoundError("Listing", id);
  return Object.assign(listing, { provider });
}

function assertCurrentRevision(listing, revision) {
  if (revision === undefined) throw new ValidationError({ revision: "required" });
  if (revision !== listing.revision) {
    throw new ConflictError(
      "stale_revision",
      `revision is ${revision}, but listing ${listing.id} is at revision ${listing.revision}`,
    );
  }
}

async function recordDecision(context, viewer, { listing, action, reason }, transaction) {
  const { id, providerId, revision } = listing;
  const item = { itemType: "listing", itemId: id, subjectUserId: providerId, revision };
  await recordAuditEvent(context, { ...item, actorId: viewer.id, action, reason }, transaction);
  await createNotification(
    context,
    { userId: providerId, category: "listings", ...NOTIFICATION_BUILDERS[action](listing) },
    transaction,
  );
}

/**
 * Verifies or rejects the revision of a pending listing that the moderator saw.
 *
 * @param {import("../../context").Context} context
 * @param {import("../../context").Viewer} viewer
 * @param {{id: string, action: "verify" | "reject", revision?: number, reason?: string}} decision
 * @returns {Promise<object>} The Listing row, with `provider` and `photos`.
 */
function decideListing(context, viewer, { id, action, revision, reason }) {
  return context.sequelize.transaction(async (transaction) => {
    const listing = await lockListingWithProvider(context, id, transaction);
    assertModerationAction(viewer, "listing", listing, action);
    assertCurrentRevision(listing, revision);

    if (action === "verify") await verifyListing(context, listing, transaction);
    else await rejectListing(context, listing, reason, transaction);

    const auditAction = action === "verify" ? "listing_verified" : "listing_rejected";
    await recordDecision(context, viewer, { listing, action: auditAction, reason }, transaction);
    return listing;
  });
}

/**
 * Takes a listing out of Browse and cancels its open viewings.
 *
 * @param {import("../../context").Context} context
 * @param {import("../../context").Viewer} viewer
 * @param {{id: string, reason: string}} input
 * @returns {Promise<object>} The Listing row, with `provider` and `photos`.
 */
function enforceTakedown(context, viewer, input) {
  const reason = normalizeReason(input.reason);

  return context.sequelize.transaction(async (transaction) => {
    const listing = await lockListingWithProvider(context, input.id, transaction);
    assertModerationAction(viewer, "listing", listing, "take_down");

    await takeDownListing(context, listing, reason, transaction);
    await context.models.SuspendedListing.destroy({
      where: { listingId: listing.id },
      transaction,
    });
    await cancelOpenViewings(
      context,
      { where: { listingId: listing.id }, reason: TAKEDOWN_CANCEL_REASON, includeAccepted: true },
      transaction,
    );
    const decision = { listing, action: "listing_taken_down", reason };
    await recordDecision(context, viewer, decision, transaction);
    return listing;
  });
}

module.exports = { decideListing, enforceTakedown };
