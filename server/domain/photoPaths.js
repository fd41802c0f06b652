const { randomBytes } = require("node:crypto");

/** The name is unguessable, since anyone who knows a photo's URL can fetch it. */
function generatePhotoPath() {
  const name = randomBytes(16).toString("hex");
  return `${name.slice(0, 2)}/${name}.jpg`;
}

function toThumbnailPath(photoPath) {
  return photoPath.replace(/\.jpg$/, "-thumbnail.jpg");
}

/** Maps the storage key of a photo or of its thumbnail to the photo's path. */
function toPhotoPath(storageKey) {
  return storageKey.replace(/-thumbnail\.jpg$/, ".jpg");
}

module.exports = { generatePhotoPath, toThumbnailPath, toPhotoPath };
