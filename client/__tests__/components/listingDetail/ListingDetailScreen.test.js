import { act, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { ListingDetailScreen } from "../../../src/components/listingDetail/ListingDetailScreen";
import { buildErrorResponse, NETWORK_FAILURE } from "../../../test/apiStub";
import { buildListing, buildListingCard } from "../../../test/factories/listings";
import { buildProfile } from "../../../test/factories/profiles";
import { pressButton } from "../../../test/interactions";
import { renderApp } from "../../../test/renderApp";
import { renderScreen } from "../../../test/renderScreen";

// Virtualized lists update from timers, which would otherwise fire outside act.
jest.useFakeTimers();

const LISTING_ROUTE = "GET /listings/listing-1";
const DESCRIPTION = /^A bright fourth-floor corner/;

function renderDetail(response, { card, ...options } = {}) {
  const api = response ? { [LISTING_ROUTE]: response } : {};
  return renderScreen(ListingDetailScreen, {
    params: { listingId: "listing-1", card },
    api,
    ...options,
  });
}

test("shows the card's data before the listing loads", async () => {
  await renderDetail(undefined, { card: buildListingCard() });

  expect(await screen.findByRole("heading", { name: /^Corner loft/ })).toBeOnTheScreen();
  expect(screen.getByText("$5,200 / month")).toBeOnTheScreen();
});

test("retries the details below the card's data", async () => {
  const { api } = await renderDetail(NETWORK_FAILURE, { card: buildListingCard() });
  await screen.findByText(/Can't reach Floorlark/);

  api[LISTING_ROUTE] = buildListing();
  await pressButton("Retry");

  expect(await screen.findByText(DESCRIPTION)).toBeOnTheScreen();
});

test("loads the details on reconnect", async () => {
  const { device } = await renderDetail(buildListing(), {
    card: buildListingCard(),
    device: { isOnline: false },
  });
  await screen.findByText(/will load when you're back online/);

  await device.setOnline(true);

  expect(await screen.findByText(DESCRIPTION)).toBeOnTheScreen();
});

test("hides a card's data when the listing was withdrawn", async () => {
  await renderDetail(buildErrorResponse(404, "not_found"), { card: buildListingCard() });

  expect(await screen.findByText("No longer available")).toBeOnTheScreen();
  expect(screen.queryByText(/^Corner loft/)).not.toBeOnTheScreen();
});

test("shares a link to the listing's public page", async () => {
  const { device } = await renderDetail(buildListing());

  await pressButton("Share");

  expect(device.shareText.mock.lastCall[0].message).toContain("http://api.test/share/listing-1");
});

test("says in a shared link that a desk's price is per person", async () => {
  const { device } = await renderDetail(buildListing({ type: "desk", price: 450 }));

  await pressButton("Share");

  expect(device.shareText.mock.lastCall[0].message).toContain("$450 / month per person");
});

test("offers the seeker's actions that the server allows", async () => {
  await renderDetail(buildListing({ allowedActions: ["save", "request_viewing", "chat", "call"] }));

  for (const name of ["Save", "Request viewing", "Chat", "Call"]) {
    expect(await screen.findByRole("button", { name })).toBeEnabled();
  }
});

test("offers the provider Edit instead of the seeker's actions", async () => {
  await renderDetail(buildListing({ allowedActions: ["edit", "archive"] }));

  expect(await screen.findByRole("button", { name: "Edit listing" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /Save|Request viewing|Chat/ })).not.toBeOnTheScreen();
});

test("tells the provider that a pending listing is not public", async () => {
  await renderDetail(buildListing({ status: "pending", allowedActions: ["edit"] }));

  expect(await screen.findByText("This listing isn't shown in Browse.")).toBeOnTheScreen();
});

test("opens the report form", async () => {
  const { onNavigate } = await renderDetail(buildListing());

  await pressButton("Report listing");

  expect(onNavigate).toHaveBeenCalledWith("Report", {
    targetType: "listing",
    targetId: "listing-1",
  });
});

test("leads a moderator to the review", async () => {
  const { onNavigate } = await renderDetail(buildListing(), {
    profile: buildProfile({ role: "moderator" }),
  });

  await pressButton("Moderate listing");

  expect(onNavigate).toHaveBeenCalledWith("ListingReview", { listingId: "listing-1" });
});

test("opens from a deep link on a cold start, above the tabs", async () => {
  await renderApp({
    url: "floorlark://listings/listing-1",
    api: { [LISTING_ROUTE]: buildListing() },
  });
  await screen.findByText(DESCRIPTION);

  await pressButton("Back");

  expect(await screen.findByRole("tab", { name: "Browse" })).toBeOnTheScreen();
});

test("a link to a second listing opens above the first", async () => {
  await renderApp({
    url: "floorlark://listings/first",
    api: {
      "GET /listings/first": buildListing({ id: "first", title: "First loft" }),
      "GET /listings/second": buildListing({ id: "second", title: "Second loft" }),
    },
  });
  await screen.findByText("First loft");
  const [, handleUrl] = Linking.addEventListener.mock.lastCall;
  await act(async () => handleUrl({ url: "floorlark://listings/second" }));
  await screen.findByText("Second loft");

  await pressButton("Back");

  expect(await screen.findByText("First loft")).toBeOnTheScreen();
});
