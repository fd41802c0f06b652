import { act, screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { createAccountStorage } from "../src/services/storage/accountStorage";
import { DEFAULT_SEARCH } from "../src/utils/searchFilter/searchState";
import { buildErrorResponse } from "../test/apiStub";
import { buildSession } from "../test/factories/accounts";
import { buildListing, buildListingCard } from "../test/factories/listings";
import { fillInputs } from "../test/formInputs";
import { pressControl } from "../test/interactions";
import { renderApp } from "../test/renderApp";

jest.useFakeTimers();

const card = buildListingCard();
const LISTINGS_ROUTE = { "GET /listings": { items: [card], nextCursor: null } };
const WELCOME_TEXT = "Browse without an account";

test("the first launch opens Welcome", async () => {
  await renderApp({ isFirstLaunch: true });

  expect(await screen.findByText(WELCOME_TEXT)).toBeOnTheScreen();
});

test("a stored session opens Browse", async () => {
  await renderApp();

  expect(await screen.findByRole("tab", { name: "Browse", selected: true })).toBeOnTheScreen();
});

test("hides the splash screen once navigation is ready", async () => {
  const { device } = await renderApp();

  await waitFor(() => expect(device.hideSplashScreen).toHaveBeenCalled());
});

test("a refused token is dropped and the app returns to Welcome", async () => {
  const { device } = await renderApp({
    api: { "GET /listings": buildErrorResponse(401, "unauthenticated") },
  });

  expect(await screen.findByText(WELCOME_TEXT)).toBeOnTheScreen();
  expect(await device.readToken()).toBeNull();
});

test("a guest's action runs after sign-in, on the screen where it began", async () => {
  const saveRoute = jest.fn();
  await renderApp({
    profile: null,
    api: {
      ...LISTINGS_ROUTE,
      "POST /auth/login": buildSession(),
      "PUT /favourites/:id": saveRoute,
    },
  });

  await pressControl("Save");
  await fillInputs({ Email: "maya@example.com", Password: "a long password" });
  await pressControl("Sign in");

  expect(await screen.findByText(card.title)).toBeOnTheScreen();
  await waitFor(() => expect(saveRoute).toHaveBeenCalledTimes(1));
});

test("Back from a deep link at launch leads to Browse", async () => {
  await renderApp({
    url: `floorlark://listings/${card.id}`,
    api: { [`GET /listings/${card.id}`]: buildListing() },
  });

  await pressControl("Back");

  expect(await screen.findByRole("tab", { name: "Browse", selected: true })).toBeOnTheScreen();
});

test("opens a launch link that the system reports late", async () => {
  const listing = buildListing();
  await renderApp({
    url: new Promise((resolve) => setTimeout(resolve, 1000, `floorlark://listings/${listing.id}`)),
    api: { [`GET /listings/${listing.id}`]: listing },
  });

  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(await screen.findByText(listing.title)).toBeOnTheScreen();
});

test("a tab keeps its selected segment while another tab is open", async () => {
  await renderApp();
  await pressControl("Saved", "tab");
  await pressControl("Searches", "tab");

  await pressControl("Browse", "tab");
  await pressControl("Saved", "tab");

  expect(screen.getByRole("tab", { name: "Searches", selected: true })).toBeOnTheScreen();
});

test("a guest's search is stored for the account at sign-in", async () => {
  const session = buildSession();
  await renderApp({ profile: null, api: { ...LISTINGS_ROUTE, "POST /auth/login": session } });

  await pressControl("Save");
  await fillInputs({ Email: "maya@example.com", Password: "a long password" });
  await pressControl("Sign in");

  const storage = createAccountStorage(session.profile.id);
  await waitFor(async () => expect(await storage.readItem("browseSearch")).toEqual(DEFAULT_SEARCH));
});

test("a link opened over Welcome is still open after sign-in", async () => {
  await renderApp({ isFirstLaunch: true, api: { "POST /auth/login": buildSession() } });
  await screen.findByText(WELCOME_TEXT);
  const [, handleUrl] = Linking.addEventListener.mock.lastCall;
  await act(async () => handleUrl({ url: "floorlark://screening" }));

  await pressControl("Sign in");
  await fillInputs({ Email: "maya@example.com", Password: "a long password" });
  await pressControl("Sign in");

  expect(await screen.findByRole("heading", { name: "Screening profile" })).toBeOnTheScreen();
});
