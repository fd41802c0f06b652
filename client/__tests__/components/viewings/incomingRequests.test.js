import { fireEventAsync, screen } from "@testing-library/react-native";
import { ViewingsScreen } from "../../../src/components/viewings/list/ViewingsScreen";
import { buildErrorResponse, NETWORK_FAILURE } from "../../../test/apiStub";
import {
  buildAcceptedViewing,
  buildClosedViewing,
  buildIncomingViewing,
  buildScreeningSummary,
  buildViewingPage,
  FUTURE_SLOTS,
} from "../../../test/factories/viewings";
import { pressControl } from "../../../test/interactions";
import { renderScreen } from "../../../test/renderScreen";

jest.useFakeTimers();

async function renderIncoming(viewing, api = {}) {
  const result = await renderScreen(ViewingsScreen, {
    params: { role: "provider" },
    api: { "GET /viewings": buildViewingPage(viewing), ...api },
  });
  await screen.findByText(/Maya/);
  return result;
}

test("a shared profile shows with its check status", async () => {
  const screening = buildScreeningSummary({ checkStatus: "passed", referencesCount: 0 });

  await renderIncoming(buildIncomingViewing({ screening }));

  for (const text of ["Fieldnote Studio", "$5,500 / month", "Mar 1, 2099", "0", "Check passed"]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test("the slot that the provider selects is accepted", async () => {
  const updateViewing = jest.fn(() => buildAcceptedViewing({ role: "provider" }));
  await renderIncoming(buildIncomingViewing(), { "PATCH /viewings/:id": updateViewing });

  await pressControl(/Tue, Jan 13/, "radio");
  await pressControl(/^Accept Jan 13, 2:30/);

  await screen.findByText("Accepted. We've told Maya.");
  const { body } = updateViewing.mock.calls[0][0];
  expect(body).toEqual({ status: "accepted", chosenSlot: FUTURE_SLOTS[1] });
});

test("an overlapping slot has a warning and is not preselected", async () => {
  await renderIncoming(buildIncomingViewing({ overlappingSlots: [FUTURE_SLOTS[0]] }));

  const overlappingOption = screen.getByRole("radio", { name: /Overlaps another viewing/ });

  expect(overlappingOption).not.toBeChecked();
});

test("a slot that has passed cannot be selected", async () => {
  const slots = ["2020-01-06T15:00:00.000Z", FUTURE_SLOTS[0]];

  await renderIncoming(buildIncomingViewing({ slots }));

  expect(screen.getByRole("radio", { name: /Jan 6/ })).toBeDisabled();
});

test("accepting a request that was cancelled meanwhile shows its new state", async () => {
  const { api } = await renderIncoming(buildIncomingViewing(), {
    "PATCH /viewings/:id": buildErrorResponse(409, "viewing_status_conflict"),
  });
  api["GET /viewings"] = buildViewingPage(
    buildClosedViewing({ role: "provider", status: "cancelled", cancelledBy: "seeker" }),
  );

  await pressControl(/^Accept/);

  expect(await screen.findByText("Cancelled")).toBeOnTheScreen();
});

test("declining needs a reason", async () => {
  await renderIncoming(buildIncomingViewing());
  await pressControl("Decline");

  await pressControl("Decline request");

  expect(await screen.findByText("Choose a reason, or write your own.")).toBeOnTheScreen();
});

test("a preset supplies the reason for declining", async () => {
  const updateViewing = jest.fn(() => buildClosedViewing({ role: "provider", status: "declined" }));
  await renderIncoming(buildIncomingViewing(), { "PATCH /viewings/:id": updateViewing });
  await pressControl("Decline");

  await pressControl("Already taken", "radio");
  await pressControl("Decline request");

  await screen.findByText("Declined. We've told Maya.");
  const { body } = updateViewing.mock.calls[0][0];
  expect(body).toEqual({ status: "declined", declineReason: "The space is already taken." });
});

test("a failed decline keeps the typed reason", async () => {
  await renderIncoming(buildIncomingViewing(), { "PATCH /viewings/:id": NETWORK_FAILURE });
  await pressControl("Decline");
  await fireEventAsync.changeText(screen.getByLabelText("Reason"), "We are renovating.");

  await pressControl("Decline request");

  await screen.findByText(/Can't reach Floorlark/);
  expect(screen.getByLabelText("Reason")).toHaveDisplayValue("We are renovating.");
});

test("cancelling an accepted viewing needs a reason", async () => {
  await renderIncoming(buildAcceptedViewing({ role: "provider" }));
  await pressControl(/^More actions/);
  await pressControl("Cancel viewing");

  await pressControl("Cancel viewing");

  expect(await screen.findByText("Choose a reason, or write your own.")).toBeOnTheScreen();
});

test("the provider can ask for a background check", async () => {
  await renderIncoming(buildIncomingViewing(), {
    "POST /viewings/:id/check-request": buildIncomingViewing(),
  });

  await pressControl("Ask for a background check");

  expect(await screen.findByText("We've asked Maya for a background check.")).toBeOnTheScreen();
});

test("answering is disabled offline", async () => {
  const { device } = await renderIncoming(buildIncomingViewing());

  await device.setOnline(false);

  expect(screen.getByRole("button", { name: /^Accept/ })).toBeDisabled();
  expect(screen.getByRole("button", { name: "Decline" })).toBeDisabled();
});
