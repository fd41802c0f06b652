import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { ViewingsScreen } from "../../../src/components/viewings/list/ViewingsScreen";
import { DeviceError } from "../../../src/services/device/DeviceError";
import { NETWORK_FAILURE } from "../../../test/apiStub";
import {
  buildAcceptedViewing,
  buildClosedViewing,
  buildFutureDate,
  buildScreeningProfile,
  buildViewing,
  buildViewingPage,
} from "../../../test/factories/viewings";
import { pressControl } from "../../../test/interactions";
import { renderScreen } from "../../../test/renderScreen";

jest.useFakeTimers();

function renderViewings(viewings, api = {}) {
  return renderScreen(ViewingsScreen, {
    api: { "GET /viewings": buildViewingPage(...viewings), ...api },
  });
}

test("requests are grouped by state", async () => {
  await renderViewings([
    buildAcceptedViewing({ id: "accepted-1" }),
    buildViewing({ id: "pending-1" }),
    buildClosedViewing({ id: "expired-1" }),
  ]);

  await screen.findByText("Past");

  const headings = screen.getAllByRole("heading").map((heading) => heading.props.children);
  expect(headings).toEqual(["Viewings", "Upcoming", "Waiting for a reply", "Past"]);
});

test("a pending request counts down to its expiry", async () => {
  await renderViewings([buildViewing({ closesAt: buildFutureDate(5.5).toISOString() })]);

  expect(await screen.findByText("Expires in 5 hours")).toBeOnTheScreen();
});

test("a pending request is cancelled after a confirmation", async () => {
  const cancelledViewing = buildClosedViewing({ status: "cancelled", cancelledBy: "seeker" });
  const { api } = await renderViewings([buildViewing()], {
    "PATCH /viewings/:id": cancelledViewing,
  });
  // The handler resolves only when the dialog is answered, so this press cannot be awaited.
  fireEvent.press(await screen.findByRole("button", { name: "Cancel request" }));
  api["GET /viewings"] = buildViewingPage(cancelledViewing);

  await pressControl("Yes, cancel it");

  expect(await screen.findByText("You cancelled.")).toBeOnTheScreen();
});

test("Add to calendar opens a 30-minute event in the listing's time zone", async () => {
  const { device } = await renderViewings([buildAcceptedViewing()]);

  await pressControl("Add to calendar");

  const expectedEvent = expect.objectContaining({
    startDate: new Date("2099-01-12T15:00Z"),
    endDate: new Date("2099-01-12T15:30Z"),
    timeZone: "America/New_York",
  });
  await waitFor(() => expect(device.addCalendarEvent).toHaveBeenCalledWith(expectedEvent));
});

test("Add to calendar links to the settings when permission is denied", async () => {
  const { device } = await renderViewings([buildAcceptedViewing()]);
  device.addCalendarEvent.mockRejectedValue(new DeviceError("calendar_permission_denied"));
  await pressControl("Add to calendar");

  await pressControl("Settings");

  expect(device.openSettings).toHaveBeenCalled();
});

test("a completed viewing is rated with the chosen stars", async () => {
  const viewing = buildAcceptedViewing({ status: "completed", allowedActions: ["rate"] });
  const rateViewing = jest.fn(() => viewing);
  await renderViewings([viewing], { "POST /viewings/:id/rating": rateViewing });

  await pressControl("4 out of 5", "radio");
  await pressControl("Send rating");

  await screen.findByText("Thanks for your rating.");
  expect(rateViewing.mock.calls[0][0].body).toEqual({ rating: 4 });
});

test("a provider's request for a check leads to the background check", async () => {
  const viewing = buildViewing({ checkRequestedAt: "2020-01-02T12:00:00.000Z" });
  const { onNavigate } = await renderViewings([viewing], {
    "GET /screening": buildScreeningProfile({ checkStatus: "not_started" }),
  });

  await pressControl("Start");

  expect(onNavigate).toHaveBeenCalledWith("BackgroundCheck", undefined);
});

test("an empty list leads to Browse", async () => {
  const { onNavigate } = await renderViewings([]);

  await pressControl("Browse spaces");

  expect(onNavigate).toHaveBeenCalledWith("Browse", undefined);
});

test("a failed load can be retried", async () => {
  const { api } = await renderViewings([], { "GET /viewings": NETWORK_FAILURE });
  await screen.findByText(/Can't reach Floorlark/);
  api["GET /viewings"] = buildViewingPage(buildViewing());

  await pressControl("Retry");

  expect(await screen.findByText("2 times proposed")).toBeOnTheScreen();
});

test("a guest is asked to sign in", async () => {
  await renderScreen(ViewingsScreen, { profile: null });

  expect(await screen.findByRole("button", { name: "Sign in" })).toBeOnTheScreen();
});
