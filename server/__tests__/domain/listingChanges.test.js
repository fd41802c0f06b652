const { compareWithVerifiedVersion } = require("../../domain/listingChanges");

const [PHOTO_A, PHOTO_B, PHOTO_C] = ["a", "b", "c"].map((id) => ({ id, path: `${id}.jpg` }));
const VERIFIED_VERSION = {
  title: "Corner loft",
  price: 6400,
  amenities: ["wifi"],
  photos: [PHOTO_A, PHOTO_B],
};

function compareEdit(edit) {
  const listing = { ...VERIFIED_VERSION, status: "pending", verifiedVersion: VERIFIED_VERSION };
  return compareWithVerifiedVersion({ ...listing, ...edit });
}

test("a listing that was never verified has no changes", () => {
  expect(compareEdit({ verifiedVersion: null })).toBeNull();
});

test("only changed fields have a previous value", () => {
  expect(compareEdit({ price: 1400, amenities: ["wifi"] }).previousValues).toEqual({ price: 6400 });
});

test("replacing a photo is one addition and one removal", () => {
  expect(compareEdit({ photos: [PHOTO_B, PHOTO_C] })).toMatchObject({
    addedPhotos: [PHOTO_C],
    removedPhotos: [PHOTO_A],
    photosReordered: false,
  });
});

test("swapping two photos is a reorder", () => {
  expect(compareEdit({ photos: [PHOTO_B, PHOTO_A] }).photosReordered).toBe(true);
});

test("a copy of a verified photo is not an addition", () => {
  expect(compareEdit({ photos: [{ ...PHOTO_A, id: "copy" }, PHOTO_B] }).addedPhotos).toEqual([]);
});
