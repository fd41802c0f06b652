const { randomUUID } = require("node:crypto");
const { createChat } = require("../../test/factories/chat");
const { createMember } = require("../../test/factories/profiles");
const {
  buildViewingInput,
  createViewing,
  createViewingParties,
  createViewingWithParties,
} = require("../../test/factories/viewings");
const { connectSocket } = require("../../test/socketClient");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();

const blockUser = (blocker, { id }) => server.requestAs(blocker).put(`/blocked-users/${id}`);
const unblockUser = (blocker, { id }) => server.requestAs(blocker).delete(`/blocked-users/${id}`);

async function fetchBlockedUsers(member) {
  return (await server.requestAs(member).get("/blocked-users").expect(200)).body.items;
}

function requestViewing({ seeker, listing }) {
  return server
    .requestAs(seeker)
    .post("/viewings")
    .send(buildViewingInput(server.context, listing));
}

describe.each([
  ["seeker", "provider"],
  ["provider", "seeker"],
])("when the %s blocks the %s", (blockerRole, blockedRole) => {
  const blockParty = (parties) => blockUser(parties[blockerRole], parties[blockedRole]).expect(204);

  test("a viewing request is refused", async () => {
    const parties = await createViewingParties(server.context);
    await blockParty(parties);

    const response = await requestViewing(parties).expect(403);

    expect(response.body.code).toBe("user_blocked");
  });

  test("the seeker's message is refused", async () => {
    const parties = await createChat(server.context);
    const socket = await connectSocket(server, parties.seeker);
    await blockParty(parties);

    await socket.sendMessage({ conversationId: parties.conversation.id, body: "Hello?" });

    expect(await socket.waitForEvent("message.error")).toMatchObject({ code: "user_blocked" });
  });

  test("their accepted viewing is cancelled", async () => {
    const parties = await createViewingWithParties(server.context, { status: "accepted" });

    await blockParty(parties);

    expect((await parties.viewing.reload()).status).toBe("cancelled");
  });
});

test("the blocked user is told of the cancellation but not of the block", async () => {
  const { seeker, provider } = await createViewingWithParties(server.context);

  await blockUser(provider, seeker);

  expect(await server.context.models.Notification.findAll({ raw: true })).toMatchObject([
    { userId: seeker.id, body: expect.not.stringMatching(/block/i) },
  ]);
});

test("a block leaves other seekers' viewings open", async () => {
  const { seeker, provider, listing } = await createViewingParties(server.context);
  const otherViewing = await createViewing(server.context, { listing });

  await blockUser(provider, seeker);

  expect((await otherViewing.reload()).status).toBe("pending");
});

test("a request made during a block does not stay open", async () => {
  const parties = await createViewingParties(server.context);

  await Promise.all([requestViewing(parties), blockUser(parties.provider, parties.seeker)]);

  const where = { status: "pending" };
  expect(await server.context.models.ViewingRequest.count({ where })).toBe(0);
});

test("blocking twice lists the user once", async () => {
  const { seeker, provider } = await createViewingParties(server.context);

  await blockUser(seeker, provider).expect(204);
  await blockUser(seeker, provider).expect(204);

  expect(await fetchBlockedUsers(seeker)).toMatchObject([{ id: provider.id, firstName: "Daniel" }]);
});

test("the list does not reveal who has blocked the caller", async () => {
  const { seeker, provider } = await createViewingParties(server.context);

  await blockUser(seeker, provider);

  expect(await fetchBlockedUsers(provider)).toEqual([]);
});

test("unblocking allows requests again", async () => {
  const parties = await createViewingParties(server.context);
  await blockUser(parties.provider, parties.seeker);

  await unblockUser(parties.provider, parties.seeker).expect(204);

  await requestViewing(parties).expect(201);
});

test("the blocked user cannot remove the block", async () => {
  const parties = await createViewingParties(server.context);
  await blockUser(parties.provider, parties.seeker);

  await unblockUser(parties.seeker, parties.provider);

  await requestViewing(parties).expect(403);
});

test("members cannot block themselves", async () => {
  const member = await createMember(server.context);

  await blockUser(member, member).expect(403);
});

test("an unknown user is not found", async () => {
  await blockUser(await createMember(server.context), { id: randomUUID() }).expect(404);
});
