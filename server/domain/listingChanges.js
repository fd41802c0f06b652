const { findChanges } = require("./listingContent");

const hasSameFile = (photos, photo) => photos.some(({ path }) => path === photo.path);

// Copies of a photo have different ids and one path, so photos are compared by path.
function comparePhotos(previousPhotos, photos) {
  const keptPreviousPhotos = previousPhotos.filter((photo) => hasSameFile(photos, photo));
  const keptPhotos = photos.filter((photo) => hasSameFile(previousPhotos, photo));
  return {
    addedPhotos: photos.filter((photo) => !hasSameFile(previousPhotos, photo)),
    removedPhotos: previousPhotos.filter((photo) => !hasSameFile(photos, photo)),
    photosReordered: keptPhotos.some(({ path }, index) => path !== keptPreviousPhotos[index]?.path),
  };
}

/**
 * @param {object} listing With `photos` loaded, cover first.
 * @returns {{previousValues: object, addedPhotos: object[], removedPhotos: object[],
 *   photosReordered: boolean} | null} Null for a listing that is verified now or never was.
 */
function compareWithVerifiedVersion(listing) {
  if (!listing.verifiedVersion || listing.status === "verified") return null;

  // city and timeZone derive from the postal code and the pin.
  const { photos, city, timeZone, ...verifiedValues } = listing.verifiedVersion;
  return {
    previousValues: findChanges(listing, verifiedValues),
    ...comparePhotos(photos, listing.photos),
  };
}

module.exports = { compareWithVerifiedVersion };
