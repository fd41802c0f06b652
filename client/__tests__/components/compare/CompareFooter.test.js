import { fireEventAsync, screen } from "@testing-library/react-native";
import { FavouriteList } from "../../../src/components/saved/FavouriteList";
import { buildFavourite, buildFavouriteRoutes } from "../../../test/factories/saved";
import { pressButton } from "../../../test/interactions";
import { renderScreen } from "../../../test/renderScreen";

// Virtualized lists update from timers, which would otherwise fire outside act.
jest.useFakeTimers();

const buildRoom = (id) => buildFavourite({ listing: { id, title: `Room ${id}` } });
const getCheckbox = (id) => screen.getByRole("checkbox", { name: new RegExp(`Room ${id}`) });

function renderFavourites(favourites) {
  return renderScreen(FavouriteList, { api: buildFavouriteRoutes(favourites) });
}

async function chooseRooms(ids) {
  await pressButton("Compare spaces");
  for (const id of ids) await fireEventAsync.press(getCheckbox(id));
}

test("needs two available listings", async () => {
  await renderFavourites([buildRoom("A"), buildFavourite({ availability: "unavailable" })]);
  await screen.findByText("Room A");

  expect(screen.queryByRole("button", { name: "Compare spaces" })).not.toBeOnTheScreen();
});

test("compares the only two listings without asking", async () => {
  const { onNavigate } = await renderFavourites(["A", "B"].map(buildRoom));

  await pressButton("Compare spaces");

  expect(onNavigate).toHaveBeenCalledWith("Compare", { listingIds: ["A", "B"] });
});

test("compares the chosen listings", async () => {
  const { onNavigate } = await renderFavourites(["A", "B", "C"].map(buildRoom));

  await chooseRooms(["C", "A"]);
  await pressButton("Compare 2 spaces");

  expect(onNavigate).toHaveBeenCalledWith("Compare", { listingIds: ["C", "A"] });
});

test("does not allow a fifth listing", async () => {
  await renderFavourites(["A", "B", "C", "D", "E"].map(buildRoom));

  await chooseRooms(["A", "B", "C", "D"]);

  expect(getCheckbox("E")).toBeDisabled();
});
