import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { SavedScreen } from "../../../src/components/saved/SavedScreen";
import { NETWORK_FAILURE } from "../../../test/apiStub";
import { buildFavourite, buildFavouriteRoutes } from "../../../test/factories/saved";
import { pressButton } from "../../../test/interactions";
import { renderScreen } from "../../../test/renderScreen";

// Virtualized lists update from timers, which would otherwise fire outside act.
jest.useFakeTimers();

function renderSaved(favourites, api) {
  return renderScreen(SavedScreen, { api: { ...buildFavouriteRoutes(favourites), ...api } });
}

async function writeNote(text) {
  await pressButton("Add a note");
  await fireEventAsync.changeText(screen.getByLabelText("Your note"), text);
}

test("tells a guest what the tab is for", async () => {
  await renderScreen(SavedScreen, { profile: null });

  expect(await screen.findByText("Keep a shortlist")).toBeOnTheScreen();
});

test("leads to Browse when nothing is saved", async () => {
  const { onNavigate } = await renderSaved([]);

  await pressButton("Browse spaces");

  expect(onNavigate).toHaveBeenCalledWith("Browse", undefined);
});

test("opens a saved listing with its card", async () => {
  const favourite = buildFavourite();
  const { onNavigate } = await renderSaved([favourite]);

  await pressButton(/Corner loft/);

  expect(onNavigate).toHaveBeenCalledWith("ListingDetail", {
    listingId: "listing-1",
    card: favourite.card,
  });
});

test.each([
  ["updating", "Being updated"],
  ["unavailable", "No longer available"],
])("marks an %s listing, which does not open", async (availability, expectedLabel) => {
  await renderSaved([buildFavourite({ availability })]);

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /Corner loft/ })).not.toBeOnTheScreen();
});

test.each(["dropped", "rose"])("says that the price %s since it was saved", async (direction) => {
  await renderSaved([buildFavourite({ priceChange: { direction, savedPrice: 5000 } })]);

  expect(await screen.findByText(`Price ${direction}`)).toBeOnTheScreen();
  expect(screen.getByText("$5,000 when you saved it")).toBeOnTheScreen();
});

test("keeps the list below the offline banner", async () => {
  const { device } = await renderSaved([buildFavourite()]);
  await screen.findByText(/Corner loft/);

  await device.setOnline(false);

  expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
  expect(screen.getByText(/Corner loft/)).toBeOnTheScreen();
});

test("removes a listing before the server answers", async () => {
  await renderSaved([buildFavourite()]);

  await pressButton("Remove from Saved");

  expect(await screen.findByText("Nothing saved yet")).toBeOnTheScreen();
});

test("restores a listing whose removal fails", async () => {
  await renderSaved([buildFavourite()], { "DELETE /favourites/:id": NETWORK_FAILURE });

  await pressButton("Remove from Saved");
  await screen.findByText(/Can't reach Floorlark/);

  expect(await screen.findByText(/Corner loft/)).toBeOnTheScreen();
});

test("saves a removed listing again on Undo", async () => {
  const addFavourite = jest.fn();
  await renderSaved([buildFavourite()], {
    "DELETE /favourites/listing-1": null,
    "PUT /favourites/listing-1": addFavourite,
  });

  await pressButton("Remove from Saved");
  await pressButton("Undo");

  await waitFor(() => expect(addFavourite).toHaveBeenCalledTimes(1));
});

test("asks before a removal deletes a note", async () => {
  await renderSaved([buildFavourite({ note: "Best light" })]);

  await pressButton("Remove from Saved");

  expect(await screen.findByText(/note you wrote on this space will be deleted/)).toBeOnTheScreen();
});

test("shows a note once it is saved", async () => {
  await renderSaved([buildFavourite()], {
    "PATCH /favourites/listing-1": ({ body }) => buildFavourite(body),
  });

  await writeNote(" Best light ");
  await pressButton("Save note");

  expect(await screen.findByRole("button", { name: "Edit note: Best light" })).toBeOnTheScreen();
});

test("keeps a note that failed to save", async () => {
  await renderSaved([buildFavourite()], { "PATCH /favourites/:id": NETWORK_FAILURE });

  await writeNote("Best light");
  await pressButton("Save note");

  expect(await screen.findByText(/Can't reach Floorlark/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Your note")).toHaveDisplayValue("Best light");
});

test("keeps an unsaved note when its sheet is closed and reopened", async () => {
  await renderSaved([buildFavourite()]);

  await writeNote("Best light");
  await pressButton("Close");
  await pressButton("Add a note");

  expect(screen.getByLabelText("Your note")).toHaveDisplayValue("Best light");
});
