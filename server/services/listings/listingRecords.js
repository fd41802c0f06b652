const { ForbiddenError, NotFoundError } = require("../../domain/errors");
const { assertProfileActive, lockProfilesShared } = require("../profileLocks");

/**
 * @typedef {import("../../context").Context} Context
 * @typedef {import("../../context").Transaction} Transaction
 * @typedef {import("../../context").Viewer} Viewer
 * @typedef {import("sequelize").Model} Listing With `photos` loaded, cover first.
 */

// Sequelize mutates the include objects that it is given, so each query needs its own.
function buildPhotosInclude() {
  return { association: "photos", separate: true, order: [["position", "ASC"]] };
}

/** @returns {import("sequelize").Includeable[]} The associations that `serializeListing` reads. */
function buildListingIncludes() {
  return ["provider", buildPhotosInclude()];
}

function isVisible(listing, viewer) {
  return (
    listing.status === "verified" ||
    listing.providerId === viewer?.id ||
    viewer?.role === "moderator"
  );
}

function assertVisible(listing, viewer, listingId) {
  if (!listing || !isVisible(listing, viewer)) throw new NotFoundError("Listing", listingId);
}

function assertOwned(listing, viewer) {
  if (listing.providerId !== viewer.id) {
    throw new ForbiddenError("forbidden", `Listing ${listing.id} belongs to another provider`);
  }
}

/**
 * Unverified content is visible to its provider and to moderators only.
 * @param {Context} context
 * @param {Viewer | null} viewer
 * @param {string} listingId
 * @returns {Promise<Listing>} With `provider` loaded too.
 */
async function getVisibleListing({ models }, viewer, listingId) {
  // One statement reads one snapshot, so a concurrent edit cannot pair its unverified photos with
  // the verified status.
  const listing = await models.Listing.findByPk(listingId, {
    include: ["provider", "photos"],
    order: [["photos", "position", "ASC"]],
  });
  assertVisible(listing, viewer, listingId);
  return listing;
}

/**
 * @param {Context} context
 * @param {Viewer} viewer
 * @param {string} listingId
 * @returns {Promise<Listing>} With `provider` loaded too.
 */
async function getOwnListing(context, viewer, listingId) {
  const listing = await getVisibleListing(context, viewer, listingId);
  assertOwned(listing, viewer);
  return listing;
}

/**
 * Locks the matching listings in id order, so that two batches cannot deadlock.
 * @param {Context} context
 * @param {import("sequelize").WhereOptions} where
 * @param {Transaction} transaction
 * @returns {Promise<Listing[]>}
 */
function lockListings({ models }, where, transaction) {
  return models.Listing.findAll({
    where,
    include: [buildPhotosInclude()],
    order: [["id", "ASC"]],
    lock: transaction.LOCK.NO_KEY_UPDATE,
    transaction,
  });
}

/**
 * Waits for a suspension or deletion of the account that is in progress, and fails after one.
 * Otherwise a concurrent write could leave such an account with a listing in review.
 * @param {Context} context
 * @param {Viewer} viewer
 * @param {Transaction} transaction
 * @returns {Promise<void>}
 */
async function lockProvider(context, viewer, transaction) {
  const [provider] = await lockProfilesShared(context, [viewer.id], transaction);
  assertProfileActive(provider);
}

/**
 * @param {Context} context
 * @param {Viewer} viewer
 * @param {string} listingId
 * @param {Transaction} transaction
 * @returns {Promise<Listing>}
 */
async function lockOwnListing(context, viewer, listingId, transaction) {
  await lockProvider(context, viewer, transaction);
  const [listing] = await lockListings(context, { id: listingId }, transaction);
  assertVisible(listing, viewer, listingId);
  assertOwned(listing, viewer);
  return listing;
}

module.exports = {
  buildListingIncludes,
  getVisibleListing,
  getOwnListing,
  lockListings,
  lockProvider,
  lockOwnListing,
};
