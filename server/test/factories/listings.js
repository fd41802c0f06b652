const sharp = require("sharp");
const { EMPTY_CONTENT, buildVerifiedVersion } = require("../../domain/listingContent");
const { generatePhotoPath } = require("../../domain/photoPaths");
const { createMember } = require("./profiles");

/** A request body for POST /listings that lacks only a photo to be submitted. */
function buildListingInput(overrides = {}) {
  return {
    type: "team_office",
    title: "Corner loft with windows on two sides",
    description: "A bright fourth-floor corner with ten desks, a lounge and a meeting table.",
    address: "24 W 21st St, 4th floor",
    postalCode: "10010",
    price: 5200,
    pricePeriod: "month",
    sizeSqm: 68,
    capacity: 10,
    furnished: true,
    amenities: ["wifi", "kitchen"],
    availableFrom: "2027-02-01",
    ...overrides,
  };
}

/** A plain image as a sharp instance. Call `.jpeg().toBuffer()` or another encoder on it. */
function createImage({ width = 64, height = 48, background = "teal" } = {}) {
  return sharp({ create: { width, height, channels: 3, background }, limitInputPixels: false });
}

/**
 * Creates a complete Listing row, by default verified, with a new provider and one photo.
 * @param {import("../../context").Context} context
 * @param {object} [options] Listing attributes, and the options below.
 * @param {{path: string, fingerprint?: string}[]} [options.photos] The default has no file in
 *   storage. For real files, pass the results of `storePhoto`.
 * @param {boolean} [options.wasVerified] Gives a listing in another status a verified version.
 */
async function createListing(context, options = {}) {
  const { Listing, ListingPhoto } = context.models;
  const now = context.clock.now();
  const {
    status = "verified",
    wasVerified = status === "verified",
    photos = [{ path: generatePhotoPath() }],
    providerId = (await createMember(context, { displayName: "Daniel Reyes" })).id,
    ...overrides
  } = options;

  const listing = await Listing.create({
    ...EMPTY_CONTENT,
    ...buildListingInput(),
    district: "Flatiron",
    city: "New York, NY",
    lat: 40.7405,
    lng: -73.9925,
    timeZone: "America/New_York",
    providerId,
    rejectReason: status === "rejected" ? "The photos show another building." : null,
    createdAt: now,
    updatedAt: now,
    submittedAt: status === "draft" ? null : now,
    verifiedAt: wasVerified ? now : null,
    firstVerifiedAt: wasVerified ? now : null,
    ...overrides,
  });
  listing.photos = await ListingPhoto.bulkCreate(
    photos.map((photo, position) => ({ ...photo, listingId: listing.id, position })),
  );
  const verifiedVersion = wasVerified ? buildVerifiedVersion(listing, listing.photos) : null;
  return listing.update({ status, verifiedVersion });
}

module.exports = { buildListingInput, createImage, createListing };
