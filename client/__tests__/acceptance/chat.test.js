import { act, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { connectChatSocket } from "../../../e2e/support/chatSocket";
import { createVerifiedListing } from "../../../e2e/support/listings";
import { launchApp, restartApp, setUpBackend } from "../../test/acceptance";
import { getTranscript, sendMessage } from "../../test/chatThread";
import { pressButton } from "../../test/interactions";

const backend = setUpBackend();

async function createParties() {
  const seeker = await backend.signUp({ displayName: "Maya Chen" });
  const provider = await backend.signUp({ displayName: "Daniel Reyes" });
  const moderator = await backend.signUpModerator();
  return { seeker, provider, listing: await createVerifiedListing({ provider, moderator }) };
}

function launchAppAt(url, user) {
  Linking.getInitialURL.mockResolvedValueOnce(url);
  return launchApp(backend, { user });
}

async function openListingChat({ seeker, listing }) {
  const device = await launchAppAt(`floorlark://listings/${listing.id}`, seeker);
  await pressButton("Chat");
  return device;
}

test("check 10: a message sent offline is queued, and reaches the provider on reconnect", async () => {
  const parties = await createParties();
  const providerSocket = await connectChatSocket(backend, parties.provider);
  const device = await openListingChat(parties);
  await device.setOnline(false);

  await sendMessage("Is there a bike room?");
  expect(screen.getByText("Queued")).toBeOnTheScreen();

  await device.setOnline(true);
  expect(await screen.findByText(/ · Sent$/)).toBeOnTheScreen();
  expect(await providerSocket.waitForEvent("message.new")).toMatchObject({
    body: "Is there a bike room?",
  });
});

test("messages queued offline are delivered once and in order after a restart", async () => {
  const device = await openListingChat(await createParties());
  await device.setOnline(false);
  for (const body of ["A", "B", "C"]) await sendMessage(body);
  Linking.getInitialURL.mockResolvedValueOnce("floorlark://inbox");

  await restartApp(device);
  await device.setOnline(true);
  await pressButton(/You: C/);
  await screen.findByText(/ · Sent$/);

  expect(getTranscript()).toEqual(["You: A", "You: B", "You: C"]);
});

test("the provider's Inbox shows a new message, and its badge clears once it is read", async () => {
  const { seeker, provider, listing } = await createParties();
  const seekerSocket = await connectChatSocket(backend, seeker);
  await launchAppAt("floorlark://inbox", provider);
  await screen.findByText("No chats yet");

  await act(() => seekerSocket.sendMessage({ listingId: listing.id }, "Are dogs welcome?"));
  expect(await screen.findByLabelText("Inbox, 1 new")).toBeOnTheScreen();

  await pressButton(/Are dogs welcome/);
  await screen.findByTestId("message-list");
  await pressButton("Back");
  expect(await screen.findByLabelText("Inbox")).toBeOnTheScreen();
});
