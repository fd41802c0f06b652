const { generatePhotoPath, toThumbnailPath } = require("../../domain/photoPaths");
const { encodePhoto } = require("./photoEncoding");

/** @typedef {import("../../context").Context} Context */

/**
 * Encodes an image and stores it with its thumbnail. The files are written before any row refers to
 * them, so a crash leaves only files, which the photo cleanup job deletes.
 * @param {Context} context
 * @param {string | Buffer} source A file path, or the file's content.
 * @returns {Promise<{path: string, fingerprint: string}>} Attributes for a ListingPhoto.
 */
async function storePhoto({ photoStorage }, source) {
  const { image, thumbnail, fingerprint } = await encodePhoto(source);
  const path = generatePhotoPath();
  await photoStorage.writeFile(path, image);
  await photoStorage.writeFile(toThumbnailPath(path), thumbnail);
  return { path, fingerprint };
}

/**
 * Deletes the files of those `paths` that no ListingPhoto refers to. Call it after the transaction
 * that deleted the rows has committed. A failure is only logged: the photo cleanup job retries.
 * @param {Context} context
 * @param {string[]} paths
 * @returns {Promise<void>}
 */
async function deleteUnreferencedPhotoFiles({ models, photoStorage, logger }, paths) {
  try {
    const unreferencedPaths = new Set(paths);
    const references = await models.ListingPhoto.findAll({
      attributes: ["path"],
      where: { path: [...unreferencedPaths] },
      group: ["path"],
      raw: true,
    });
    for (const { path } of references) unreferencedPaths.delete(path);

    for (const path of unreferencedPaths) {
      await photoStorage.deleteFile(path);
      await photoStorage.deleteFile(toThumbnailPath(path));
    }
  } catch (error) {
    logger.warn({ error }, "Deleting unreferenced photo files failed");
  }
}

module.exports = { storePhoto, deleteUnreferencedPhotoFiles };
