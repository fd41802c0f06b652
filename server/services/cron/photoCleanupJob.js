const { toPhotoPath } = require("../../domain/photoPaths");
const { addMilliseconds, HOUR_MS } = require("../../domain/time");
const { deleteUnreferencedPhotoFiles } = require("../photos/photoFiles");

const BATCH_SIZE = 1000;

const DELETE_EXPIRED_PHOTOS_SQL = `
  DELETE FROM listing_photos AS photo
  WHERE photo.expires_at <= $1 AND NOT EXISTS (
    SELECT FROM listings
    WHERE listings.id = photo.listing_id
      AND verified_version->'photos' @> jsonb_build_array(jsonb_build_object('id', photo.id))
  )
  RETURNING photo.path`;

async function deleteExpiredPhotos(context) {
  const rows = await context.queryPrepared(DELETE_EXPIRED_PHOTOS_SQL, [context.clock.now()]);
  const paths = rows.map((row) => row.path);
  await deleteUnreferencedPhotoFiles(context, paths);
}

// A newer file may belong to an upload whose row has not been committed yet.
async function deleteOrphanedFiles(context) {
  const cutoff = addMilliseconds(context.clock.now(), -HOUR_MS);
  let paths = [];
  for await (const key of context.photoStorage.listKeysOlderThan(cutoff)) {
    paths.push(toPhotoPath(key));
    if (paths.length < BATCH_SIZE) continue;
    await deleteUnreferencedPhotoFiles(context, paths);
    paths = [];
  }
  await deleteUnreferencedPhotoFiles(context, paths);
}

/**
 * Deletes detached photos that have expired, and the files that a failed or killed upload left.
 * @param {import("../../context").Context} context
 * @returns {Promise<void>}
 */
async function deleteUnusedPhotos(context) {
  await deleteExpiredPhotos(context);
  await deleteOrphanedFiles(context);
}

module.exports = { name: "photoCleanup", schedule: "43 8 * * *", run: deleteUnusedPhotos };
