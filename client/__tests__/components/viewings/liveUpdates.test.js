import { act, screen } from "@testing-library/react-native";
import { ListingPhoto } from "../../../src/components/shared/ListingPhoto";
import { MINUTE_MS } from "../../../src/utils/dates";
import { buildListingReference } from "../../../test/factories/listings";
import {
  buildAcceptedViewing,
  buildClosedViewing,
  buildIncomingViewing,
  buildViewing,
  buildViewingPage,
} from "../../../test/factories/viewings";
import { createFakeSocketServer } from "../../../test/fakeSocket";
import { renderApp } from "../../../test/renderApp";
import { pressControl } from "../../../test/interactions";

jest.useFakeTimers();

// Every card of the seeker's list renders one photo, so the calls show which cards rendered.
jest.mock("../../../src/components/shared/ListingPhoto", () => ({ ListingPhoto: jest.fn() }));

async function renderMyViewings(viewings) {
  const socketServer = createFakeSocketServer();
  const { api } = await renderApp({
    url: "floorlark://viewings",
    device: { createWebSocket: socketServer.createWebSocket },
    api: { "GET /viewings": buildViewingPage(...viewings) },
  });
  await screen.findByText("Waiting for a reply");

  return async function updateViewings(nextViewings) {
    api["GET /viewings"] = JSON.parse(JSON.stringify(buildViewingPage(...nextViewings)));
    await act(async () => socketServer.emitEvent("request.updated", { id: nextViewings[0].id }));
  };
}

test("request.updated refreshes the list", async () => {
  const updateViewings = await renderMyViewings([buildViewing()]);

  await updateViewings([buildAcceptedViewing()]);

  expect(await screen.findByText("Accepted")).toBeOnTheScreen();
});

test("an update renders only the card that changed", async () => {
  const [changedViewing, unchangedViewing] = ["changed", "unchanged"].map((id) =>
    buildViewing({ id, listing: buildListingReference({ thumbnailUrl: id }) }),
  );
  const updateViewings = await renderMyViewings([changedViewing, unchangedViewing]);
  ListingPhoto.mockClear();

  await updateViewings([
    { ...changedViewing, overlappingSlots: changedViewing.slots },
    unchangedViewing,
  ]);

  await screen.findByText(/Overlaps another viewing/);
  expect(ListingPhoto.mock.calls.map(([{ url }]) => url)).toEqual(["changed"]);
});

test("a request that expires loses its Accept button and its badge, with no server event", async () => {
  const closesAt = new Date(Date.now() + MINUTE_MS).toISOString();
  const { api } = await renderApp({
    api: {
      "GET /viewings/summary": { unansweredCount: 1, nextExpiryAt: closesAt },
      "GET /viewings": buildViewingPage(buildIncomingViewing({ closesAt })),
    },
  });
  await pressControl("Viewings, 1 new", "tab");
  await screen.findByRole("button", { name: /^Accept/ });

  api["GET /viewings/summary"] = { unansweredCount: 0, nextExpiryAt: null };
  api["GET /viewings"] = buildViewingPage(buildClosedViewing({ role: "provider" }));
  await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS + 1000));

  expect(await screen.findByText("Expired")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Viewings, 1 new")).toBeNull();
  expect(screen.queryByRole("button", { name: /^Accept/ })).toBeNull();
});
