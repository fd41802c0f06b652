import { act, screen, userEvent } from "@testing-library/react-native";
import { NETWORK_FAILURE } from "../../../test/apiStub";
import { getTranscript, MESSAGES_ROUTE, renderThread } from "../../../test/chatThread";
import {
  buildMessage,
  buildMessagePage,
  CONVERSATION_ID,
  OWN_ID,
} from "../../../test/factories/chat";
import { setAppState } from "../../../test/renderWithSocket";

jest.useFakeTimers();

const buildTranscript = (sequences) => sequences.map((sequence) => `Daniel: Message ${sequence}`);

test("shows a message once when its event repeats", async () => {
  const { socket } = await renderThread();

  await socket.emitEvent("message.new", buildMessage({ sequence: 2 }));
  await socket.emitEvent("message.new", buildMessage({ sequence: 2 }));
  await screen.findByText("Message 2");

  expect(getTranscript()).toEqual(buildTranscript([1, 2]));
});

test("shows a message that the account sent from another device", async () => {
  const { socket } = await renderThread();

  await socket.emitEvent("message.new", buildMessage({ sequence: 2, senderId: OWN_ID }));

  expect(await screen.findByRole("button", { name: /^You: Message 2/ })).toBeOnTheScreen();
});

test("fetches the messages that an event skipped", async () => {
  const { api, socket } = await renderThread();
  api[MESSAGES_ROUTE] = buildMessagePage([3, 2, 1]);

  await socket.emitEvent("message.new", buildMessage({ sequence: 3 }));
  await screen.findByText("Message 3");

  expect(getTranscript()).toEqual(buildTranscript([1, 2, 3]));
});

test("fetches the messages that arrived while the socket was closed", async () => {
  const { api, socket } = await renderThread();
  await setAppState("background");
  await setAppState("active");
  api[MESSAGES_ROUTE] = buildMessagePage([2, 1]);

  await socket.acceptConnection();

  expect(await screen.findByText("Message 2")).toBeOnTheScreen();
});

test("fetches missed messages again after that request fails", async () => {
  const { api, socket } = await renderThread();
  api[MESSAGES_ROUTE] = jest
    .fn(() => buildMessagePage([3, 2, 1]))
    .mockReturnValueOnce(NETWORK_FAILURE);

  await socket.emitEvent("message.new", buildMessage({ sequence: 3 }));

  expect(await screen.findByText("Message 2")).toBeOnTheScreen();
});

test("keeps a message that arrives while earlier ones are loading", async () => {
  let resolveEarlierPage;
  const earlierPage = new Promise((resolve) => {
    resolveEarlierPage = resolve;
  });
  const { socket } = await renderThread({
    api: {
      [MESSAGES_ROUTE]: ({ query }) =>
        query.cursor ? earlierPage : buildMessagePage([2], "cursor-1"),
    },
  });
  await userEvent.press(await screen.findByRole("button", { name: "Show earlier messages" }));

  await socket.emitEvent("message.new", buildMessage({ sequence: 3 }));
  await act(async () => resolveEarlierPage(buildMessagePage([1])));
  await screen.findByText("Message 1");

  expect(getTranscript()).toEqual(buildTranscript([1, 2, 3]));
});

describe("read receipts", () => {
  test("name the last message that the user has seen", async () => {
    const { socket } = await renderThread({ messages: buildMessagePage([2, 1]).items });

    expect(socket.getPayloads("read")).toEqual([{ conversationId: CONVERSATION_ID, sequence: 2 }]);
  });

  test("do not cover a message that has not loaded", async () => {
    const { api, socket } = await renderThread({ messages: [buildMessage({ senderId: OWN_ID })] });
    api[MESSAGES_ROUTE] = NETWORK_FAILURE;

    await socket.emitEvent("message.new", buildMessage({ sequence: 3 }));
    await screen.findByText("Message 3");

    expect(socket.getPayloads("read")).toEqual([]);
  });

  test("wait until the app is in the foreground", async () => {
    const { socket } = await renderThread({ messages: [buildMessage({ senderId: OWN_ID })] });
    await setAppState("background");
    await socket.emitEvent("message.new", buildMessage({ sequence: 2 }));
    await screen.findByText("Message 2");
    expect(socket.getPayloads("read")).toEqual([]);

    await setAppState("active");
    await socket.acceptConnection();

    expect(socket.getPayloads("read").at(-1)).toMatchObject({ sequence: 2 });
  });
});
