const { isDeepStrictEqual } = require("node:util");
const {
  EMPTY_CONTENT,
  findChanges,
  needsReview,
  normalizeContent,
} = require("../../domain/listingContent");
const {
  changesLocation,
  deriveLocation,
  findPinErrors,
  getLocalDate,
  isDistantPin,
} = require("../../domain/listingLocation");
const { isSubmitted } = require("../../domain/listingStatus");
const { findInputErrors, findSubmitErrors } = require("../../domain/listingValidation");
const { resolvePostalCode } = require("../places/postalCodes");

/**
 * @typedef {object} EditPlan
 * @property {object} changes The content fields that differ, derived ones included.
 * @property {object[] | null} photos The new photos in order, or null if they stay the same.
 * @property {Record<string, string>} fieldErrors Empty when the edit is valid.
 * @property {boolean} hasChanges
 * @property {boolean} hasDistantPin Whether the edit puts the pin far from the postal code.
 * @property {boolean} leavesBrowse Whether the edit returns a verified listing to pending.
 */

const NEW_DRAFT = { ...EMPTY_CONTENT, status: "draft", photos: [] };

async function planLocation(context, current, input, transaction) {
  const pinErrors = findPinErrors(input);
  if (!changesLocation(findChanges(current, input))) return { fieldErrors: pinErrors };

  const resolvePlace = (text) => text && resolvePostalCode(context, text, transaction);
  const { postalCode } = { ...current, ...input };
  const place = await resolvePlace(postalCode);
  if (postalCode && !place) {
    return { fieldErrors: { ...pinErrors, postalCode: "unknown_postal_code" } };
  }
  const previousPlace = await resolvePlace(current.postalCode);
  const fields = deriveLocation(current, input, { place, previousPlace });
  return { fields, fieldErrors: pinErrors, hasDistantPin: place && isDistantPin(fields, place) };
}

async function planPhotos({ models }, { providerId, listing, photoIds }, transaction) {
  if (photoIds === undefined) return { photos: null };

  // The lock keeps a photo's files from being deleted before its copy is committed.
  const rows = await models.ListingPhoto.findAll({
    where: { id: photoIds },
    include: { association: "listing", attributes: [], where: { providerId } },
    lock: transaction && { level: transaction.LOCK.KEY_SHARE, of: models.ListingPhoto },
    transaction,
  });
  const photos = photoIds.map((id) => rows.find((row) => row.id === id.toLowerCase()));
  if (photos.includes(undefined)) {
    return { photos: null, fieldErrors: { photoIds: "unknown_photo" } };
  }

  const paths = photos.map((photo) => photo.path);
  if (new Set(paths).size < paths.length) {
    return { photos: null, fieldErrors: { photoIds: "duplicate" } };
  }
  const currentPaths = listing.photos.map((photo) => photo.path);
  return { photos: isDeepStrictEqual(paths, currentPaths) ? null : photos };
}

// A submitted listing always has a date, so clearing it means "available now".
function planAvailability({ clock }, listing, input) {
  if (!isSubmitted(listing.status) || input.availableFrom !== null) return {};
  const today = getLocalDate(clock.now(), listing.timeZone);
  return { availableFrom: listing.availableFrom < today ? listing.availableFrom : today };
}

/**
 * Validates an edit and decides its effect, without writing.
 * @param {import("../../context").Context} context
 * @param {object} edit
 * @param {string} edit.providerId
 * @param {import("./listingRecords").Listing} [edit.listing] Absent for a new draft.
 * @param {object} edit.input A ListingInput whose types and enum values are valid.
 * @param {import("../../context").Transaction} [transaction]
 * @returns {Promise<EditPlan>}
 */
async function planListingEdit(context, { providerId, listing = NEW_DRAFT, input }, transaction) {
  const current = normalizeContent(listing);
  const fields = normalizeContent(input);
  const inputErrors = findInputErrors(fields);
  const validFields = Object.fromEntries(
    Object.entries(fields).filter(([name]) => !inputErrors[name]),
  );

  const location = await planLocation(context, current, validFields, transaction);
  const { photoIds } = input;
  const { photos, fieldErrors: photoErrors } = await planPhotos(
    context,
    { providerId, listing, photoIds },
    transaction,
  );
  const availability = planAvailability(context, listing, fields);
  const next = { ...current, ...fields, ...location.fields, ...availability };
  const changes = findChanges(current, next);
  const photoCount = (photos ?? listing.photos).length;
  const submitErrors = isSubmitted(listing.status) ? findSubmitErrors(next, photoCount) : {};

  return {
    changes,
    photos,
    fieldErrors: { ...submitErrors, ...photoErrors, ...location.fieldErrors, ...inputErrors },
    hasChanges: photos !== null || Object.keys(changes).length > 0,
    hasDistantPin: Boolean(location.hasDistantPin),
    leavesBrowse:
      listing.status === "verified" && (photos !== null || needsReview(current, changes)),
  };
}

module.exports = { planListingEdit };
