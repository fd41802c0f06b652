const pLimit = require("p-limit");
const sharp = require("sharp");
const { schemas } = require("../../config/contract");
const { ValidationError } = require("../../domain/errors");
const { computePhotoFingerprint } = require("../moderation/photoFingerprint");

const MAX_PIXELS = schemas.ListingPhotoUpload["x-max-pixels"];
const PHOTO_OPTIONS = {
  sidePixels: schemas.ListingPhotoUpload["x-stored-side-pixels"],
  quality: 82,
};
const THUMBNAIL_OPTIONS = { sidePixels: 720, quality: 74 };
const ACCEPTED_FORMATS = ["jpeg", "png", "webp"];

// Each image is decoded once, so the libvips cache would only hold memory and file descriptors.
sharp.cache(false);

// Two at a time bounds memory, and leaves libuv threads for file reads and password hashing.
const limitConcurrency = pLimit(2);

function createUnreadableError(reason) {
  return new ValidationError({ photo: "photo_unreadable" }, `photo is not readable: ${reason}`);
}

// Reads the header only, so an oversized image is refused before it is decoded.
async function assertAcceptedImage(source) {
  const { format, width, height } = await sharp(source, { limitInputPixels: false })
    .metadata()
    .catch(() => ({ format: "unknown" }));
  if (!ACCEPTED_FORMATS.includes(format)) {
    throw createUnreadableError(`format is ${format}, expected ${ACCEPTED_FORMATS.join(", ")}`);
  }
  if (width * height > MAX_PIXELS) {
    throw new ValidationError(
      { photo: "photo_too_many_pixels" },
      `photo has ${width} x ${height} pixels, and the maximum is ${MAX_PIXELS}`,
    );
  }
}

// sharp writes no metadata unless asked to, which removes EXIF and GPS data.
function encodeJpeg(source, { sidePixels, quality }) {
  return sharp(source, { limitInputPixels: MAX_PIXELS, failOn: "truncated" })
    .resize(sidePixels, sidePixels, { fit: "inside", withoutEnlargement: true })
    .autoOrient()
    .flatten({ background: "white" })
    .jpeg({ quality, progressive: true })
    .toBuffer();
}

/**
 * Re-encodes an image as an upright JPEG and its card-size thumbnail.
 * @param {string | Buffer} source A file path, or the file's content.
 * @returns {Promise<{image: Buffer, thumbnail: Buffer, fingerprint: string}>}
 * @throws {ValidationError} For the field `photo`.
 */
function encodePhoto(source) {
  return limitConcurrency(async () => {
    await assertAcceptedImage(source);
    const image = await encodeJpeg(source, PHOTO_OPTIONS).catch(() => {
      throw createUnreadableError("the image data is corrupt or truncated");
    });
    return {
      image,
      thumbnail: await encodeJpeg(image, THUMBNAIL_OPTIONS),
      fingerprint: await computePhotoFingerprint(image),
    };
  });
}

module.exports = { encodePhoto };
