import { fireEventAsync, screen } from "@testing-library/react-native";
import { buildErrorResponse, NETWORK_FAILURE } from "../../../test/apiStub";
import { buildListing, buildPhoto } from "../../../test/factories/listings";
import {
  buildAuditEvent,
  buildListingChanges,
  buildListingReview,
  buildQueuePosition,
  buildRiskIndicators,
} from "../../../test/factories/moderation";
import { pressButton } from "../../../test/interactions";
import { renderModeratorScreen } from "../../../test/renderModeratorScreen";

const REVIEW_ROUTE = "GET /moderation/listings/listing-1";
const VERIFY_ROUTE = "POST /moderation/listing-1/verify";
const REJECT_ROUTE = "POST /moderation/listing-1/reject";
const TAKEDOWN_ROUTE = "POST /moderation/listings/listing-1/takedown";

async function renderReview(overrides) {
  const otherListing = buildListing({ id: "listing-2", title: "Window desk" });
  const result = await renderModeratorScreen("ListingReview", {
    params: { listingId: "listing-1", fromQueue: true },
    api: {
      [REVIEW_ROUTE]: buildListingReview(overrides),
      "GET /moderation/listings/listing-2": buildListingReview({ listing: otherListing }),
      [VERIFY_ROUTE]: jest.fn(() => ({})),
      [REJECT_ROUTE]: jest.fn(() => ({})),
      [TAKEDOWN_ROUTE]: jest.fn(() => ({})),
    },
  });
  await screen.findByText("Daniel Reyes");
  return result;
}

const getSentBody = (route) => route.mock.lastCall[0].body;

test("one tap verifies the revision that is shown", async () => {
  const { api } = await renderReview();

  await pressButton("Verify");

  await screen.findByText("Listing verified");
  expect(getSentBody(api[VERIFY_ROUTE])).toEqual({ revision: 3 });
});

test("the next item opens after a decision", async () => {
  await renderReview({ queue: buildQueuePosition({ nextItemId: "listing-2" }) });

  await pressButton("Verify");

  expect(await screen.findAllByText("Window desk")).not.toHaveLength(0);
});

test("the last decision returns to the queue", async () => {
  await renderReview();

  await pressButton("Verify");

  expect(await screen.findByText("Previous screen")).toBeOnTheScreen();
});

test("a rejection needs a reason", async () => {
  const { api } = await renderReview();
  await pressButton("Reject");

  await pressButton("Reject listing");

  expect(await screen.findByText("Choose a reason above, or write your own.")).toBeOnTheScreen();
  expect(api[REJECT_ROUTE]).not.toHaveBeenCalled();
});

test("a preset supplies the reason", async () => {
  const { api } = await renderReview();
  await pressButton("Reject");
  await fireEventAsync.press(screen.getByRole("checkbox", { name: "Pin" }));

  await pressButton("Reject listing");

  await screen.findByText("Listing rejected");
  expect(getSentBody(api[REJECT_ROUTE])).toEqual({
    revision: 3,
    reason: "The pin is not at this address. Move it to the building.",
  });
});

test("a failed rejection keeps the typed reason", async () => {
  const { api } = await renderReview();
  api[REJECT_ROUTE] = NETWORK_FAILURE;
  await pressButton("Reject");
  await fireEventAsync.changeText(screen.getByLabelText("Reason"), "Wrong floor.");

  await pressButton("Reject listing");

  await screen.findByRole("button", { name: "Retry" });
  expect(screen.getByDisplayValue("Wrong floor.")).toBeOnTheScreen();
});

test("an edit during the review must be acknowledged before a decision", async () => {
  const { api } = await renderReview();
  api[VERIFY_ROUTE] = buildErrorResponse(409, "stale_revision");
  api[REVIEW_ROUTE] = buildListingReview({ listing: buildListing({ revision: 4 }) });

  await pressButton("Verify");

  await screen.findByRole("button", { name: "Review the new version" });
  expect(screen.queryByRole("button", { name: "Verify" })).toBeNull();
});

test("a listing that another moderator decided offers the next item", async () => {
  await renderReview({
    listing: buildListing({ status: "rejected" }),
    queue: buildQueuePosition({ position: null, nextItemId: "listing-2" }),
    allowedActions: [],
  });

  await pressButton("Next in queue");

  expect(await screen.findAllByText("Window desk")).not.toHaveLength(0);
});

test("a changed price is read out with its previous value", async () => {
  await renderReview({
    listing: buildListing({ price: 1400 }),
    changes: buildListingChanges({ previousValues: { price: 6400 } }),
  });

  expect(screen.getByLabelText("Price: was $6,400, now $1,400 / month")).toBeOnTheScreen();
});

test("a removed photo is shown", async () => {
  await renderReview({ changes: buildListingChanges({ removedPhotos: [buildPhoto()] }) });

  expect(screen.getByRole("button", { name: "Removed photo 1" })).toBeOnTheScreen();
});

test("flags are counted above the title", async () => {
  const pin = { flagged: true, distanceKm: 303 };
  await renderReview({ riskIndicators: buildRiskIndicators({ pin }) });

  expect(screen.getByText("1 thing to check")).toBeOnTheScreen();
});

test("a copied photo leads to the other listing", async () => {
  const otherListing = buildListing({ id: "listing-2", title: "Original listing" });
  const matches = [{ photo: buildPhoto(), otherPhoto: buildPhoto(), otherListing }];
  await renderReview({
    riskIndicators: buildRiskIndicators({ photos: { flagged: true, matches } }),
  });

  await pressButton(/Original listing/);

  expect(await screen.findAllByText("Window desk")).not.toHaveLength(0);
});

test("the history names the moderator of each decision", async () => {
  await renderReview({ history: [buildAuditEvent()] });

  expect(screen.getByText("Rejected by Morgan Lee")).toBeOnTheScreen();
});

test("a verified listing is taken down with a reason", async () => {
  const listing = buildListing({ id: "listing-1" });
  const { api } = await renderReview({ listing, allowedActions: ["take_down"] });
  await pressButton("Take down listing");
  await fireEventAsync.changeText(screen.getByLabelText("Reason"), "Not for rent.");

  await pressButton("Take down");

  await screen.findByText("Listing taken down");
  expect(getSentBody(api[TAKEDOWN_ROUTE])).toEqual({ reason: "Not for rent." });
});

test("decisions are disabled while offline", async () => {
  const { device } = await renderReview();

  await device.setOnline(false);

  expect(screen.getByRole("button", { name: "Verify" })).toBeDisabled();
});
