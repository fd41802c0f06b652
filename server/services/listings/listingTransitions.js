const { ValidationError } = require("../../domain/errors");
const { buildVerifiedVersion } = require("../../domain/listingContent");
const { getLocalDate } = require("../../domain/listingLocation");
const { getNextListingStatus } = require("../../domain/listingStatus");
const { findSubmitErrors } = require("../../domain/listingValidation");

/**
 * Each function takes a listing from `lockListings`. If the listing's status does not allow the
 * transition, it throws a ConflictError before it writes.
 *
 * @typedef {import("../../context").Context} Context
 * @typedef {import("../../context").Transaction} Transaction
 * @typedef {import("./listingRecords").Listing} Listing
 */

/**
 * Sends a draft, rejected or archived listing to review.
 * @param {Context} context
 * @param {Listing} listing
 * @param {Transaction} transaction
 * @throws {ValidationError} When the listing is incomplete.
 */
async function sendListingToReview({ clock }, listing, transaction) {
  const transition = listing.status === "archived" ? "relist" : "submit";
  const status = getNextListingStatus(listing.status, transition);
  const fieldErrors = findSubmitErrors(listing, listing.photos.length);
  if (Object.keys(fieldErrors).length > 0) throw new ValidationError(fieldErrors);

  const now = clock.now();
  const availableFrom = listing.availableFrom ?? getLocalDate(now, listing.timeZone);
  await listing.update(
    { status, availableFrom, rejectReason: null, submittedAt: now, updatedAt: now },
    { transaction },
  );
}

/**
 * Publishes a pending listing, and keeps its content as the last verified version.
 * @param {Context} context
 * @param {Listing} listing
 * @param {Transaction} transaction
 */
async function verifyListing({ clock }, listing, transaction) {
  const now = clock.now();
  await listing.update(
    {
      status: getNextListingStatus(listing.status, "verify"),
      verifiedVersion: buildVerifiedVersion(listing, listing.photos),
      verifiedAt: now,
      firstVerifiedAt: listing.firstVerifiedAt ?? now,
      updatedAt: now,
    },
    { transaction },
  );
}

/**
 * Rejects a pending listing.
 * @param {Context} context
 * @param {Listing} listing
 * @param {string} rejectReason
 * @param {Transaction} transaction
 */
async function rejectListing({ clock }, listing, rejectReason, transaction) {
  const status = getNextListingStatus(listing.status, "reject");
  await listing.update({ status, rejectReason, updatedAt: clock.now() }, { transaction });
}

/**
 * Rejects a verified, pending or archived listing. The caller cancels its viewings.
 * @param {Context} context
 * @param {Listing} listing
 * @param {string} rejectReason
 * @param {Transaction} transaction
 */
async function takeDownListing({ clock }, listing, rejectReason, transaction) {
  const status = getNextListingStatus(listing.status, "takeDown");
  await listing.update({ status, rejectReason, updatedAt: clock.now() }, { transaction });
}

/**
 * Archives a listing. The caller cancels its viewings.
 * @param {Context} context
 * @param {Listing} listing
 * @param {Transaction} transaction
 */
async function withdrawListing({ clock }, listing, transaction) {
  const status = getNextListingStatus(listing.status, "archive");
  await listing.update({ status, updatedAt: clock.now() }, { transaction });
}

module.exports = {
  sendListingToReview,
  verifyListing,
  rejectListing,
  takeDownListing,
  withdrawListing,
};
