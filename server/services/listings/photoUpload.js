const { schemas } = require("../../config/contract");
const { NotFoundError, ValidationError } = require("../../domain/errors");
const { addMilliseconds, DAY_MS } = require("../../domain/time");
const { createOnce } = require("../idempotency");
const { deleteUnreferencedPhotoFiles, storePhoto } = require("../photos/photoFiles");
const { consumeRateLimit } = require("../rateLimits");
const { planListingEdit } = require("./editPlanning");
const { getOwnListing, lockOwnListing } = require("./listingRecords");
const { applyListingEdit } = require("./listingWrites");

const MAX_PHOTO_COUNT = schemas.ListingPhotoIds.maxItems;
const DETACHED_PHOTO_LIFETIME_MS = 30 * DAY_MS;
const UPLOAD_LIMIT = { name: "photoUpload", limit: 1000 * MAX_PHOTO_COUNT, windowMs: DAY_MS };

function assertBelowPhotoLimit(listing) {
  if (listing.photos.length >= MAX_PHOTO_COUNT) {
    throw new ValidationError(
      { photo: "too_many" },
      `Listing ${listing.id} already has the maximum of ${MAX_PHOTO_COUNT} photos`,
    );
  }
}

async function appendPhoto(context, listing, photo, transaction) {
  assertBelowPhotoLimit(listing);
  const input = { photoIds: [...listing.photos, photo].map(({ id }) => id) };
  const edit = { providerId: listing.providerId, listing, input };
  const plan = await planListingEdit(context, edit, transaction);
  await applyListingEdit(context, listing, plan, transaction);
}

/**
 * @param {import("../../context").Context} context
 * @param {import("../../context").Viewer} viewer
 * @param {object} upload
 * @param {string} upload.listingId
 * @param {string} [upload.filePath] Absent when the request had no file part.
 * @param {boolean} upload.detached Leaves the listing unchanged until an edit names the photo.
 * @param {string} [upload.idempotencyKey]
 * @returns {Promise<import("sequelize").Model>} The ListingPhoto.
 */
async function uploadPhoto(context, viewer, { listingId, filePath, detached, idempotencyKey }) {
  const { ListingPhoto } = context.models;
  await getOwnListing(context, viewer, listingId);
  if (!filePath) throw new ValidationError({ photo: "required" });
  await consumeRateLimit(context, UPLOAD_LIMIT, viewer.id);

  // Encoding is slow, so it runs before the listing is locked.
  const file = await storePhoto(context, filePath);
  const expiresAt = addMilliseconds(context.clock.now(), DETACHED_PHOTO_LIFETIME_MS);
  const scope = { userId: viewer.id, operation: `uploadPhoto:${listingId}`, key: idempotencyKey };
  const photoId = await createOnce(context, scope, async (transaction) => {
    const listing = await lockOwnListing(context, viewer, listingId, transaction);
    const photo = await ListingPhoto.create({ ...file, listingId, expiresAt }, { transaction });
    if (!detached) await appendPhoto(context, listing, photo, transaction);
    return photo.id;
  });

  const photo = await ListingPhoto.findByPk(photoId);
  const isReplay = photo?.path !== file.path;
  if (isReplay) await deleteUnreferencedPhotoFiles(context, [file.path]);
  if (!photo) throw new NotFoundError("Photo", photoId);
  return photo;
}

module.exports = { uploadPhoto };
