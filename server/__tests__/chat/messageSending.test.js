const { randomUUID } = require("node:crypto");
const { ConnectionError } = require("sequelize");
const { validatePayload } = require("../../realtime/payloadValidation");
const { createChat, createMessage } = require("../../test/factories/chat");
const { createMember } = require("../../test/factories/profiles");
const { connectSocket } = require("../../test/socketClient");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();

/** Returns a chat, the seeker's socket, and a function that sends on it to the conversation. */
async function connectSeeker() {
  const chat = await createChat(server.context);
  const socket = await connectSocket(server, chat.seeker);
  const sendMessage = (fields) =>
    socket.sendMessage({ conversationId: chat.conversation.id, ...fields });
  return { ...chat, socket, sendMessage };
}

const waitForBody = (socket, expectedBody) =>
  socket.waitForEvent("message.new", ({ body }) => body === expectedBody);

/** Makes NOTIFY fail as on a lost connection, and returns the Jest spy. */
function mockNotifyFailure() {
  const { queryPrepared } = server.context;
  return jest.spyOn(server.context, "queryPrepared").mockImplementation(async (sql, values) => {
    if (sql.includes("pg_notify")) throw new ConnectionError(new Error("Connection terminated"));
    return queryPrepared(sql, values);
  });
}

test("acknowledges a message with the id of its committed row", async () => {
  const { sendMessage } = await connectSeeker();

  const { payload } = await sendMessage({ body: "We'd bring a dog." });

  expect(await server.context.models.Message.findByPk(payload.id)).toMatchObject({
    body: "We'd bring a dog.",
  });
});

test("sends message.ack and message.new as the contract describes them", async () => {
  const { socket, sendMessage } = await connectSeeker();

  const ack = await sendMessage({ body: "Hello" });
  const message = await waitForBody(socket, "Hello");

  expect(() => validatePayload("MessageAckPayload", ack.payload)).not.toThrow();
  expect(() => validatePayload("Message", message)).not.toThrow();
});

test.each(["provider", "seeker"])(
  "delivers a message to another device of the %s",
  async (role) => {
    const chat = await connectSeeker();
    const otherSocket = await connectSocket(server, chat[role]);

    const { payload } = await chat.sendMessage({ body: "Hello" });

    expect(await waitForBody(otherSocket, "Hello")).toMatchObject({
      id: payload.id,
      senderId: chat.seeker.id,
    });
  },
);

test("delivers 200 messages sent at once in their order", async () => {
  const { provider, sendMessage } = await connectSeeker();
  const providerSocket = await connectSocket(server, provider);
  const bodies = Array.from({ length: 200 }, (_, index) => `Message ${index}`);

  await Promise.all(bodies.map((body) => sendMessage({ body })));
  await waitForBody(providerSocket, bodies.at(-1));

  expect(
    providerSocket
      .getPayloads("message.new")
      .map(({ body }) => body)
      .slice(-200),
  ).toEqual(bodies);
});

test("gives simultaneous messages of both parties consecutive sequences", async () => {
  const { seeker, provider, conversation } = await createChat(server.context);
  const senders = [seeker, provider, seeker, provider, seeker, provider];

  const messages = await Promise.all(
    senders.map((sender) => createMessage(server.context, conversation, { sender })),
  );

  expect(messages.map(({ sequence }) => sequence).sort()).toEqual([2, 3, 4, 5, 6, 7]);
});

test("delivers a body of 2,000 emoji", async () => {
  const { socket, sendMessage } = await connectSeeker();
  const body = "🐕".repeat(2000);

  await sendMessage({ body });

  expect(await waitForBody(socket, body)).toMatchObject({ sequence: 2 });
});

test.each([
  ["an empty body", { body: "" }],
  ["a blank body", { body: " \n " }],
  ["a body of 2,001 characters", { body: "x".repeat(2001) }],
  ["a NUL character", { body: "a\0b" }],
  ["a body that is not a string", { body: 5 }],
  ["a clientId that is not a UUID", { clientId: "1" }],
  ["no target", { conversationId: undefined }],
  ["two targets", { listingId: randomUUID() }],
])("rejects a message with %s", async (_, fields) => {
  const { sendMessage } = await connectSeeker();

  expect(await sendMessage(fields)).toMatchObject({
    type: "message.error",
    payload: { code: "validation_failed" },
  });
});

test("rejects a message to another person's conversation as not found", async () => {
  const { conversation } = await createChat(server.context);
  const socket = await connectSocket(server, await createMember(server.context));

  const { payload } = await socket.sendMessage({ conversationId: conversation.id });

  expect(payload.code).toBe("not_found");
});

describe("a message that is sent again with the same clientId", () => {
  const clientId = randomUUID();

  test("gets the original acknowledgement and uses no sequence", async () => {
    const { sendMessage } = await connectSeeker();
    const originalAck = await sendMessage({ clientId });

    expect(await sendMessage({ clientId })).toEqual(originalAck);
    expect((await sendMessage()).payload.sequence).toBe(3);
  });

  test("is delivered once", async () => {
    const { socket, sendMessage } = await connectSeeker();

    await sendMessage({ clientId });
    await sendMessage({ clientId });
    await sendMessage({ body: "Last" });
    await waitForBody(socket, "Last");

    expect(
      socket.getPayloads("message.new").filter((message) => message.clientId === clientId),
    ).toHaveLength(1);
  });

  test("is delivered if the original was stored but not published", async () => {
    const { seeker, provider, conversation, socket } = await connectSeeker();
    const providerSocket = await connectSocket(server, provider);
    const message = { conversationId: conversation.id, clientId, body: "Hello" };
    const notifyFailure = mockNotifyFailure();
    socket.sendEvent("message.send", message);
    await socket.waitForClose().finally(() => notifyFailure.mockRestore());

    const newSocket = await connectSocket(server, seeker);
    await newSocket.sendMessage(message);

    expect(await waitForBody(providerSocket, "Hello")).toMatchObject({ sequence: 2 });
  });

  test("is acknowledged although the recipient has blocked the sender since", async () => {
    const { seeker, provider, sendMessage } = await connectSeeker();
    const originalAck = await sendMessage({ clientId });
    await server.requestAs(provider).put(`/blocked-users/${seeker.id}`).expect(204);

    expect(await sendMessage({ clientId })).toEqual(originalAck);
  });

  test("is a new message when its sender differs", async () => {
    const { provider, conversation, sendMessage } = await connectSeeker();
    const providerSocket = await connectSocket(server, provider);
    await sendMessage({ clientId });

    const { payload } = await providerSocket.sendMessage({
      conversationId: conversation.id,
      clientId,
    });

    expect(payload.sequence).toBe(3);
  });
});
