const fs = require("node:fs/promises");
const path = require("node:path");
const { storePhoto } = require("../../services/photos/photoFiles");
const { renderIllustrations } = require("../artwork/illustrations");
const { TEMPLATES } = require("./listingTemplates");

const SECONDARY_SUBJECTS = ["common-area", "meeting-room", "kitchen"];

async function listPhotoFiles(directory) {
  const fileNames = (await fs.readdir(directory)).filter((name) =>
    /\.(jpe?g|png|webp)$/i.test(name),
  );
  if (fileNames.length === 0) {
    throw new Error(`SEED_PHOTO_DIRECTORY=${directory} has no JPEG, PNG or WebP file`);
  }
  return fileNames.map((name) => ({ name, content: path.join(directory, name) }));
}

/**
 * Passes the illustrations, or the photos in `photoDirectory`, through the real photo pipeline.
 * @returns {Promise<(input: object) => object[]>} Chooses the stored photos for a ListingInput. It
 *   rotates through the files whose name starts with a subject, or through all if none does.
 */
async function createPhotoChooser(context, photoDirectory) {
  const sources = await (photoDirectory ? listPhotoFiles(photoDirectory) : renderIllustrations());
  const photos = await Promise.all(sources.map(({ content }) => storePhoto(context, content)));
  const useCounts = new Map();

  function choosePhoto(subject) {
    const matches = photos.filter((photo, index) => sources[index].name.startsWith(subject));
    const candidates = matches.length > 0 ? matches : photos;
    const useCount = useCounts.get(subject) ?? 0;
    useCounts.set(subject, useCount + 1);
    return candidates[useCount % candidates.length];
  }

  return function choosePhotos({ type, furnished }) {
    const coverSubject = furnished ? TEMPLATES[type].photoSubject : "unfurnished";
    return [...new Set([coverSubject, ...SECONDARY_SUBJECTS].map(choosePhoto))];
  };
}

module.exports = { createPhotoChooser };
