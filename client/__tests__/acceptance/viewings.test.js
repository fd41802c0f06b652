import { fireEvent, fireEventAsync, screen } from "@testing-library/react-native";
import { createVerifiedListing } from "../../../e2e/support/listings";
import { completeScreening, requestViewing } from "../../../e2e/support/viewings";
import { formatSlot } from "../../src/utils/slotFormat";
import { launchApp, setUpBackend } from "../../test/acceptance";
import { buildFutureDate } from "../../test/factories/viewings";
import { confirmPicker } from "../../test/fakeDeviceViews";
import { createFakeSocketServer } from "../../test/fakeSocket";
import { pressControl } from "../../test/interactions";

const backend = setUpBackend();
let listingCount = 0;

/** Maya, whose screening profile is complete by default, and Daniel with a verified listing. */
async function createParties({ hasScreening = true } = {}) {
  const seeker = await backend.signUp({ displayName: "Maya Chen" });
  const provider = await backend.signUp({ displayName: "Daniel Reyes" });
  const moderator = await backend.signUpModerator();
  listingCount += 1;
  const title = `Corner loft ${listingCount}A`;
  const listing = await createVerifiedListing({ provider, moderator }, { title });
  if (hasScreening) await completeScreening(seeker);
  return { seeker, provider, listing };
}

async function openListing(user, listing, deviceOverrides) {
  await launchApp(backend, { user, ...deviceOverrides });
  await fireEventAsync.press(await screen.findByText(listing.title));
  await screen.findByText("Daniel");
}

async function openViewings(user, segmentName) {
  await launchApp(backend, { user });
  await pressControl(/^Viewings/, "tab");
  await pressControl(segmentName, "tab");
}

// React warns about a response that arrives while an asynchronous act() is ending, so a press that
// starts a write is synchronous.
async function pressSubmitControl(name, role = "button") {
  fireEvent.press(await screen.findByRole(role, { name, busy: false, disabled: false }));
}

async function sendRequest({ hoursAhead }) {
  await pressControl("Choose a time");
  await confirmPicker(buildFutureDate(hoursAhead));
  await pressSubmitControl("Send request");
}

async function fillScreeningProfile() {
  const textsByLabel = {
    "Company name": "Fieldnote Studio",
    "Your role": "Founder",
    "Team size": "8",
    "Intended use": "Design work",
    "Monthly budget": "5,500",
    References: "0",
  };
  for (const [label, text] of Object.entries(textsByLabel)) {
    await fireEventAsync.changeText(await screen.findByLabelText(label), text);
  }
  await pressControl(/^Move-in date/);
  await confirmPicker("2099-03-01");
}

test("6. an incomplete screening profile blocks the form until it is completed", async () => {
  const { seeker, listing } = await createParties({ hasScreening: false });
  await openListing(seeker, listing);

  await pressControl("Request viewing");
  await screen.findByText("Complete your screening profile first");
  expect(screen.queryByText("Send request")).toBeNull();

  await pressControl("Complete profile");
  await fillScreeningProfile();
  await pressSubmitControl("Save and continue");
  expect(await screen.findByText("Send request")).toBeOnTheScreen();
});

test("7. a slot 1 hour ahead is refused, and one a day ahead is pending for both sides", async () => {
  const { seeker, provider, listing } = await createParties();
  await openListing(seeker, listing);
  await pressControl("Request viewing");

  await sendRequest({ hoursAhead: 1 });
  expect(await screen.findByText(/too soon/)).toBeOnTheScreen();

  await pressControl(/^Remove /);
  await sendRequest({ hoursAhead: 24 });
  expect(await screen.findByRole("button", { name: "Request sent" })).toBeOnTheScreen();

  await openViewings(seeker, "My viewings");
  expect(await screen.findByText("Pending")).toBeOnTheScreen();
  await openViewings(provider, /^Incoming/);
  expect(await screen.findByText("Needs your answer")).toBeOnTheScreen();
});

test("8. a second request on the same listing opens the existing one", async () => {
  const { seeker, listing } = await createParties();
  // With its socket down, the app learns of the first request only from the server's answer.
  await openListing(seeker, listing, { createWebSocket: createFakeSocketServer().createWebSocket });
  await pressControl("Request viewing");
  await screen.findByText("Send request");
  await requestViewing(seeker, listing, { message: "Sent from my other phone" });

  await sendRequest({ hoursAhead: 24 });

  expect(await screen.findByText("Sent from my other phone")).toBeOnTheScreen();
  expect((await seeker.api.get("/viewings?role=seeker")).items).toHaveLength(1);
});

test("9. an accepted slot shows in My viewings, and a notification arrives", async () => {
  const { seeker, provider, listing } = await createParties();
  const { slots } = await requestViewing(seeker, listing);
  await openViewings(provider, /^Incoming/);

  await pressSubmitControl(/^Accept /);
  await screen.findByText("Upcoming");

  await openViewings(seeker, "My viewings");
  expect(await screen.findByText("Accepted")).toBeOnTheScreen();
  expect(screen.getByText(formatSlot(slots[0], listing.timeZone))).toBeOnTheScreen();
  await pressControl(/^Notifications/);
  expect(await screen.findByText("Viewing accepted")).toBeOnTheScreen();
});

test("an accept shows a banner in the seeker's open app, which opens the request", async () => {
  const { seeker, provider, listing } = await createParties();
  const { id, slots } = await requestViewing(seeker, listing);
  await openViewings(seeker, "My viewings");
  await screen.findByText("Pending");

  await provider.api.patch(`/viewings/${id}`, { status: "accepted", chosenSlot: slots[0] });
  await pressControl(/^Viewing accepted\./);

  expect(await screen.findByText("Daniel will show you the space.")).toBeOnTheScreen();
});

test("11. after the seeker disables sharing, the provider sees Screening withheld", async () => {
  const { seeker, provider, listing } = await createParties();
  await requestViewing(seeker, listing, { shareScreening: true });
  await openViewings(seeker, "My viewings");
  await pressControl(/1 time proposed/);

  await pressSubmitControl(/^Share my screening profile/, "switch");
  await screen.findByRole("switch", { checked: false, disabled: false });

  await openViewings(provider, /^Incoming/);
  expect(await screen.findByText("Screening withheld")).toBeOnTheScreen();
  expect(screen.queryByText("Fieldnote Studio")).toBeNull();
});

test("12. archiving a listing cancels its pending request as Listing withdrawn", async () => {
  const { seeker, provider, listing } = await createParties();
  await requestViewing(seeker, listing);
  await launchApp(backend, { user: provider });
  await pressControl(/^Account/, "tab");
  await pressControl(/My listings/);

  await pressControl(`More actions for ${listing.title}`);
  await pressControl(/^Archive$/);
  await pressSubmitControl("Archive listing");
  await screen.findByText("1 listing archived");

  await openViewings(seeker, "My viewings");
  expect(await screen.findByText("Cancelled")).toBeOnTheScreen();
  expect(screen.getByText("Listing withdrawn")).toBeOnTheScreen();
});
