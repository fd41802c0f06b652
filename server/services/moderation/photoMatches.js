const { listBandKeys } = require("../../domain/fingerprint");

const MAX_DIFFERENT_BIT_COUNT = 7;

// The three band expressions are those of the listing_photos_*_band indexes.
const FIND_COPY_SQL = `
  SELECT photo.id, photo.path, listing.id AS "listingId", listing.title, listing.city,
    listing.created_at AS "createdAt"
  FROM listing_photos photo JOIN listings listing ON listing.id = photo.listing_id
  WHERE ((fingerprint & 2097151) = ANY($1)
      OR ((fingerprint >> 21) & 2097151) = ANY($2)
      OR (fingerprint >> 42) = ANY($3))
    AND bit_count((fingerprint # $4)::bit(64)) <= ${MAX_DIFFERENT_BIT_COUNT}
    AND listing.provider_id <> $5
  ORDER BY listing.created_at
  LIMIT 1`;

async function findPhotoMatch(context, photo, providerId) {
  const bandKeys = listBandKeys(BigInt(photo.fingerprint));
  const values = [...bandKeys, photo.fingerprint, providerId];
  const [copy] = await context.queryPrepared(FIND_COPY_SQL, values);
  if (!copy) return null;

  const { id, path, listingId, title, city, createdAt } = copy;
  return {
    photo,
    otherPhoto: { id, path },
    otherListing: { id: listingId, title, city, createdAt },
  };
}

/**
 * Finds, for each photo of a listing, the oldest listing of another account that has a copy of it.
 *
 * @param {import("../../context").Context} context
 * @param {object} listing With `photos` loaded.
 * @returns {Promise<{photo: object, otherPhoto: object, otherListing: object}[]>}
 */
async function findPhotoMatches(context, listing) {
  const matches = await Promise.all(
    listing.photos
      .filter((photo) => photo.fingerprint !== null)
      .map((photo) => findPhotoMatch(context, photo, listing.providerId)),
  );
  return matches.filter(Boolean);
}

module.exports = { findPhotoMatches };
