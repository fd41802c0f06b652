const { findPriceChange } = require("../domain/priceChange");
const { serializeListingCard } = require("./listingCardSerializer");
const { serializeListingReference } = require("./listingSerializer");

/**
 * @param {object} favourite With `listing` loaded.
 * @param {Date} now
 */
function serializeFavourite(favourite, now) {
  const { listing } = favourite;
  const isVerified = listing.status === "verified";
  const coverPath = listing.verifiedVersion.photos[0]?.path;
  return {
    listingId: listing.id,
    listing: serializeListingReference(listing),
    card: isVerified ? serializeListingCard({ ...listing.get(), coverPath }, now) : null,
    note: favourite.note,
    priceChange: isVerified ? findPriceChange(favourite, listing) : null,
    createdAt: favourite.createdAt.toISOString(),
  };
}

module.exports = { serializeFavourite };
