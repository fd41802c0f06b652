import { fireEventAsync, screen } from "@testing-library/react-native";
import { ListingContent } from "../../../src/components/listingDetail/ListingContent";
import { buildListing, buildPhoto, buildProvider } from "../../../test/factories/listings";
import { buildProfile } from "../../../test/factories/profiles";
import { pressButton } from "../../../test/interactions";
import { renderScreen } from "../../../test/renderScreen";

// Virtualized lists update from timers, which would otherwise fire outside act.
jest.useFakeTimers();

const THREE_PHOTOS = ["a", "b", "c"].map((id) => buildPhoto(id));

function renderListing(overrides, options) {
  return renderScreen(<ListingContent listing={buildListing(overrides)} />, options);
}

test("divides a whole space's price by its capacity", async () => {
  await renderListing({ type: "team_office", price: 5200, capacity: 9 });

  expect(await screen.findByText("$578 / month")).toBeOnTheScreen();
});

test("shows a desk's price as per person, and its capacity as seats", async () => {
  await renderListing({ type: "desk", price: 450, capacity: 3 });

  expect(await screen.findByText("Per person")).toBeOnTheScreen();
  expect(screen.getByText("Seats")).toBeOnTheScreen();
});

test("shows the minimum term and the deposit", async () => {
  await renderListing({ minimumTermMonths: 6, deposit: 2600 });

  expect(await screen.findByText("6 months")).toBeOnTheScreen();
  expect(screen.getByText("$2,600")).toBeOnTheScreen();
});

test("shows the size in the account's units", async () => {
  await renderListing({ sizeSqm: 68 }, { profile: buildProfile({ units: "imperial" }) });

  expect(await screen.findByText("732 sq ft")).toBeOnTheScreen();
});

test.each([
  [{ ratingCount: 0, ratingAverage: null }, "New provider"],
  [{ ratingCount: 23, ratingAverage: 4.78 }, "★ 4.8 · 23 ratings"],
])("describes the rating %j", async (rating, expectedText) => {
  await renderListing({ provider: buildProvider(rating) });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("does not call a pending listing verified", async () => {
  await renderListing({ status: "pending" });
  await screen.findByText("Team office");

  expect(screen.queryByText("Verified")).not.toBeOnTheScreen();
});

test("renders an empty draft", async () => {
  const fields = [
    "type",
    "title",
    "description",
    "city",
    "lat",
    "price",
    "sizeSqm",
    "capacity",
    "availableFrom",
  ];
  await renderListing({ ...Object.fromEntries(fields.map((field) => [field, null])), photos: [] });

  expect(await screen.findByText("Untitled listing")).toBeOnTheScreen();
});

test("expands a long description", async () => {
  await renderListing({ description: "Bright room. ".repeat(40) });

  await pressButton("Read more");

  expect(screen.getByText(/^Bright room/).props.numberOfLines).toBeUndefined();
});

test("replaces the map with a notice when its tiles fail", async () => {
  await renderListing();

  await fireEventAsync(await screen.findByTestId("pin-map"), "tileError");

  expect(screen.getByText("The map isn't available right now.")).toBeOnTheScreen();
});

test("opens the gallery from a photo", async () => {
  await renderListing({ photos: THREE_PHOTOS });

  await pressButton("Photo 1 of 3");

  expect(screen.getByText("1 of 3")).toBeOnTheScreen();
});

test("moves through the gallery by its thumbnails", async () => {
  await renderListing({ photos: THREE_PHOTOS });

  await pressButton("Photo 1 of 3");
  await pressButton("Show photo 3");

  expect(screen.getByText("3 of 3")).toBeOnTheScreen();
});
