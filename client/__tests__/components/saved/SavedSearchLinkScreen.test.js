import { screen, waitFor } from "@testing-library/react-native";
import { SavedSearchLinkScreen } from "../../../src/components/saved/SavedSearchLinkScreen";
import { buildSavedSearch } from "../../../test/factories/saved";
import { renderScreen } from "../../../test/renderScreen";

function renderLink(savedSearchId, options) {
  const api = { "GET /saved-searches": { items: [buildSavedSearch({ id: "search-1" })] } };
  return renderScreen(SavedSearchLinkScreen, { params: { savedSearchId }, api, ...options });
}

test("forwards to Browse", async () => {
  const { onNavigate } = await renderLink("search-1");

  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith("Tabs", { screen: "Browse" }));
});

test("explains a link to a deleted search", async () => {
  await renderLink("search-2");

  expect(await screen.findByText("Search not found")).toBeOnTheScreen();
});

test("asks a guest to sign in", async () => {
  await renderLink("search-1", { profile: null });

  expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
});
