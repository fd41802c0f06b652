const { isPricedPerPerson } = require("../domain/listingContent");
const { DAY_MS } = require("../domain/time");
const { buildThumbnailUrl } = require("./photoSerializer");

/**
 * @param {object} listing The attributes of a verified listing, with coverPath, and with
 *   distanceKm if the search has a center.
 * @param {Date} now
 */
function serializeListingCard(listing, now) {
  const { price, capacity, coverPath, distanceKm } = listing;
  const isPerPerson = isPricedPerPerson(listing.type);
  return {
    id: listing.id,
    type: listing.type,
    title: listing.title,
    thumbnailUrl: coverPath ? buildThumbnailUrl(coverPath) : null,
    price,
    pricePeriod: listing.pricePeriod,
    priceBasis: isPerPerson ? "per_person" : "whole_space",
    pricePerPerson: isPerPerson ? price : Math.round((price / capacity) * 100) / 100,
    sizeSqm: listing.sizeSqm,
    capacity,
    district: listing.district,
    city: listing.city,
    lat: listing.lat,
    lng: listing.lng,
    isNew: now - listing.firstVerifiedAt < DAY_MS,
    distanceKm: distanceKm == null ? undefined : Math.round(distanceKm * 1000) / 1000,
  };
}

module.exports = { serializeListingCard };
