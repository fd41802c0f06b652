const { randomUUID } = require("node:crypto");
const { createChat, createChatParties } = require("../../test/factories/chat");
const { createListing } = require("../../test/factories/listings");
const { createMember } = require("../../test/factories/profiles");
const { createViewing } = require("../../test/factories/viewings");
const { connectSocket } = require("../../test/socketClient");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();

async function sendMessageAs(member, fields) {
  const socket = await connectSocket(server, member);
  return (await socket.sendMessage(fields)).payload;
}

test("a seeker's first message creates the conversation", async () => {
  const { seeker, provider, listing } = await createChatParties(server.context);

  const { conversationId } = await sendMessageAs(seeker, { listingId: listing.id });

  expect(await server.context.models.Conversation.findAll()).toMatchObject([
    { id: conversationId, listingId: listing.id, seekerId: seeker.id, providerId: provider.id },
  ]);
});

test("a provider starts a conversation from a viewing request", async () => {
  const { seeker, provider, listing } = await createChatParties(server.context);
  const viewing = await createViewing(server.context, { listing, seeker });

  await sendMessageAs(provider, { viewingRequestId: viewing.id, body: "Is 10 AM fine?" });

  const { body } = await server.requestAs(seeker).get("/conversations");
  expect(body.items).toMatchObject([{ unreadCount: 1, lastMessage: { body: "Is 10 AM fine?" } }]);
});

test("simultaneous first messages create one conversation", async () => {
  const { seeker, provider, listing } = await createChatParties(server.context);
  const viewing = await createViewing(server.context, { listing, seeker });
  const senders = [seeker, provider, seeker, provider];
  const sockets = await Promise.all(senders.map((sender) => connectSocket(server, sender)));

  await Promise.all(sockets.map((socket) => socket.sendMessage({ viewingRequestId: viewing.id })));

  expect(await server.context.models.Conversation.findAll()).toMatchObject([{ lastSequence: 4 }]);
});

test("a reused clientId creates no empty conversation for another listing", async () => {
  const { seeker, listing } = await createChatParties(server.context);
  const otherListing = await createListing(server.context);
  const clientId = randomUUID();

  await sendMessageAs(seeker, { listingId: listing.id, clientId });
  await sendMessageAs(seeker, { listingId: otherListing.id, clientId });

  expect(await server.context.models.Conversation.count()).toBe(1);
});

test("another person's viewing request is not found", async () => {
  const { seeker, listing } = await createChatParties(server.context);
  const viewing = await createViewing(server.context, { listing, seeker });

  const { code } = await sendMessageAs(await createMember(server.context), {
    viewingRequestId: viewing.id,
  });

  expect(code).toBe("not_found");
});

test("a provider cannot write to their own listing", async () => {
  const { provider, listing } = await createChatParties(server.context);

  expect(await sendMessageAs(provider, { listingId: listing.id })).toMatchObject({
    code: "own_listing",
  });
});

describe("while a listing is pending again", () => {
  test("a seeker cannot start a conversation", async () => {
    const { seeker, listing } = await createChatParties(server.context);
    await listing.update({ status: "pending" });

    expect(await sendMessageAs(seeker, { listingId: listing.id })).toMatchObject({
      code: "not_found",
    });
  });

  test("a viewing request starts no conversation", async () => {
    const { seeker, provider, listing } = await createChatParties(server.context);
    const viewing = await createViewing(server.context, { listing, seeker });
    await listing.update({ status: "pending" });

    expect(await sendMessageAs(provider, { viewingRequestId: viewing.id })).toMatchObject({
      code: "listing_unavailable",
    });
  });

  test("an existing conversation continues", async () => {
    const { seeker, listing, conversation } = await createChat(server.context);
    await listing.update({ status: "pending" });

    expect(await sendMessageAs(seeker, { listingId: listing.id })).toMatchObject({
      conversationId: conversation.id,
    });
  });
});
