import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { SavedScreen } from "../../../src/components/saved/SavedScreen";
import { createAccountStorage } from "../../../src/services/storage/accountStorage";
import { buildSavedSearch } from "../../../test/factories/saved";
import { pressButton } from "../../../test/interactions";
import { renderScreen } from "../../../test/renderScreen";

function renderSearch(overrides) {
  let items = [buildSavedSearch(overrides)];
  const updateSearch = (changes) => (items = [{ ...items[0], ...changes }]);
  return renderScreen(SavedScreen, {
    params: { section: "searches" },
    api: {
      "GET /saved-searches": () => ({ items }),
      "PATCH /saved-searches/search-1": ({ body }) => updateSearch(body),
      "POST /saved-searches/search-1/open": () => updateSearch({ newMatchCount: 0 }),
      "DELETE /saved-searches/search-1": () => (items = []),
    },
  });
}

async function chooseAction(label) {
  await pressButton("Options for Room for the team");
  await pressButton(label);
}

test("describes the search's area and filters", async () => {
  await renderSearch();

  expect(await screen.findByText("New York, NY · 8+ people · Pet friendly")).toBeOnTheScreen();
});

test("opens the search in Browse", async () => {
  const { onNavigate } = await renderSearch();

  await pressButton(/^Room for the team/);

  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith("Tabs", { screen: "Browse" }));
});

test("opens a radius search with its new matches first", async () => {
  const filter = { centerLat: 40.7, centerLng: -74, radiusKm: 5 };
  const { profile } = await renderSearch({ filter, newMatchCount: 3 });

  await pressButton(/3 new spaces/);
  await screen.findByText("Nothing new");

  const browseSearch = await createAccountStorage(profile.id).readItem("browseSearch");
  expect(browseSearch).toMatchObject({ filter, sort: "newest" });
});

test("resets the count of new matches when the search is opened", async () => {
  await renderSearch({ newMatchCount: 3 });

  await pressButton(/3 new spaces/);

  expect(await screen.findByText("Nothing new")).toBeOnTheScreen();
});

test("renames a search", async () => {
  await renderSearch();

  await chooseAction("Rename");
  await fireEventAsync.changeText(screen.getByLabelText("Name"), "Spring move");
  await pressButton("Save name");

  expect(await screen.findByText("Spring move")).toBeOnTheScreen();
});

test("refuses a blank name", async () => {
  await renderSearch();

  await chooseAction("Rename");
  await fireEventAsync.changeText(screen.getByLabelText("Name"), "  ");
  await pressButton("Save name");

  expect(await screen.findByText("Give this search a name.")).toBeOnTheScreen();
});

test("mutes a search", async () => {
  await renderSearch();

  await chooseAction("Mute alerts");

  expect(await screen.findByText("Muted")).toBeOnTheScreen();
});

test("deletes a search after confirmation", async () => {
  await renderSearch();

  await chooseAction("Delete");
  await pressButton("Delete search");

  expect(await screen.findByText("No saved searches")).toBeOnTheScreen();
});
