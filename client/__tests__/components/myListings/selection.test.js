import { fireEventAsync, screen } from "@testing-library/react-native";
import { buildOwnListing } from "../../../test/factories/ownListings";
import { pressButton } from "../../../test/interactions";
import { renderMyListings } from "../../../test/renderMyListings";

jest.useFakeTimers();

const LISTINGS = [
  buildOwnListing({ id: "draft", title: "Room 3C", status: "draft" }),
  buildOwnListing({ id: "verified", title: "Corner loft" }),
  buildOwnListing({ id: "archived", title: "Quiet room", status: "archived" }),
];

async function selectAllListings(options) {
  const result = await renderMyListings(LISTINGS, options);
  await pressButton("Select");
  await pressButton("Select all");
  await screen.findByText("3 selected");
  return result;
}

const getSentIds = (route) => route.mock.lastCall[0].body.listingIds;

test("a long press starts a selection with that listing", async () => {
  await renderMyListings(LISTINGS);

  await fireEventAsync(await screen.findByText("Room 3C"), "longPress");

  expect(screen.getByRole("checkbox", { checked: true })).toHaveTextContent(/Room 3C/);
});

test("a press deselects a listing", async () => {
  await selectAllListings();

  await fireEventAsync.press(screen.getByRole("checkbox", { name: /Room 3C/ }));

  expect(screen.getByText("2 selected")).toBeOnTheScreen();
});

test("Submit applies to the listings that can be submitted", async () => {
  const { api } = await selectAllListings();

  await pressButton("Submit 2");
  await screen.findByText("2 listings submitted for review");

  expect(getSentIds(api["POST /account/listings/submit"])).toEqual(["draft", "archived"]);
});

test("Submit reports the listings that were incomplete", async () => {
  const failure = { listingId: "draft", code: "validation_failed", fields: { price: "required" } };
  await selectAllListings({
    api: { "POST /account/listings/submit": { succeededIds: ["archived"], failures: [failure] } },
  });

  await pressButton("Submit 2");

  expect(await screen.findByText(/1 still needs details or photos/)).toBeOnTheScreen();
});

test("Archive applies to the listings that can be archived", async () => {
  const { api } = await selectAllListings();

  await pressButton("Archive");
  await screen.findByRole("button", { name: "Archive 2 listings", busy: false });
  await pressButton("Archive 2 listings");
  await screen.findByText("2 listings archived");

  expect(getSentIds(api["POST /account/listings/archive"])).toEqual(["draft", "verified"]);
});

test("Photos warns that verified listings will leave Browse", async () => {
  await selectAllListings();

  await pressButton("Photos");

  expect(await screen.findByText(/1 verified listing will leave Browse/)).toBeOnTheScreen();
});
