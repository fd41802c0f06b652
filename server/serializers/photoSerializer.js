const { toThumbnailPath } = require("../domain/photoPaths");

function buildPhotoUrl(photoPath) {
  return `/photos/${photoPath}`;
}

function buildThumbnailUrl(photoPath) {
  return buildPhotoUrl(toThumbnailPath(photoPath));
}

function serializePhoto({ id, path }) {
  return { id, url: buildPhotoUrl(path), thumbnailUrl: buildThumbnailUrl(path) };
}

module.exports = { buildPhotoUrl, buildThumbnailUrl, serializePhoto };
