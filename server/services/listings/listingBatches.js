const { ConflictError, ValidationError } = require("../../domain/errors");
const { planListingEdit } = require("./editPlanning");
const { cancelWithdrawnViewings } = require("./listingLifecycle");
const { lockListings, lockProvider } = require("./listingRecords");
const { sendListingToReview, withdrawListing } = require("./listingTransitions");
const { applyListingEdit } = require("./listingWrites");

/**
 * @typedef {import("../../context").Context} Context
 * @typedef {import("../../context").Viewer} Viewer
 * @typedef {{listingId: string, code: string, fields?: Record<string, string>}} BatchFailure
 * @typedef {{succeededIds: string[], failures: BatchFailure[]}} BatchResult
 */

// `changeListing` refuses a listing before it writes, so a refusal needs no savepoint.
async function changeOwnListings(context, { viewer, listingIds, changeListing }, transaction) {
  await lockProvider(context, viewer, transaction);
  const where = { id: listingIds, providerId: viewer.id };
  const listings = await lockListings(context, where, transaction);
  const foundIds = new Set(listings.map((listing) => listing.id));

  const succeededIds = [];
  const failures = listingIds
    .filter((listingId) => !foundIds.has(listingId.toLowerCase()))
    .map((listingId) => ({ listingId, code: "not_found" }));
  for (const listing of listings) {
    try {
      await changeListing(listing);
      succeededIds.push(listing.id);
    } catch (error) {
      if (!(error instanceof ValidationError || error instanceof ConflictError)) throw error;
      failures.push({ listingId: listing.id, code: error.code, fields: error.fields });
    }
  }
  return { succeededIds, failures };
}

/**
 * @param {Context} context
 * @param {Viewer} viewer
 * @param {{listingIds: string[]}} batch
 * @returns {Promise<BatchResult>}
 */
function submitListingBatch(context, viewer, { listingIds }) {
  return context.sequelize.transaction((transaction) => {
    const changeListing = (listing) => sendListingToReview(context, listing, transaction);
    return changeOwnListings(context, { viewer, listingIds, changeListing }, transaction);
  });
}

/**
 * @param {Context} context
 * @param {Viewer} viewer
 * @param {{listingIds: string[], cancelAcceptedViewings?: boolean}} batch
 * @returns {Promise<BatchResult>}
 */
function archiveListingBatch(context, viewer, { listingIds, cancelAcceptedViewings }) {
  return context.sequelize.transaction(async (transaction) => {
    const changeListing = (listing) => withdrawListing(context, listing, transaction);
    const batch = { viewer, listingIds, changeListing };
    const result = await changeOwnListings(context, batch, transaction);
    const withdrawal = { listingIds: result.succeededIds, cancelAcceptedViewings };
    await cancelWithdrawnViewings(context, viewer, withdrawal, transaction);
    return result;
  });
}

/**
 * @param {Context} context
 * @param {Viewer} viewer
 * @param {{listingIds: string[], photoIds: string[]}} batch
 * @returns {Promise<BatchResult>}
 */
function replaceBatchPhotos(context, viewer, { listingIds, photoIds }) {
  return context.sequelize.transaction((transaction) => {
    async function changeListing(listing) {
      const edit = { providerId: viewer.id, listing, input: { photoIds } };
      const plan = await planListingEdit(context, edit, transaction);
      await applyListingEdit(context, listing, plan, transaction);
    }
    return changeOwnListings(context, { viewer, listingIds, changeListing }, transaction);
  });
}

module.exports = { submitListingBatch, archiveListingBatch, replaceBatchPhotos };
