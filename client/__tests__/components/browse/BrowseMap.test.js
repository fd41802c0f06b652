import { act, fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { BackHandler } from "react-native";
import { NETWORK_FAILURE } from "../../../test/apiStub";
import { buildListingCard } from "../../../test/factories/listings";
import { buildMapPin, buildSearchSummary } from "../../../test/factories/search";
import { pressControl } from "../../../test/interactions";
import { getLastQuery, renderBrowse } from "../../../test/renderBrowse";

jest.useFakeTimers();

const FILTER = { city: "New York, NY", capacityMin: 8 };
const VIEWPORT = [-74, 40.72, -73.97, 40.75];

async function openMap(api) {
  const result = await renderBrowse({ filter: FILTER, api });
  await pressControl("Map");
  await screen.findByTestId("listings-map");
  return result.api;
}

function fireMapEvent(eventName, payload) {
  return fireEventAsync(screen.getByTestId("listings-map"), eventName, payload);
}

test("requests the pins with the list's filter", async () => {
  const api = await openMap();

  await screen.findByTestId("map-pin");

  expect(getLastQuery(api["GET /listings/map"])).toMatchObject(FILTER);
});

test("a pin names any period other than a month", async () => {
  const pins = [buildMapPin({ price: 45, pricePeriod: "day" })];

  await openMap({ "GET /listings/map": { pins, clusters: [] } });

  expect(await screen.findByRole("button", { name: "$45/day" })).toBeOnTheScreen();
});

test("pressing a pin shows its card", async () => {
  await openMap();

  await pressControl("$5,200");

  expect(await screen.findByRole("button", { name: /^Corner loft/ })).toBeOnTheScreen();
});

test("pans a pin that its card would cover into the upper half", async () => {
  const pin = buildMapPin({ lat: 40.7 });
  await openMap({ "GET /listings/map": { pins: [pin], clusters: [] } });

  await pressControl("$5,200");

  const [, south, , north] = screen.getByTestId("listings-map").props.focusBounds;
  expect((north - pin.lat) / (north - south)).toBeCloseTo(1 / 3);
});

test("a pin remains marked as viewed after it is deselected", async () => {
  await openMap();
  await pressControl("$5,200");

  await fireMapEvent("mapPress");

  expect(screen.getByTestId("listings-map").props).toMatchObject({
    selectedPinId: null,
    viewedPinIds: new Set([buildMapPin().id]),
  });
});

test("Search this area replaces the city with the visible bounds", async () => {
  const api = await openMap();

  await fireMapEvent("boundsChange", VIEWPORT);
  await pressControl("Search this area");

  await waitFor(() =>
    expect(getLastQuery(api["GET /listings/map"])).toEqual({
      capacityMin: 8,
      bounds: VIEWPORT.join(","),
    }),
  );
});

test("zooming into a server cluster requests that viewport with the same filter", async () => {
  const api = await openMap({
    "GET /listings/summary": buildSearchSummary({ listingCount: 5000 }),
  });

  await fireMapEvent("clusterZoom", VIEWPORT);

  await waitFor(() =>
    expect(getLastQuery(api["GET /listings/map"])).toEqual({
      ...FILTER,
      bounds: VIEWPORT.join(","),
    }),
  );
});

test("lists all 60 listings at one coordinate", async () => {
  const cards = Array.from({ length: 60 }, (_, index) => buildListingCard({ id: `unit-${index}` }));
  function getPage({ query }) {
    const endIndex = Number(query.cursor) + 20;
    return {
      items: cards.slice(endIndex - 20, endIndex),
      nextCursor: endIndex < 60 ? String(endIndex) : null,
    };
  }
  await openMap({ "GET /listings": getPage });

  await fireMapEvent("colocatedPress", { bounds: [-74, 40, -74, 40], listingCount: 60 });

  for (const expectedCount of [20, 40, 60]) {
    await waitFor(() =>
      expect(screen.getByTestId("marker-listings").props.data).toHaveLength(expectedCount),
    );
    await fireEventAsync(screen.getByTestId("marker-listings"), "endReached");
  }
});

test("shows the list with a notice when the tiles fail", async () => {
  await openMap();

  await fireMapEvent("tileError");

  expect(screen.getByText("The map couldn't load. Showing the list.")).toBeOnTheScreen();
  expect(await screen.findByRole("button", { name: /^Corner loft/ })).toBeOnTheScreen();
});

test("gives one notice when the tiles fail offline", async () => {
  const { device } = await renderBrowse();
  await pressControl("Map");

  await device.setOnline(false);
  await fireMapEvent("tileError");

  expect(screen.getByRole("alert")).toHaveTextContent("Offline. The map can't load.");
});

test("keeps the list mounted, and so its scroll offset, below the map", async () => {
  await renderBrowse();
  const list = await screen.findByTestId("browse-list");

  await pressControl("Map");
  await pressControl("List");

  expect(list).toBeOnTheScreen();
});

test("hides the covered list from screen readers", async () => {
  await openMap();

  expect(screen.queryByRole("button", { name: /^Corner loft/ })).toBeNull();
});

test("Android's back button returns to the list", async () => {
  const addListener = jest.spyOn(BackHandler, "addEventListener");
  await openMap();
  const [, handleBackPress] = addListener.mock.lastCall;

  await act(async () => handleBackPress());

  expect(screen.queryByTestId("listings-map")).toBeNull();
});

describe("after a filter change", () => {
  async function removeCapacityFilter() {
    await pressControl("8+ people");
    await pressControl("Reset");
    await pressControl("Apply");
  }

  test("the map stays mounted while the count loads", async () => {
    const api = await openMap();
    const map = screen.getByTestId("listings-map");
    api["GET /listings/summary"] = () => new Promise(() => {});

    await removeCapacityFilter();
    await screen.findByText("Searching…");

    expect(map).toBeOnTheScreen();
  });

  test("Retry loads a count that failed", async () => {
    const api = await openMap();
    api["GET /listings/summary"] = NETWORK_FAILURE;
    await removeCapacityFilter();
    await screen.findByText(/Can't reach Floorlark/);
    api["GET /listings/summary"] = buildSearchSummary({ listingCount: 47 });

    await pressControl("Retry");

    expect(await screen.findByText("47 spaces")).toBeOnTheScreen();
  });
});
