import { fireEventAsync, screen } from "@testing-library/react-native";
import { NETWORK_FAILURE } from "../../../test/apiStub";
import { buildListingReview, buildQueuedListing } from "../../../test/factories/moderation";
import { buildProfile } from "../../../test/factories/profiles";
import { renderModeratorScreen } from "../../../test/renderModeratorScreen";

// FlashList updates its layout from timers, which only fake timers keep inside act.
jest.useFakeTimers();

const buildPage = (items) => ({ items, nextCursor: null });

function renderQueue(api, options) {
  return renderModeratorScreen("ModerationQueue", {
    api: {
      "GET /moderation/counts": { listing: 14, check: 0, report: 2, total: 16 },
      "GET /moderation/queue": ({ query }) =>
        buildPage(query.itemType === "listing" ? [buildQueuedListing()] : []),
      ...api,
    },
    ...options,
  });
}

test("each queue shows its count", async () => {
  await renderQueue();

  expect(await screen.findByRole("tab", { name: "Listings · 14" })).toBeSelected();
  expect(screen.getByRole("tab", { name: "Reports · 2" })).toBeOnTheScreen();
});

test("a card opens its review", async () => {
  await renderQueue({ "GET /moderation/listings/:id": buildListingReview() });

  await fireEventAsync.press(await screen.findByRole("button", { name: /Corner loft/ }));

  expect(await screen.findByText("1 of 14")).toBeOnTheScreen();
});

test("an empty queue says what would appear in it", async () => {
  await renderQueue();

  await fireEventAsync.press(await screen.findByRole("tab", { name: "Checks" }));

  expect(await screen.findByText("No checks to review")).toBeOnTheScreen();
});

test("Retry loads the queue after a failure", async () => {
  const { api } = await renderQueue({ "GET /moderation/queue": NETWORK_FAILURE });
  const retryButton = await screen.findByRole("button", { name: "Retry" });
  api["GET /moderation/queue"] = buildPage([buildQueuedListing()]);

  await fireEventAsync.press(retryButton);

  expect(await screen.findByText("Corner loft")).toBeOnTheScreen();
});

test("a member who follows a link is told that it is for moderators", async () => {
  await renderQueue({}, { profile: buildProfile() });

  expect(await screen.findByText("For moderators only")).toBeOnTheScreen();
});
