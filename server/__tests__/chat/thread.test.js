const { DAY_MS } = require("../../domain/time");
const { createChat, createChatParties } = require("../../test/factories/chat");
const { createMember, createModerator } = require("../../test/factories/profiles");
const { createViewing } = require("../../test/factories/viewings");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();
const PHONE = "+12125550123";

function requestThread(member, target) {
  return server.requestAs(member).get("/conversations/thread").query(target);
}

test("describes a thread before its first message", async () => {
  const { seeker, listing } = await createChatParties(server.context);

  const { body } = await requestThread(seeker, { listingId: listing.id }).expect(200);

  expect(body).toMatchObject({
    conversationId: null,
    listing: { id: listing.id },
    otherParty: { firstName: "Daniel" },
    restriction: null,
  });
});

test("finds the pair's conversation from a viewing request", async () => {
  const { seeker, provider, listing, conversation } = await createChat(server.context);
  const viewing = await createViewing(server.context, { listing, seeker });

  const { body } = await requestThread(provider, { viewingRequestId: viewing.id }).expect(200);

  expect(body).toMatchObject({
    conversationId: conversation.id,
    viewingRequest: { id: viewing.id, role: "provider", status: "pending" },
  });
});

test("shows a viewing request as expired before the expiry job has run", async () => {
  const { seeker, listing } = await createChat(server.context);
  await createViewing(server.context, { listing, seeker });
  server.clock.advanceTime(8 * DAY_MS);

  const { body } = await requestThread(seeker, { listingId: listing.id });

  expect(body.viewingRequest.status).toBe("expired");
});

test('names a deleted account "Deleted user" and restricts the thread', async () => {
  const { seeker, provider, conversation } = await createChat(server.context);
  await provider.update({ displayName: null, deletedAt: server.clock.now() });

  const { body } = await requestThread(seeker, { conversationId: conversation.id });

  expect(body).toMatchObject({
    otherParty: { firstName: "Deleted user" },
    restriction: "recipient_deleted",
  });
});

test.each([
  ["member", createMember],
  ["moderator", createModerator],
])("is not found for an unrelated %s", async (_, createCaller) => {
  const { conversation } = await createChat(server.context);

  await requestThread(await createCaller(server.context), {
    conversationId: conversation.id,
  }).expect(404);
});

describe("the phone number", () => {
  test.each([
    [true, PHONE],
    [false, null],
  ])("of a provider with showPhone=%s is %s", async (showPhone, expectedPhone) => {
    const { seeker, listing } = await createChat(server.context, { phone: PHONE, showPhone });

    const { body } = await requestThread(seeker, { listingId: listing.id });

    expect(body.phone).toBe(expectedPhone);
  });

  test("of a provider is hidden from a seeker whom they blocked", async () => {
    const { seeker, provider, listing } = await createChat(server.context, {
      phone: PHONE,
      showPhone: true,
    });
    await server.requestAs(provider).put(`/blocked-users/${seeker.id}`).expect(204);

    const { body } = await requestThread(seeker, { listingId: listing.id });

    expect(body).toMatchObject({
      phone: null,
      restriction: "user_blocked",
      blockedByCaller: false,
    });
  });

  test("of a seeker is never shown", async () => {
    const { seeker, provider, conversation } = await createChat(server.context);
    await seeker.update({ phone: PHONE, showPhone: true });

    const { body } = await requestThread(provider, { conversationId: conversation.id });

    expect(body.phone).toBeNull();
  });
});
