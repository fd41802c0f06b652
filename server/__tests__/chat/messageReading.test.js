const { validatePayload } = require("../../realtime/payloadValidation");
const { createChat, createMessage } = require("../../test/factories/chat");
const { createMember } = require("../../test/factories/profiles");
const { connectSocket } = require("../../test/socketClient");
const { START_TIME } = require("../../test/testClock");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();

async function markReadAs(member, payload) {
  const socket = await connectSocket(server, member);
  socket.sendEvent("read", payload);
  await socket.waitForEvent("message.read");
}

async function getUnreadCount(member) {
  const { body } = await server.requestAs(member).get("/conversations");
  return body.items[0].unreadCount;
}

test("clears the reader's unread count only", async () => {
  const { seeker, provider, conversation } = await createChat(server.context);
  await createMessage(server.context, conversation, { sender: provider });

  await markReadAs(provider, { conversationId: conversation.id });

  expect(await getUnreadCount(provider)).toBe(0);
  expect(await getUnreadCount(seeker)).toBe(1);
});

test("sets readAt on the other party's messages only", async () => {
  const { provider, conversation } = await createChat(server.context);
  await createMessage(server.context, conversation, { sender: provider });

  await markReadAs(provider, { conversationId: conversation.id });

  const { body } = await server
    .requestAs(provider)
    .get(`/conversations/${conversation.id}/messages`);
  expect(body.items.map(({ readAt }) => readAt)).toEqual([null, START_TIME]);
});

test("leaves the messages after the given sequence unread", async () => {
  const { seeker, provider, conversation } = await createChat(server.context);
  await createMessage(server.context, conversation, { sender: seeker });

  await markReadAs(provider, { conversationId: conversation.id, sequence: 1 });

  expect(await getUnreadCount(provider)).toBe(1);
});

test("sends message.read to the sender", async () => {
  const { seeker, provider, conversation } = await createChat(server.context);
  const seekerSocket = await connectSocket(server, seeker);

  await markReadAs(provider, { conversationId: conversation.id });

  const receipt = await seekerSocket.waitForEvent("message.read");
  expect(receipt).toMatchObject({
    conversationId: conversation.id,
    readerId: provider.id,
    sequence: 1,
  });
  expect(() => validatePayload("MessageReadPayload", receipt)).not.toThrow();
});

test("rejects another person's conversation as not found", async () => {
  const { conversation } = await createChat(server.context);
  const socket = await connectSocket(server, await createMember(server.context));

  socket.sendEvent("read", { conversationId: conversation.id });

  expect(await socket.waitForEvent("message.error")).toMatchObject({ code: "not_found" });
});
