import { fireEventAsync, screen } from "@testing-library/react-native";
import { createVerifiedListing } from "../../../e2e/support/listings";
import { launchApp, setUpBackend } from "../../test/acceptance";
import { buildLocalFile } from "../../test/factories/files";
import { fillInputs } from "../../test/formInputs";
import { pressButton, pressControl } from "../../test/interactions";

const backend = setUpBackend();

const DESCRIPTION = "A lockable office with a window, next to the shared kitchen.";

const SPREADSHEET_PATH = require.resolve("../../../e2e/fixtures/building.csv");

const pickPhotos = async () => [buildLocalFile()];

async function openMyListings() {
  await pressControl(/^Account/, "tab");
  await pressButton("My listings");
}

async function returnToBrowse() {
  await pressButton("Back");
  await pressControl("Browse", "tab");
}

async function fillEditor() {
  await pressControl("Private office", "radio");
  await fillInputs({
    Title: "Office with a window",
    Description: DESCRIPTION,
    Size: "18",
    Capacity: "3",
  });
  await pressButton("Next");

  await fillInputs({ "Street address": "24 W 21st St", "ZIP code": "10010" });
  await screen.findByTestId("pin-map");
  await pressButton("Next");

  await fillInputs({ Price: "2,400" });
  await pressButton("Next");

  await pressButton("Choose from library");
  await screen.findByRole("button", { name: "Photo 1, cover" });
  await pressButton("Review listing");
}

test("check 2: a submitted listing is pending in My listings and absent from Browse", async () => {
  await launchApp(backend, { user: await backend.signUp(), pickPhotos });
  await openMyListings();
  await pressButton("New listing");

  await fillEditor();
  await pressButton("Submit for review");

  expect(await screen.findByText("Pending")).toBeOnTheScreen();
  expect(screen.getByText("Office with a window")).toBeOnTheScreen();
  await returnToBrowse();
  expect(await screen.findByText("No spaces listed yet")).toBeOnTheScreen();
});

test("check 4: a price edit returns a verified listing to pending, out of Browse", async () => {
  const provider = await backend.signUp();
  const moderator = await backend.signUpModerator();
  const { title } = await createVerifiedListing({ provider, moderator });
  await launchApp(backend, { user: provider });
  await screen.findByText(title);
  await openMyListings();

  await fireEventAsync.press(await screen.findByText(title));
  await pressButton(/^Price and amenities/);
  await fillInputs({ Price: "4900" });
  await pressButton("Save");
  await pressButton("Save and send to review");

  expect(await screen.findByText("Pending")).toBeOnTheScreen();
  await returnToBrowse();
  expect(await screen.findByText("No spaces listed yet")).toBeOnTheScreen();
});

test("a new provider takes 60 units from a spreadsheet to review in 14 taps", async () => {
  const spreadsheet = buildLocalFile({ uri: `file://${SPREADSHEET_PATH}`, mimeType: "text/csv" });
  const photos = [buildLocalFile(), buildLocalFile(), buildLocalFile()];
  // The system pickers take one tap for the spreadsheet, one for each photo and one for Add.
  const pickerTapCount = 1 + photos.length + 1;
  const pressSpy = jest.spyOn(fireEventAsync, "press");
  await launchApp(backend, {
    user: await backend.signUp(),
    pickDocument: async () => spreadsheet,
    pickPhotos: async () => photos,
  });

  await openMyListings();
  await pressButton("Import from a spreadsheet");
  await pressButton("Choose file");
  await pressButton("Import 60 listings");
  await screen.findByText("60 selected");
  await pressButton("Photos");
  await pressButton("Choose from library");
  await screen.findByRole("button", { name: "Photo 3" });
  await pressButton("Apply to 60 listings");
  await pressButton("Submit 60");

  expect(await screen.findByText("Pending 60")).toBeOnTheScreen();
  expect(pressSpy.mock.calls.length + pickerTapCount).toBe(14);
});
