import { StackActions } from "@react-navigation/native";
import { act, fireEventAsync, screen } from "@testing-library/react-native";
import { ChatButton } from "../../../src/components/chat/ChatButton";
import { ChatThreadScreen } from "../../../src/components/chat/ChatThreadScreen";
import { buildErrorResponse } from "../../../test/apiStub";
import { getTranscript, sendMessage, typeMessage } from "../../../test/chatThread";
import { buildMessage, buildThread } from "../../../test/factories/chat";
import { buildListing } from "../../../test/factories/listings";
import { createFakeSocketServer } from "../../../test/fakeSocket";
import { renderScreen } from "../../../test/renderScreen";

jest.useFakeTimers();

const listing = buildListing();

async function pressChat(options) {
  const stubs = await renderScreen(<ChatButton listing={listing} />, {
    screens: { ChatThread: ChatThreadScreen },
    ...options,
  });
  await fireEventAsync.press(await screen.findByRole("button", { name: "Chat" }));
  return stubs;
}

test("leads a guest to sign-in", async () => {
  const { onNavigate } = await pressChat({ profile: null });

  expect(onNavigate).toHaveBeenCalledWith("Welcome", undefined);
});

test("lets a seeker queue a first message while offline", async () => {
  await pressChat({ device: { isOnline: false } });

  await sendMessage("Hello");

  expect(screen.getByText("Queued")).toBeOnTheScreen();
});

test("puts a suggested question in the composer", async () => {
  await pressChat();

  await fireEventAsync.press(
    await screen.findByRole("button", { name: "What does the price include?" }),
  );

  expect(screen.getByLabelText("Message")).toHaveDisplayValue("What does the price include?");
});

test("keeps showing a first message when it creates the conversation", async () => {
  const server = createFakeSocketServer();
  await pressChat({ device: { createWebSocket: server.createWebSocket } });
  await act(async () => server.acceptConnection());
  await sendMessage("Hello");
  const [{ clientId }] = server.getPayloads("message.send");

  await act(async () => server.emitEvent("message.ack", buildMessage({ clientId })));

  expect(getTranscript()).toEqual(["You: Hello"]);
});

test("disables the composer when the server refuses the thread", async () => {
  await pressChat({ api: { "GET /conversations/thread": buildErrorResponse(403, "own_listing") } });

  await screen.findByText("This is your own listing.");

  expect(screen.getByLabelText("Message")).toBeDisabled();
});

test("discards a draft that a second screen of the same thread has sent", async () => {
  const { navigation } = await pressChat({ api: { "GET /conversations/thread": buildThread() } });
  await typeMessage("Hello");
  const pushAction = StackActions.push("ChatThread", { viewingRequestId: "viewing-1" });
  await act(async () => navigation.dispatch(pushAction));
  await sendMessage("Hello");

  await act(async () => navigation.goBack());

  expect(await screen.findByDisplayValue("")).toBeOnTheScreen();
});
