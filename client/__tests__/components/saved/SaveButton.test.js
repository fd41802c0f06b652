import { screen, waitFor } from "@testing-library/react-native";
import { Profiler } from "react";
import { SaveButton } from "../../../src/components/saved/SaveButton";
import { SavedDataLoader } from "../../../src/components/saved/SavedDataLoader";
import { buildErrorResponse } from "../../../test/apiStub";
import { buildFavourite, buildFavouriteRoutes } from "../../../test/factories/saved";
import { pressButton } from "../../../test/interactions";
import { renderScreen } from "../../../test/renderScreen";

const BUTTON = (
  <>
    <SavedDataLoader />
    <SaveButton listingId="loft" />
  </>
);

test("fills the heart, with a haptic, before the server answers", async () => {
  const { device } = await renderScreen(BUTTON);

  await pressButton("Save");

  expect(await screen.findByRole("button", { name: "Remove from Saved" })).toBeOnTheScreen();
  expect(device.playHaptic).toHaveBeenCalledWith("selection");
});

test("rolls back and says why when saving fails", async () => {
  const api = { "PUT /favourites/loft": buildErrorResponse(409, "too_many_favourites") };
  await renderScreen(BUTTON, { api });

  await pressButton("Save");

  expect(await screen.findByText(/Your Saved list is full/)).toBeOnTheScreen();
  expect(await screen.findByRole("button", { name: "Save" })).toBeOnTheScreen();
});

test("sends a removal only after the preceding save has finished", async () => {
  let finishSaving;
  const removeFavourite = jest.fn();
  const api = {
    ...buildFavouriteRoutes([]),
    "PUT /favourites/loft": () => new Promise((resolve) => (finishSaving = resolve)),
    "DELETE /favourites/loft": removeFavourite,
  };
  await renderScreen(BUTTON, { api });

  await pressButton("Save");
  await pressButton("Remove from Saved");
  await screen.findByRole("button", { name: "Save" });
  expect(removeFavourite).not.toHaveBeenCalled();
  finishSaving();

  await waitFor(() => expect(removeFavourite).toHaveBeenCalledTimes(1));
});

test("asks before removing a favourite whose note is on a page that is not loaded", async () => {
  const api = {
    "GET /favourites": { items: [buildFavourite()], nextCursor: "next" },
    "GET /favourites/ids": { listingIds: ["listing-1", "loft"] },
  };
  await renderScreen(BUTTON, { api });

  await pressButton("Remove from Saved");

  expect(await screen.findByText("Remove from Saved?")).toBeOnTheScreen();
});

test("leads a guest to sign-in", async () => {
  const { onNavigate } = await renderScreen(BUTTON, { profile: null });

  await pressButton("Save");

  expect(onNavigate).toHaveBeenCalledWith("Welcome", undefined);
});

test("says why it cannot save while offline", async () => {
  await renderScreen(BUTTON, { device: { isOnline: false } });

  await pressButton("Save");

  expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
});

test("does not re-render the hearts of other listings", async () => {
  const onOtherRender = jest.fn();
  await renderScreen(
    <>
      {BUTTON}
      <Profiler id="other" onRender={onOtherRender}>
        <SaveButton listingId="studio" />
      </Profiler>
    </>,
    { api: { "GET /favourites/ids": { listingIds: ["studio"] } } },
  );
  await screen.findByRole("button", { name: "Remove from Saved" });
  onOtherRender.mockClear();

  await pressButton("Save");
  await waitFor(() => expect(screen.getAllByLabelText("Remove from Saved")).toHaveLength(2));

  expect(onOtherRender).not.toHaveBeenCalled();
});
