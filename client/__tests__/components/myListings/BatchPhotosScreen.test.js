import { screen } from "@testing-library/react-native";
import { buildPhoto } from "../../../test/factories/listings";
import { buildOwnListing } from "../../../test/factories/ownListings";
import { pressButton } from "../../../test/interactions";
import { renderMyListings } from "../../../test/renderMyListings";

jest.useFakeTimers();

const PHOTOS_ROUTE = "POST /account/listings/photos";

const LISTINGS = [
  buildOwnListing({ id: "draft", title: "Room 3C", status: "draft" }),
  buildOwnListing({
    id: "verified",
    title: "Corner loft",
    photos: [buildPhoto("a"), buildPhoto("b")],
  }),
];

async function openBatchPhotos(listingId, api) {
  const result = await renderMyListings(LISTINGS, { params: { selectedIds: [listingId] }, api });
  await screen.findByText("1 selected");
  await pressButton("Photos");
  return result;
}

async function applyLoftPhotos() {
  await pressButton("Copy from a listing");
  await pressButton(/Corner loft/);
  await pressButton("Apply to 1 listing");
}

test("warns that verified listings will leave Browse", async () => {
  await openBatchPhotos("verified");

  expect(await screen.findByText(/1 verified listing will leave Browse/)).toBeOnTheScreen();
});

test("applies the photos of another listing", async () => {
  const { api } = await openBatchPhotos("draft");

  await applyLoftPhotos();
  await screen.findByText("Photos applied to 1 listing");

  expect(api[PHOTOS_ROUTE].mock.lastCall[0].body).toEqual({
    listingIds: ["draft"],
    photoIds: ["a", "b"],
  });
});

test("says why when no listing took the photos", async () => {
  const fields = { photoIds: "unknown_photo" };
  const failures = [{ listingId: "draft", code: "validation_failed", fields }];
  await openBatchPhotos("draft", { [PHOTOS_ROUTE]: { succeededIds: [], failures } });

  await applyLoftPhotos();

  expect(await screen.findByText(/A new photo has expired/)).toBeOnTheScreen();
});
