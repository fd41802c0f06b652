const { MINUTE_MS } = require("../../domain/time");
const { markMessagesRead } = require("../../services/chat/messageReading");
const { createChat, createConversation, createMessage } = require("../../test/factories/chat");
const { createListing } = require("../../test/factories/listings");
const { createMember } = require("../../test/factories/profiles");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();

async function fetchInbox(member, query = {}) {
  const { body } = await server.requestAs(member).get("/conversations").query(query).expect(200);
  return body;
}

/** Adds a conversation about another listing of `provider`, one minute later. */
async function createLaterConversation(provider) {
  server.clock.advanceTime(MINUTE_MS);
  return createConversation(server.context, {
    listing: await createListing(server.context, { providerId: provider.id }),
    seeker: await createMember(server.context),
  });
}

test("shows the listing, other party, last message and unread count", async () => {
  const { seeker, provider, listing, conversation } = await createChat(server.context);
  await createMessage(server.context, conversation, { sender: seeker, body: "We'd bring a dog." });

  expect((await fetchInbox(provider)).items).toMatchObject([
    {
      listing: { title: listing.title, thumbnailUrl: expect.any(String) },
      otherParty: { id: seeker.id, firstName: "Maya" },
      lastMessage: { body: "We'd bring a dog." },
      unreadCount: 2,
    },
  ]);
});

test("holds no conversation of other people", async () => {
  await createChat(server.context);

  expect((await fetchInbox(await createMember(server.context))).items).toEqual([]);
});

test("moves a conversation to the top when it gets a message", async () => {
  const { provider, conversation } = await createChat(server.context);
  const laterConversation = await createLaterConversation(provider);
  server.clock.advanceTime(MINUTE_MS);

  await createMessage(server.context, conversation, { sender: provider });

  expect((await fetchInbox(provider)).items).toMatchObject([
    { id: conversation.id },
    { id: laterConversation.id },
  ]);
});

test("continues from a cursor", async () => {
  const { provider, conversation } = await createChat(server.context);
  await createLaterConversation(provider);
  const { nextCursor } = await fetchInbox(provider, { limit: 1 });

  expect(await fetchInbox(provider, { limit: 1, cursor: nextCursor })).toMatchObject({
    items: [{ id: conversation.id }],
    nextCursor: null,
  });
});

test("filters by listing", async () => {
  const { provider, listing, conversation } = await createChat(server.context);
  await createLaterConversation(provider);

  expect((await fetchInbox(provider, { listingId: listing.id })).items).toMatchObject([
    { id: conversation.id },
  ]);
});

test("filters by unread", async () => {
  const { provider, conversation } = await createChat(server.context);
  const unreadConversation = await createLaterConversation(provider);
  await markMessagesRead(server.context, provider, { conversationId: conversation.id });

  expect((await fetchInbox(provider, { unread: true })).items).toMatchObject([
    { id: unreadConversation.id },
  ]);
});

test("shows the last verified title of a listing that is pending again", async () => {
  const { seeker, listing } = await createChat(server.context);
  const verifiedTitle = listing.title;
  await listing.update({ status: "pending", title: "Unreviewed title" });

  expect((await fetchInbox(seeker)).items).toMatchObject([
    { listing: { title: verifiedTitle, availability: "updating" } },
  ]);
});

test("the summary counts conversations, not messages", async () => {
  const { seeker, provider, conversation } = await createChat(server.context);
  await createMessage(server.context, conversation, { sender: seeker });
  await createLaterConversation(provider);

  await server
    .requestAs(provider)
    .get("/conversations/summary")
    .expect(200, { unreadConversationCount: 2 });
});

test("the listing filter offers the caller's own listings that have conversations", async () => {
  const { provider, listing } = await createChat(server.context);
  await createListing(server.context, { providerId: provider.id });
  await createChat(server.context);

  const { body } = await server.requestAs(provider).get("/conversations/listings").expect(200);

  expect(body.items).toMatchObject([{ id: listing.id }]);
});
