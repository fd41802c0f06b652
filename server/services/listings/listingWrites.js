const { randomUUID } = require("node:crypto");
const { UniqueConstraintError } = require("sequelize");
const { ValidationError } = require("../../domain/errors");
const { EMPTY_CONTENT, buildVerifiedVersion } = require("../../domain/listingContent");
const { getNextListingStatus } = require("../../domain/listingStatus");
const { DAY_MS } = require("../../domain/time");

/**
 * @typedef {import("../../context").Context} Context
 * @typedef {import("../../context").Transaction} Transaction
 * @typedef {import("./editPlanning").EditPlan} EditPlan
 * @typedef {import("./listingRecords").Listing} Listing
 */

/** Callers of `insertDraft` consume it, once for all the drafts of a request. */
const LISTING_CREATION_LIMIT = { name: "listingCreation", limit: 2000, windowMs: DAY_MS };

function assertValidPlan({ fieldErrors }) {
  if (Object.keys(fieldErrors).length > 0) throw new ValidationError(fieldErrors);
}

async function saveListing(listing, transaction) {
  try {
    await listing.save({ transaction });
  } catch (error) {
    if (!(error instanceof UniqueConstraintError)) throw error;
    throw new ValidationError({ externalId: "duplicate" });
  }
}

async function replacePhotos({ models, clock }, listing, photos, transaction) {
  await models.ListingPhoto.update(
    { position: null, expiresAt: clock.now() },
    { where: { listingId: listing.id, expiresAt: null }, transaction },
  );
  const rows = photos.map(({ id, listingId, path, fingerprint }, position) => ({
    // Another listing's photo gets a row of its own that shares the files.
    id: listingId === listing.id ? id : randomUUID(),
    listingId: listing.id,
    path,
    fingerprint,
    position,
    expiresAt: null,
  }));
  listing.photos = await models.ListingPhoto.bulkCreate(rows, {
    updateOnDuplicate: ["position", "expiresAt"],
    transaction,
  });
}

/**
 * @param {Context} context
 * @param {object} draft
 * @param {string} draft.providerId
 * @param {EditPlan} draft.plan A plan made without a listing.
 * @param {Date} draft.createdAt
 * @param {Transaction} transaction
 * @returns {Promise<Listing>}
 * @throws {ValidationError}
 */
async function insertDraft(context, { providerId, plan, createdAt }, transaction) {
  assertValidPlan(plan);
  const listing = context.models.Listing.build({
    ...EMPTY_CONTENT,
    ...plan.changes,
    providerId,
    createdAt,
    updatedAt: createdAt,
  });
  listing.photos = [];
  await saveListing(listing, transaction);
  if (plan.photos) await replacePhotos(context, listing, plan.photos, transaction);
  return listing;
}

/**
 * Stores an edit of a locked listing. An edit without changes writes nothing.
 * @param {Context} context
 * @param {Listing} listing
 * @param {EditPlan} plan
 * @param {Transaction} transaction
 * @returns {Promise<void>}
 * @throws {ValidationError}
 */
async function applyListingEdit(context, listing, plan, transaction) {
  setEditedAttributes(context, listing, plan);
  await saveListing(listing, transaction);
  if (plan.photos) await replacePhotos(context, listing, plan.photos, transaction);
}

/**
 * Applies an edit to the listing in memory only.
 * @param {Context} context
 * @param {Listing} listing
 * @param {EditPlan} plan
 * @throws {ValidationError}
 */
function setEditedAttributes({ clock }, listing, plan) {
  assertValidPlan(plan);
  if (!plan.hasChanges) return;

  const now = clock.now();
  listing.set({ ...plan.changes, revision: listing.revision + 1, updatedAt: now });
  listing.photos = plan.photos ?? listing.photos;
  if (plan.leavesBrowse) {
    listing.set({ status: getNextListingStatus(listing.status, "revise"), submittedAt: now });
  } else if (listing.status === "verified") {
    listing.verifiedVersion = buildVerifiedVersion(listing, listing.photos);
  }
}

module.exports = { LISTING_CREATION_LIMIT, insertDraft, applyListingEdit, setEditedAttributes };
