const sharp = require("sharp");
const { SAMPLE_SIZE, calculateFingerprint } = require("../../domain/fingerprint");

/**
 * @param {Buffer} image An upright, uncropped JPEG, as the photo pipeline stores it.
 * @returns {Promise<string>} The value for `listing_photos.fingerprint`, in decimal.
 */
async function computePhotoFingerprint(image) {
  const pixels = await sharp(image)
    .greyscale()
    .resize(SAMPLE_SIZE, SAMPLE_SIZE, { fit: "fill" })
    .raw()
    .toBuffer();
  return calculateFingerprint(pixels).toString();
}

module.exports = { computePhotoFingerprint };
