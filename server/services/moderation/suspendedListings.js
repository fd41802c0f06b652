const { lockListings } = require("../listings/listingRecords");
const { withdrawListing } = require("../listings/listingTransitions");

/**
 * Archives a provider's verified and pending listings, so that search, Saved and the queue need no
 * rule of their own for suspended accounts.
 *
 * @param {import("../../context").Context} context
 * @param {string} providerId
 * @param {import("../../context").Transaction} transaction
 * @returns {Promise<void>}
 */
async function hideListings(context, providerId, transaction) {
  const where = { providerId, status: ["verified", "pending"] };
  const listings = await lockListings(context, where, transaction);

  await context.models.SuspendedListing.bulkCreate(
    listings.map(({ id, status }) => ({ listingId: id, previousStatus: status })),
    { transaction },
  );
  for (const listing of listings) await withdrawListing(context, listing, transaction);
}

/**
 * Undoes `hideListings`. A suspended account cannot edit, so its listings need no new review.
 *
 * @param {import("../../context").Context} context
 * @param {string} providerId
 * @param {import("../../context").Transaction} transaction
 * @returns {Promise<void>}
 */
async function restoreListings(context, providerId, transaction) {
  const { Listing, SuspendedListing } = context.models;
  const listings = await lockListings(context, { providerId, status: "archived" }, transaction);
  const where = { listingId: listings.map(({ id }) => id) };

  for (const row of await SuspendedListing.findAll({ where, transaction })) {
    await Listing.update(
      { status: row.previousStatus, updatedAt: context.clock.now() },
      { where: { id: row.listingId }, transaction },
    );
  }
  await SuspendedListing.destroy({ where, transaction });
}

module.exports = { hideListings, restoreListings };
