import { screen } from "@testing-library/react-native";
import { BrowseScreen } from "../src/components/browse/BrowseScreen";
import { createAccountStorage } from "../src/services/storage/accountStorage";
import { createSearch } from "../src/utils/searchFilter/searchState";
import { buildListingCard } from "./factories/listings";
import { buildProfile } from "./factories/profiles";
import { buildCity, buildMapPin, buildSearchSummary } from "./factories/search";
import { renderScreen } from "./renderScreen";

/** Renders Browse with one result. `filter`, if given, is stored as the account's last search. */
export async function renderBrowse({
  filter,
  api,
  profile = buildProfile(),
  ...renderOptions
} = {}) {
  if (filter) {
    await createAccountStorage(profile.id).writeItem("browseSearch", createSearch({ filter }));
  }

  const result = await renderScreen(BrowseScreen, {
    profile,
    api: {
      "GET /listings": jest.fn(() => ({ items: [buildListingCard()], nextCursor: null })),
      "GET /listings/summary": jest.fn(() => buildSearchSummary()),
      "GET /listings/map": jest.fn(() => ({ pins: [buildMapPin()], clusters: [] })),
      "GET /cities": { items: [buildCity()] },
      "GET /places": { items: [] },
      ...api,
    },
    ...renderOptions,
  });
  await screen.findByText("Floorlark");
  return result;
}

/** Returns the query parameters of the latest request to a mocked route. */
export function getLastQuery(route) {
  return route.mock.lastCall[0].query;
}
