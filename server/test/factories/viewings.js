const { addMilliseconds, HOUR_MS } = require("../../domain/time");
const { calculateEndTime, calculateExpiryTime } = require("../../domain/viewingSlots");
const { createListing } = require("./listings");
const { createMember } = require("./profiles");
const { createSeeker } = require("./screening");

/** Returns the instant `hourCount` hours after the test clock's time. */
function buildSlot(context, hourCount) {
  return addMilliseconds(context.clock.now(), hourCount * HOUR_MS);
}

/** A valid request body for POST /viewings. */
function buildViewingInput(context, listing, overrides = {}) {
  return { listingId: listing.id, slots: [buildSlot(context, 24)], teamSize: 8, ...overrides };
}

/** Creates Maya, a seeker with a complete profile, and Daniel, the provider of a listing. */
async function createViewingParties(context, listingOverrides = {}) {
  const seeker = await createSeeker(context);
  const provider = await createMember(context, { displayName: "Daniel Reyes" });
  const listing = await createListing(context, { providerId: provider.id, ...listingOverrides });
  return { seeker, provider, listing };
}

function buildStatusAttributes({ status, slots, createdAt }) {
  if (status === "pending") return { closesAt: calculateExpiryTime({ slots, createdAt }) };
  if (status === "accepted" || status === "completed") {
    return { chosenSlot: slots[0], closesAt: calculateEndTime(slots[0]) };
  }
  return { closesAt: createdAt };
}

/** Creates a ViewingRequest row, by default pending, without notifying anyone. */
async function createViewing(context, options = {}) {
  const {
    listing = await createListing(context),
    seeker = await createSeeker(context),
    status = "pending",
    slots = [buildSlot(context, status === "completed" ? -24 : 24)],
    createdAt = context.clock.now(),
    ...overrides
  } = options;
  return context.models.ViewingRequest.create({
    listingId: listing.id,
    seekerId: seeker.id,
    providerId: listing.providerId,
    status,
    slots,
    teamSize: 8,
    message: "We are eight designers and one calm dog.",
    createdAt,
    ...buildStatusAttributes({ status, slots, createdAt }),
    ...overrides,
  });
}

/** Creates the parties of `createViewingParties`, and a request between them. */
async function createViewingWithParties(context, options = {}) {
  const { seeker, provider, listing } = await createViewingParties(context);
  const viewing = await createViewing(context, { listing, seeker, ...options });
  return { seeker, provider, listing, viewing };
}

module.exports = {
  buildSlot,
  buildViewingInput,
  createViewing,
  createViewingParties,
  createViewingWithParties,
};
