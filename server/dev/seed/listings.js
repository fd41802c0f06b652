const { createListing } = require("../../services/listings/listingEditing");
const { archiveListing, submitListing } = require("../../services/listings/listingLifecycle");
const { decideQueueItem } = require("../../services/moderation/queueDecisions");
const { backdateContext, getFutureDate } = require("./backdating");
const { FEATURED_LISTINGS } = require("./featuredListings");
const { generateListings } = require("./generatedListings");
const { createPhotoChooser } = require("./photos");

const REJECTION = {
  action: "reject",
  reason: "The pin is not at this address. Move it to the building and resubmit.",
};

async function advanceListing(context, { id, status, provider, moderator }) {
  if (status === "draft") return;
  const { revision } = await submitListing(context, provider, id);
  if (status === "pending") return;
  const decision = status === "rejected" ? REJECTION : { action: "verify" };
  await decideQueueItem(context, moderator, { id, revision, ...decision });
  if (status === "archived") await archiveListing(context, provider, { listingId: id });
}

/**
 * Creates the featured and the generated listings through the real services.
 * @returns {Promise<{featured: Record<string, string>, generated: string[]}>} Their ids.
 */
async function seedListings(context, accounts, photoDirectory) {
  const choosePhotos = await createPhotoChooser(context, photoDirectory);

  async function seedListing({ providerName, status, ageHours, availableInDays, input }) {
    const pastContext = backdateContext(context, ageHours);
    const provider = accounts[providerName];
    const availableFrom = availableInDays ? getFutureDate(context, availableInDays) : null;
    const { id } = await createListing(pastContext, provider, {
      input: { ...input, availableFrom },
    });
    // The seed reuses its pictures, so fingerprints would flag every listing in the queue.
    const overrides = { listingId: id, ...(status === "pending" && { fingerprint: null }) };
    await context.models.ListingPhoto.bulkCreate(
      choosePhotos(input).map((photo, position) => ({ ...photo, ...overrides, position })),
    );
    await advanceListing(pastContext, { id, status, provider, moderator: accounts.morgan });
    return id;
  }

  const listingIds = { featured: {}, generated: [] };
  // Covers rotate in creation order. The first featured and the first generated listing lead
  // Browse, so they are created consecutively.
  for (const [name, listing] of Object.entries(FEATURED_LISTINGS).reverse()) {
    listingIds.featured[name] = await seedListing(listing);
  }
  for (const listing of generateListings()) listingIds.generated.push(await seedListing(listing));
  return listingIds;
}

module.exports = { seedListings };
