const {
  MESSAGE_RATE_LIMIT,
  NEW_CONVERSATION_RATE_LIMIT,
} = require("../../services/chat/messageSending");
const { consumeRateLimit } = require("../../services/rateLimits");
const { createChat, createMessage } = require("../../test/factories/chat");
const { createListing } = require("../../test/factories/listings");
const { connectSocket } = require("../../test/socketClient");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();

async function sendMessageAs(member, conversation) {
  const socket = await connectSocket(server, member);
  return socket.sendMessage({ conversationId: conversation.id });
}

function exhaustRateLimit(rule, member) {
  return consumeRateLimit(server.context, rule, member.id, { cost: rule.limit });
}

test.each(["seeker", "provider"])(
  "the %s cannot send after the seeker blocks the provider",
  async (role) => {
    const chat = await createChat(server.context);
    await server.requestAs(chat.seeker).put(`/blocked-users/${chat.provider.id}`).expect(204);

    const { payload } = await sendMessageAs(chat[role], chat.conversation);

    expect(payload.code).toBe("user_blocked");
  },
);

test.each([
  ["deletedAt", "recipient_deleted"],
  ["suspendedAt", "recipient_suspended"],
])("a message to an account with %s gets %s", async (attributeName, code) => {
  const { seeker, provider, conversation } = await createChat(server.context);
  await provider.update({ [attributeName]: server.clock.now() });

  const { payload } = await sendMessageAs(seeker, conversation);

  expect(payload.code).toBe(code);
});

test("a deleted account stores no message through a socket that is still open", async () => {
  const { seeker, conversation } = await createChat(server.context);
  await seeker.update({ deletedAt: server.clock.now() });

  await expect(
    createMessage(server.context, conversation, { sender: seeker }),
  ).rejects.toMatchObject({ code: "unauthenticated" });
});

test("a message over the account's rate limit gets rate_limited", async () => {
  const { seeker, conversation } = await createChat(server.context);
  server.clock.advanceTime(MESSAGE_RATE_LIMIT.windowMs);
  await exhaustRateLimit(MESSAGE_RATE_LIMIT, seeker);

  const { payload } = await sendMessageAs(seeker, conversation);

  expect(payload.code).toBe("rate_limited");
});

describe("at the limit on new conversations", () => {
  async function createChatAtLimit() {
    const chat = await createChat(server.context);
    server.clock.advanceTime(NEW_CONVERSATION_RATE_LIMIT.windowMs);
    await exhaustRateLimit(NEW_CONVERSATION_RATE_LIMIT, chat.seeker);
    return chat;
  }

  test("a first message gets rate_limited", async () => {
    const { seeker } = await createChatAtLimit();
    const otherListing = await createListing(server.context);
    const socket = await connectSocket(server, seeker);

    const { payload } = await socket.sendMessage({ listingId: otherListing.id });

    expect(payload.code).toBe("rate_limited");
  });

  test("existing threads still work", async () => {
    const { seeker, conversation } = await createChatAtLimit();

    expect(await sendMessageAs(seeker, conversation)).toMatchObject({ type: "message.ack" });
  });
});
