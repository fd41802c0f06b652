const { ConflictError } = require("../../domain/errors");
const { pickContent } = require("../../domain/listingContent");
const { isDeletable } = require("../../domain/listingStatus");
const { createOnce } = require("../idempotency");
const { deleteUnreferencedPhotoFiles } = require("../photos/photoFiles");
const { consumeRateLimit } = require("../rateLimits");
const { planListingEdit } = require("./editPlanning");
const { getOwnListing, lockOwnListing, lockProvider } = require("./listingRecords");
const {
  LISTING_CREATION_LIMIT,
  applyListingEdit,
  insertDraft,
  setEditedAttributes,
} = require("./listingWrites");

/**
 * @typedef {import("../../context").Context} Context
 * @typedef {import("../../context").Viewer} Viewer
 * @typedef {import("./listingRecords").Listing} Listing
 */

async function createDraftOnce(context, viewer, { operation, key }, planDraft) {
  const scope = { userId: viewer.id, operation, key };
  const listingId = await createOnce(context, scope, async (transaction) => {
    await lockProvider(context, viewer, transaction);
    const plan = await planDraft(transaction);
    await consumeRateLimit(context, LISTING_CREATION_LIMIT, viewer.id, { transaction });
    const draft = { providerId: viewer.id, plan, createdAt: context.clock.now() };
    const listing = await insertDraft(context, draft, transaction);
    return listing.id;
  });
  return getOwnListing(context, viewer, listingId);
}

/**
 * @param {Context} context
 * @param {Viewer} viewer
 * @param {{input: object, idempotencyKey?: string}} request
 * @returns {Promise<Listing>} A new draft.
 */
function createListing(context, viewer, { input, idempotencyKey }) {
  const request = { operation: "createListing", key: idempotencyKey };
  return createDraftOnce(context, viewer, request, (transaction) =>
    planListingEdit(context, { providerId: viewer.id, input }, transaction),
  );
}

/**
 * @param {Context} context
 * @param {Viewer} viewer
 * @param {{listingId: string, idempotencyKey?: string}} request
 * @returns {Promise<Listing>} A new draft with the same content and photos, and no externalId.
 */
function duplicateListing(context, viewer, { listingId, idempotencyKey }) {
  const request = { operation: "duplicateListing", key: idempotencyKey };
  return createDraftOnce(context, viewer, request, async (transaction) => {
    const source = await lockOwnListing(context, viewer, listingId, transaction);
    const changes = { ...pickContent(source), externalId: null };
    return { changes, photos: source.photos, fieldErrors: {} };
  });
}

/**
 * @param {Context} context
 * @param {Viewer} viewer
 * @param {{listingId: string, input: object}} request
 * @returns {Promise<Listing>}
 */
async function updateListing(context, viewer, { listingId, input }) {
  await context.sequelize.transaction(async (transaction) => {
    const listing = await lockOwnListing(context, viewer, listingId, transaction);
    const edit = { providerId: viewer.id, listing, input };
    const plan = await planListingEdit(context, edit, transaction);
    await applyListingEdit(context, listing, plan, transaction);
  });
  return getOwnListing(context, viewer, listingId);
}

/**
 * @param {Context} context
 * @param {Viewer} viewer
 * @param {{listingId: string, input: object}} request
 * @returns {Promise<Listing>} The listing as `updateListing` would leave it. Nothing is stored.
 */
async function previewListingUpdate(context, viewer, { listingId, input }) {
  const listing = await getOwnListing(context, viewer, listingId);
  const plan = await planListingEdit(context, { providerId: viewer.id, listing, input });
  setEditedAttributes(context, listing, plan);
  return listing;
}

/**
 * @param {Context} context
 * @param {Viewer} viewer
 * @param {string} listingId
 * @returns {Promise<void>}
 */
async function deleteDraft(context, viewer, listingId) {
  const photoPaths = await context.sequelize.transaction(async (transaction) => {
    const listing = await lockOwnListing(context, viewer, listingId, transaction);
    if (!isDeletable(listing.status)) {
      throw new ConflictError(
        "listing_status_conflict",
        `Listing ${listingId} has status ${listing.status}, and only a draft can be deleted`,
      );
    }
    const photos = await context.models.ListingPhoto.findAll({ where: { listingId }, transaction });
    await listing.destroy({ transaction });
    return photos.map((photo) => photo.path);
  });
  await deleteUnreferencedPhotoFiles(context, photoPaths);
}

module.exports = {
  createListing,
  duplicateListing,
  updateListing,
  previewListingUpdate,
  deleteDraft,
};
