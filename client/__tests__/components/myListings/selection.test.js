import { fireEventAsync, screen } from "@testing-library/react-native";
import { pressAndroidBack } from "../../../test/androidBack";
import { buildOwnListing } from "../../../test/factories/ownListings";
import { pressButton } from "../../../test/interactions";
import { describeOnPlatform } from "../../../test/platform";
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

test("the selectedIds param selects only those listings", async () => {
  await renderMyListings(LISTINGS, { params: { selectedIds: ["draft"] } });

  expect(await screen.findByRole("checkbox", { checked: true })).toHaveTextContent(/Room 3C/);
});

test("the status filter follows submitted listings to Pending", async () => {
  await selectAllListings({ params: { status: "draft" } });

  await pressButton("Submit 2");

  expect(await screen.findByRole("radio", { name: /^Pending/ })).toBeChecked();
});

test("Submit applies to the listings that can be submitted", async () => {
  const { api } = await selectAllListings();

  await pressButton("Submit 2");
  await screen.findByText("2 listings submitted for review");

  expect(getSentIds(api["POST /account/listings/submit"])).toEqual(["draft", "archived"]);
});

test("Submit names what the incomplete listings lack", async () => {
  const failure = { listingId: "draft", code: "validation_failed", fields: { price: "required" } };
  await selectAllListings({
    api: { "POST /account/listings/submit": { succeededIds: ["archived"], failures: [failure] } },
  });

  await pressButton("Submit 2");

  expect(await screen.findByText(/1 listing still needs price/)).toBeOnTheScreen();
});

test("Archive applies to the listings that can be archived", async () => {
  const { api } = await selectAllListings();

  await pressButton("Archive");
  await screen.findByRole("button", { name: "Archive 2 listings", busy: false });
  await pressButton("Archive 2 listings");
  await screen.findByText("2 listings archived");

  expect(getSentIds(api["POST /account/listings/archive"])).toEqual(["draft", "verified"]);
});

describeOnPlatform("android", () => {
  test("the back button ends the selection and stays on the screen", async () => {
    await selectAllListings();

    await pressAndroidBack();

    expect(screen.getByRole("heading", { name: "My listings" })).toBeOnTheScreen();
  });
});
