import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { ViewingRequestFormScreen } from "../../../src/components/viewings/form/ViewingRequestFormScreen";
import { HOUR_MS, MINUTE_MS } from "../../../src/utils/dates";
import { buildErrorResponse, NETWORK_FAILURE } from "../../../test/apiStub";
import { buildListing } from "../../../test/factories/listings";
import { buildScreeningProfile, buildViewing } from "../../../test/factories/viewings";
import { confirmPicker } from "../../../test/fakeDeviceViews";
import { pressControl } from "../../../test/interactions";
import { renderScreen } from "../../../test/renderScreen";

const CHICAGO_LISTING = buildListing({ city: "Chicago, IL", timeZone: "America/Chicago" });
const SLOT = "2099-01-12T20:00:00.000Z";
const SLOT_TEXT = "Mon, Jan 12 · 2:00 PM CT";

function renderForm(api = {}) {
  return renderScreen(ViewingRequestFormScreen, {
    params: { listingId: "listing-1" },
    api: {
      "GET /listings/:id": CHICAGO_LISTING,
      "GET /screening": buildScreeningProfile(),
      ...api,
    },
  });
}

async function addSlot(slot = SLOT) {
  await pressControl(/Choose a time|Add another time/);
  await confirmPicker(new Date(slot));
}

async function sendRequest() {
  await addSlot();
  await fireEventAsync.changeText(screen.getByLabelText("Message"), "We have a dog.");
  await pressControl("Send request");
}

test("the picker opens in the listing's time zone", async () => {
  await renderForm();

  await pressControl("Choose a time");

  expect(screen.getByTestId("picker").props).toMatchObject({
    title: "Chicago time",
    timeZone: "America/Chicago",
  });
});

test("the picker's earliest time is still valid 10 minutes later", async () => {
  await renderForm();

  await pressControl("Choose a time");

  const { minimumDate } = screen.getByTestId("picker").props;
  expect(minimumDate - Date.now()).toBeGreaterThan(2 * HOUR_MS + 10 * MINUTE_MS);
});

test("a request has the profile's team size and no consent by default", async () => {
  const createRequest = jest.fn(() => NETWORK_FAILURE);
  await renderForm({ "POST /viewings": createRequest });

  await sendRequest();

  await screen.findByRole("alert");
  expect(createRequest.mock.calls[0][0].body).toEqual({
    listingId: "listing-1",
    slots: [SLOT],
    teamSize: 8,
    message: "We have a dog.",
    shareScreening: false,
  });
});

test("sending without a time asks for one", async () => {
  await renderForm();

  await pressControl("Send request");

  expect(await screen.findByText(/Add at least one time/)).toBeOnTheScreen();
});

test("a fourth time cannot be added", async () => {
  await renderForm();

  for (const day of [12, 13, 14]) await addSlot(`2099-01-${day}T20:00:00Z`);

  expect(screen.queryByRole("button", { name: "Add another time" })).toBeNull();
});

test("a time that is picked twice is listed once", async () => {
  await renderForm();

  await addSlot(SLOT);
  await addSlot(SLOT);

  expect(screen.getAllByText(SLOT_TEXT)).toHaveLength(1);
});

test("a time that overlaps an accepted viewing gets a warning", async () => {
  await renderForm({ "GET /viewings/overlaps": { overlappingSlots: [SLOT] } });

  await addSlot(SLOT);

  expect(await screen.findByText("Overlaps another viewing of yours")).toBeOnTheScreen();
});

test.each([
  ["a network failure", NETWORK_FAILURE, /Can't reach Floorlark/],
  ["a withdrawn listing", buildErrorResponse(409, "listing_unavailable"), /isn't available/],
  [
    "an invalid slot",
    buildErrorResponse(400, "validation_failed", { slots: "slot_too_far" }),
    /too far ahead/,
  ],
])("%s is explained, and the slots and message are kept", async (_name, failure, expectedText) => {
  await renderForm({ "POST /viewings": failure });

  await sendRequest();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByText(SLOT_TEXT)).toBeOnTheScreen();
  expect(screen.getByLabelText("Message")).toHaveDisplayValue("We have a dog.");
});

test("closing the form asks before it discards input", async () => {
  await renderForm();
  await addSlot();

  await pressControl("Close");

  expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
});

test("sending is disabled offline", async () => {
  const { device } = await renderForm();
  await screen.findByText("Send request");

  await device.setOnline(false);

  expect(screen.getByRole("button", { name: "Send request" })).toBeDisabled();
});

test("an open request replaces the form", async () => {
  const { id, status } = buildViewing();
  const listing = buildListing({ openViewingRequest: { id, status } });

  const { onNavigate } = await renderForm({ "GET /listings/:id": listing });

  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith("ViewingRequest", { requestId: id }));
});

test("a provider is told that the listing is their own", async () => {
  await renderForm({ "GET /listings/:id": buildListing({ allowedActions: ["edit"] }) });

  expect(await screen.findByText("This is your own listing.")).toBeOnTheScreen();
});
