const { lockListings } = require("./listingRecords");
const { withdrawListing } = require("./listingTransitions");

/**
 * Archives every listing of an account that is being deleted, and deletes its photo rows. The
 * caller cancels the viewings.
 * @param {import("../../context").Context} context
 * @param {string} providerId
 * @param {import("../../context").Transaction} transaction
 * @returns {Promise<string[]>} The paths to pass to `deleteUnreferencedPhotoFiles` after commit.
 */
async function eraseListings(context, providerId, transaction) {
  const listings = await lockListings(context, { providerId }, transaction);
  for (const listing of listings) {
    if (listing.status !== "archived") await withdrawListing(context, listing, transaction);
    // A description or a reject reason can name the provider, and no reference shows either.
    const verifiedVersion = listing.verifiedVersion && {
      ...listing.verifiedVersion,
      description: null,
      photos: [],
    };
    await listing.update(
      { description: null, rejectReason: null, verifiedVersion },
      { transaction },
    );
  }

  const { ListingPhoto } = context.models;
  const where = { listingId: listings.map((listing) => listing.id) };
  const photos = await ListingPhoto.findAll({ attributes: ["path"], where, transaction });
  await ListingPhoto.destroy({ where, transaction });
  return photos.map((photo) => photo.path);
}

module.exports = { eraseListings };
