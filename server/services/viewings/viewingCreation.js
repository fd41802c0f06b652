const {
  ConflictError,
  ForbiddenError,
  NotFoundError,
  ValidationError,
} = require("../../domain/errors");
const { isScreeningComplete } = require("../../domain/screening");
const { DAY_MS } = require("../../domain/time");
const { calculateExpiryTime, findSlotError, parseSlots } = require("../../domain/viewingSlots");
const { OPEN_VIEWING_STATUSES } = require("../../domain/viewingStatus");
const { createOnce } = require("../idempotency");
const { assertProfileActive, lockProfilesShared } = require("../profileLocks");
const { consumeRateLimit } = require("../rateLimits");
const { assertNotBlocked } = require("../safety/blockChecks");
const { getViewingDetails } = require("./viewingDetails");
const { emitViewingEvent } = require("./viewingEvents");
const { buildViewingIncludes, lockViewing } = require("./viewingLookup");
const { closeViewingIfDue } = require("./viewingTransition");

const REQUEST_RATE_LIMIT = { name: "viewingRequests", limit: 100, windowMs: DAY_MS };

/** Locks everything that decides whether the request is allowed, in the global lock order. */
async function lockPreconditions(context, viewer, listingId, transaction) {
  const { Listing, ScreeningProfile } = context.models;
  const listing = await Listing.findByPk(listingId, { transaction });
  if (listing?.providerId === viewer.id) {
    throw new ForbiddenError("own_listing", `Listing ${listingId} belongs to the caller`);
  }
  if (!listing?.verifiedVersion) throw new NotFoundError("Listing", listingId);

  const partyIds = [viewer.id, listing.providerId];
  const [seeker, provider] = await lockProfilesShared(context, partyIds, transaction);
  assertProfileActive(seeker);
  await listing.reload({ lock: transaction.LOCK.SHARE, transaction });
  // This lock serializes one seeker's requests, so a simultaneous second attempt finds the first
  // instead of violating the unique index.
  const screeningProfile = await ScreeningProfile.findByPk(viewer.id, { lock: true, transaction });
  return { listing, provider, screeningProfile };
}

/** A request that is due but still stored as open is closed here, to free the unique index. */
async function findExistingViewing(context, pair, transaction) {
  const where = { ...pair, status: OPEN_VIEWING_STATUSES };
  const viewing = await lockViewing(context, where, transaction);
  if (!viewing) return null;
  await closeViewingIfDue(context, viewing, transaction);
  return OPEN_VIEWING_STATUSES.includes(viewing.status) ? viewing : null;
}

function assertPreconditions({ listing, provider, screeningProfile }) {
  if (listing.status !== "verified" || provider.suspendedAt) {
    throw new ConflictError("listing_unavailable", `Listing ${listing.id} takes no new requests`);
  }
  if (!isScreeningComplete(screeningProfile)) {
    throw new ConflictError("screening_incomplete", "The caller's screening profile is incomplete");
  }
}

async function insertViewing(context, viewer, { listing, input }, transaction) {
  const createdAt = context.clock.now();
  const slots = parseSlots(input.slots);
  const slotErrorCode = findSlotError(slots, createdAt);
  if (slotErrorCode) throw new ValidationError({ slots: slotErrorCode });

  const viewing = await context.models.ViewingRequest.create(
    {
      listingId: listing.id,
      seekerId: viewer.id,
      providerId: listing.providerId,
      status: "pending",
      slots,
      teamSize: input.teamSize,
      message: input.message.trim(),
      shareScreening: input.shareScreening,
      closesAt: calculateExpiryTime({ slots, createdAt }),
      createdAt,
    },
    { transaction },
  );
  return viewing.reload({ include: buildViewingIncludes(), transaction });
}

async function findOrCreateViewing(context, viewer, input, transaction) {
  const preconditions = await lockPreconditions(context, viewer, input.listingId, transaction);
  const { listing } = preconditions;
  const pair = { listingId: listing.id, seekerId: viewer.id };
  const existingViewing = await findExistingViewing(context, pair, transaction);
  if (existingViewing) return { id: existingViewing.id, isCreated: false };

  await assertNotBlocked(context, viewer.id, listing.providerId, transaction);
  assertPreconditions(preconditions);
  await consumeRateLimit(context, REQUEST_RATE_LIMIT, viewer.id, { transaction });
  const viewing = await insertViewing(context, viewer, { listing, input }, transaction);
  await emitViewingEvent(context, { viewing, eventName: "requested" }, transaction);
  return { id: viewing.id, isCreated: true };
}

/**
 * Creates a pending request, unless the seeker already has an open one for the listing.
 * @param {import("../../context").Context} context
 * @param {import("../../context").Viewer} viewer
 * @param {{listingId: string, slots: string[], teamSize: number, message: string,
 *   shareScreening: boolean, idempotencyKey?: string}} input
 * @returns {Promise<{details: import("./viewingDetails").ViewingDetails, isCreated: boolean}>}
 */
async function requestViewing(context, viewer, input) {
  const scope = { userId: viewer.id, operation: "createViewingRequest", key: input.idempotencyKey };
  const { id, isCreated } = await createOnce(context, scope, (transaction) =>
    findOrCreateViewing(context, viewer, input, transaction),
  );
  return { details: await getViewingDetails(context, viewer, { id }), isCreated };
}

module.exports = { requestViewing };
