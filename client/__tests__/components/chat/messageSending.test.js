import { cleanupAsync, screen, userEvent } from "@testing-library/react-native";
import { NETWORK_FAILURE } from "../../../test/apiStub";
import {
  getTranscript,
  MESSAGES_ROUTE,
  renderThread,
  sendMessage,
  typeMessage,
} from "../../../test/chatThread";
import { buildMessage, CONVERSATION_ID, OTHER_PARTY, OWN_ID } from "../../../test/factories/chat";

jest.useFakeTimers();

const pressButton = async (name) => userEvent.press(await screen.findByRole("button", { name }));

/** Sends "Hello", and returns the stubs and the message as the server would store it. */
async function sendHello() {
  const { api, socket } = await renderThread();
  await sendMessage("Hello");
  const [{ clientId }] = socket.getPayloads("message.send");
  return {
    api,
    socket,
    message: buildMessage({ sequence: 2, senderId: OWN_ID, clientId, body: "Hello" }),
  };
}

test("sends the trimmed text and empties the composer", async () => {
  const { socket } = await renderThread();

  await sendMessage("  Hello \n");

  expect(socket.getPayloads("message.send")).toEqual([
    { conversationId: CONVERSATION_ID, clientId: expect.any(String), body: "Hello" },
  ]);
  expect(screen.getByLabelText("Message")).toHaveDisplayValue("");
});

test("shows a message as sending, then sent, then read", async () => {
  const { socket, message } = await sendHello();
  expect(screen.getByText("Sending")).toBeOnTheScreen();

  await socket.emitEvent("message.ack", message);
  expect(await screen.findByText(/ · Sent$/)).toBeOnTheScreen();

  await socket.emitEvent("message.read", {
    conversationId: CONVERSATION_ID,
    readerId: OTHER_PARTY.id,
    sequence: 2,
    readAt: message.sentAt,
  });
  expect(await screen.findByText(/ · Read$/)).toBeOnTheScreen();
});

test("shows a message as queued while offline", async () => {
  const { device } = await renderThread();
  await device.setOnline(false);

  await sendMessage("Hello");

  expect(screen.getByText("Queued")).toBeOnTheScreen();
  expect(screen.getByText("Offline. 1 message will send when you're back.")).toBeOnTheScreen();
});

test("shows a message once when it is delivered before its acknowledgement", async () => {
  const { socket, message } = await sendHello();

  await socket.emitEvent("message.new", message);
  await screen.findByText(/ · Sent$/);

  expect(getTranscript()).toEqual(["Daniel: Message 1", "You: Hello"]);
});

test("keeps showing an acknowledged message while earlier ones cannot be fetched", async () => {
  const { api, socket, message } = await sendHello();
  api[MESSAGES_ROUTE] = NETWORK_FAILURE;

  await socket.emitEvent("message.ack", { ...message, sequence: 3 });
  await screen.findByText(/ · Sent$/);

  expect(getTranscript()).toEqual(["Daniel: Message 1", "You: Hello"]);
});

describe("a rejected message", () => {
  async function sendRejectedMessage() {
    const { socket, message } = await sendHello();
    await socket.emitEvent("message.error", { clientId: message.clientId, code: "rate_limited" });
    return socket;
  }

  test("says why it was not sent", async () => {
    await sendRejectedMessage();

    expect(screen.getByRole("alert", { name: /^Not sent\. You've sent a lot/ })).toBeOnTheScreen();
  });

  test("is sent again, unchanged, on Retry", async () => {
    const socket = await sendRejectedMessage();

    await pressButton("Retry");

    const [firstAttempt, secondAttempt] = socket.getPayloads("message.send");
    expect(secondAttempt).toEqual(firstAttempt);
  });

  test("is removed after Delete is confirmed", async () => {
    await sendRejectedMessage();

    await pressButton("Delete");
    await pressButton("Delete message");

    expect(getTranscript()).toEqual(["Daniel: Message 1"]);
  });
});

describe("the composer", () => {
  test("disables Send for blank text", async () => {
    await renderThread();

    await typeMessage(" \n");

    expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
  });

  test("disables Send for 2,001 characters, and says why", async () => {
    await renderThread();

    await typeMessage("x".repeat(2001));

    expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
    expect(screen.getByText("Too long by 1 character")).toBeOnTheScreen();
  });

  test("accepts 2,000 emoji", async () => {
    await renderThread();

    await typeMessage("🐕".repeat(2000));

    expect(screen.getByRole("button", { name: "Send" })).toBeEnabled();
  });

  test("keeps its draft across a restart", async () => {
    await renderThread();
    await typeMessage("Is there a bike");

    await cleanupAsync();
    await renderThread();

    expect(await screen.findByDisplayValue("Is there a bike")).toBeOnTheScreen();
  });
});
