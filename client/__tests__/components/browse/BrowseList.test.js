import { act, fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { ListingDetailScreen } from "../../../src/components/listingDetail/ListingDetailScreen";
import { buildErrorResponse, NETWORK_FAILURE } from "../../../test/apiStub";
import { buildListingCard } from "../../../test/factories/listings";
import { buildCity } from "../../../test/factories/search";
import { confirmPicker } from "../../../test/fakeDeviceViews";
import { pressControl } from "../../../test/interactions";
import { getLastQuery, renderBrowse } from "../../../test/renderBrowse";

jest.useFakeTimers();

function buildPage(title, nextCursor = null) {
  return { items: [buildListingCard({ id: title, title })], nextCursor };
}

function renderCard(overrides) {
  return renderBrowse({
    api: { "GET /listings": { items: [buildListingCard(overrides)], nextCursor: null } },
  });
}

async function chooseAustin() {
  await pressControl(/^Change city/);
  await pressControl(/^Austin, TX/);
}

const AUSTIN_ROUTE = { "GET /cities": { items: [buildCity({ city: "Austin, TX" })] } };

describe("a card", () => {
  test.each([
    [{}, "$5,200 / month"],
    [{}, "Whole space · $520 per person"],
    [{}, "Team office · 10 people · 68 m²"],
    [{ pricePerPerson: 32.27 }, "Whole space · $32 per person"],
    [{}, "Verified"],
    [{ isNew: true }, "New today"],
    [{ distanceKm: 1.24 }, "1.2 km away · Flatiron · New York, NY"],
    [{ type: "desk", priceBasis: "per_person" }, "Desk · 10 seats · 68 m²"],
    [{ district: "Austin", city: "Austin, TX" }, "Austin, TX"],
  ])("for %j shows %p", async (overrides, expectedText) => {
    await renderCard(overrides);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test("opens the detail screen with its own data", async () => {
    const card = buildListingCard();
    const { onNavigate } = await renderCard(card);

    await pressControl(/^Corner loft/);

    expect(onNavigate).toHaveBeenCalledWith("ListingDetail", { listingId: card.id, card });
  });
});

test("shows a skeleton until the first page arrives", async () => {
  await renderBrowse({ api: { "GET /listings": () => new Promise(() => {}) } });

  expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
});

test("Retry loads a search that failed", async () => {
  const { api } = await renderBrowse({ api: { "GET /listings": NETWORK_FAILURE } });
  await screen.findByText(/Can't reach Floorlark/);
  api["GET /listings"] = buildPage("Recovered");

  await pressControl("Retry");

  expect(await screen.findByText("Recovered")).toBeOnTheScreen();
});

test("requests the chosen sort", async () => {
  const { api } = await renderBrowse();

  await pressControl("Sort by, Newest");
  await confirmPicker("price");

  await waitFor(() => expect(getLastQuery(api["GET /listings"]).sort).toBe("price"));
});

test("loads the next page at the end of the list", async () => {
  const getPage = ({ query }) => (query.cursor ? buildPage("Second") : buildPage("First", "next"));
  await renderBrowse({ api: { "GET /listings": getPage } });

  await fireEventAsync(await screen.findByTestId("browse-list"), "endReached");

  expect(await screen.findByText("Second")).toBeOnTheScreen();
});

test("another area starts at its first page", async () => {
  function getPage({ query: { city = "Anywhere", cursor } }) {
    const pageNumber = Number(cursor ?? 1);
    return buildPage(`${city} ${pageNumber}`, pageNumber < 3 ? String(pageNumber + 1) : null);
  }
  await renderBrowse({ api: { ...AUSTIN_ROUTE, "GET /listings": getPage } });
  await screen.findByText("Anywhere 3");

  await chooseAustin();

  expect(await screen.findByText("Austin, TX 1")).toBeOnTheScreen();
  expect(screen.queryByText(/Anywhere/)).toBeNull();
});

test("ignores a late response to the previous search", async () => {
  let resolveLateResponse;
  const lateResponse = new Promise((resolve) => (resolveLateResponse = resolve));
  const getPage = ({ query }) => (query.city ? buildPage("Current") : lateResponse);
  await renderBrowse({ api: { ...AUSTIN_ROUTE, "GET /listings": getPage } });
  await chooseAustin();
  await screen.findByText("Current");

  await act(async () => resolveLateResponse(buildPage("Stale")));

  expect(screen.queryByText("Stale")).toBeNull();
});

test("keeps the mounted list, and so its scroll offset, while a result is open", async () => {
  const { navigation } = await renderBrowse({
    filter: { capacityMin: 8 },
    screens: { ListingDetail: () => null },
  });
  const list = await screen.findByTestId("browse-list");

  await pressControl(/^Corner loft/);
  await act(async () => navigation.goBack());

  expect(list).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "8+ people" })).toBeOnTheScreen();
});

test("drops a result that its detail screen finds withdrawn", async () => {
  const { api } = await renderBrowse({
    api: { "GET /listings/listing-1": buildErrorResponse(404, "not_found") },
    screens: { ListingDetail: ListingDetailScreen },
  });
  await screen.findByText(/^Corner loft/);
  api["GET /listings"] = buildPage("Remaining");

  await pressControl(/^Corner loft/);
  await screen.findByText("No longer available");
  await pressControl("Back");

  expect(await screen.findByText("Remaining")).toBeOnTheScreen();
});
