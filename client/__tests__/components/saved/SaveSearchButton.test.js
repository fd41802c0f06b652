import { screen } from "@testing-library/react-native";
import { SaveSearchButton } from "../../../src/components/saved/SaveSearchButton";
import { buildErrorResponse } from "../../../test/apiStub";
import { buildSavedSearch } from "../../../test/factories/saved";
import { pressButton } from "../../../test/interactions";
import { renderScreen } from "../../../test/renderScreen";

const FILTER = { city: "Austin, TX", types: ["studio"], amenities: ["wifi", "kitchen"] };
const BUTTON = <SaveSearchButton search={{ filter: FILTER, placeLabel: null }} />;

test("saves the filter under a suggested name", async () => {
  const createSearch = jest.fn();
  await renderScreen(BUTTON, {
    api: { "GET /saved-searches": { items: [] }, "POST /saved-searches": createSearch },
  });

  await pressButton("Save search");
  await pressButton("Save and get alerts");

  await screen.findByText(/We'll tell you about new matches/);
  expect(createSearch.mock.lastCall[0].body).toEqual({
    name: "Studio in Austin, TX",
    filter: FILTER,
    placeLabel: null,
  });
});

test("recognizes a saved filter whatever the order of its values", async () => {
  const filter = { amenities: ["kitchen", "wifi"], types: ["studio"], city: "Austin, TX" };
  await renderScreen(BUTTON, {
    api: { "GET /saved-searches": { items: [buildSavedSearch({ filter })] } },
  });

  expect(await screen.findByRole("button", { name: "Search saved" })).toBeOnTheScreen();
});

test("explains the limit on saved searches", async () => {
  await renderScreen(BUTTON, {
    api: { "POST /saved-searches": buildErrorResponse(409, "too_many_saved_searches") },
  });

  await pressButton("Save search");
  await pressButton("Save and get alerts");

  expect(await screen.findByText(/You can't save more searches/)).toBeOnTheScreen();
});

test("leads a guest to sign-in", async () => {
  const { onNavigate } = await renderScreen(BUTTON, { profile: null });

  await pressButton("Save search");

  expect(onNavigate).toHaveBeenCalledWith("Welcome", undefined);
});
