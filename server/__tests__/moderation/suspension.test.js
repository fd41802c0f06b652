const { createListing } = require("../../test/factories/listings");
const { createMember, createModerator } = require("../../test/factories/profiles");
const { createViewingWithParties } = require("../../test/factories/viewings");
const { connectSocket } = require("../../test/socketClient");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();
let moderator;

beforeEach(async () => {
  moderator = await createModerator(server.context);
});

function suspendAccount(id, reason = "Asked for money before a viewing.") {
  return server.requestAs(moderator).post(`/moderation/users/${id}/suspend`).send({ reason });
}

const restoreAccount = (id) => server.requestAs(moderator).post(`/moderation/users/${id}/restore`);

async function fetchBrowseIds(city) {
  const response = await server.requestAsGuest().get("/listings").query({ city }).expect(200);
  return response.body.items.map(({ id }) => id);
}

test("a suspended account's token stays revoked after the account is restored", async () => {
  const member = await createMember(server.context);

  await suspendAccount(member.id).expect(204);
  await restoreAccount(member.id).expect(204);

  await server.requestAs(member).get("/account").expect(401);
});

test("a suspension closes the account's sockets", async () => {
  const member = await createMember(server.context);
  const socket = await connectSocket(server, member);

  await suspendAccount(member.id);

  expect(await socket.waitForClose()).toBe(4401);
});

test("a suspension hides the account's listings from Browse", async () => {
  const { providerId, city } = await createListing(server.context);
  const otherListing = await createListing(server.context);

  await suspendAccount(providerId);

  expect(await fetchBrowseIds(city)).toEqual([otherListing.id]);
});

test("restoring an account returns its listings to Browse", async () => {
  const { id, providerId, city } = await createListing(server.context);
  await suspendAccount(providerId);

  await restoreAccount(providerId);

  expect(await fetchBrowseIds(city)).toEqual([id]);
});

test.each(["draft", "pending", "rejected", "archived"])(
  "a %s listing has the same status after suspension and restoration",
  async (status) => {
    const listing = await createListing(server.context, { status });

    await suspendAccount(listing.providerId);
    await restoreAccount(listing.providerId);

    expect((await listing.reload()).status).toBe(status);
  },
);

test("a verification during a suspension does not publish the listing", async () => {
  const listing = await createListing(server.context, { status: "pending" });
  const { id, revision } = listing;

  await Promise.all([
    server.requestAs(moderator).post(`/moderation/${id}/verify`).send({ revision }),
    suspendAccount(listing.providerId).expect(204),
  ]);

  expect((await listing.reload()).status).toBe("archived");
});

test.each([
  ["seeker", "provider"],
  ["provider", "seeker"],
])("suspending the %s cancels an accepted viewing and tells the %s", async (role, otherRole) => {
  const parties = await createViewingWithParties(server.context, { status: "accepted" });

  await suspendAccount(parties[role].id);

  const where = { userId: parties[otherRole].id, targetId: parties.viewing.id };
  expect((await parties.viewing.reload()).status).toBe("cancelled");
  expect(await server.context.models.Notification.count({ where })).toBe(1);
});

test("the reason is mailed even when notification mail is off", async () => {
  const member = await createMember(server.context, { notificationSettings: {} });

  await suspendAccount(member.id, "Sent spam.");

  expect(await server.deliverMail()).toMatchObject([
    { to: member.email, text: expect.stringContaining("Sent spam.") },
  ]);
});

test("an unconfirmed address gets no suspension mail", async () => {
  const member = await createMember(server.context, { emailConfirmedAt: null });

  await suspendAccount(member.id).expect(204);

  expect(await server.deliverMail()).toEqual([]);
});

test("suspended accounts are listed", async () => {
  const member = await createMember(server.context);
  await suspendAccount(member.id);

  const response = await server.requestAs(moderator).get("/moderation/suspended-users");

  expect(response.body.items).toMatchObject([{ id: member.id, displayName: "Maya Chen" }]);
});

test("the review of a suspended account has the reason and offers restore", async () => {
  const { id } = await createMember(server.context);
  await suspendAccount(id, "Sent spam.");

  const response = await server.requestAs(moderator).get(`/moderation/users/${id}`);

  expect(response.body).toMatchObject({
    account: { status: "suspended" },
    history: [{ action: "account_suspended", reason: "Sent spam." }],
    allowedActions: ["restore"],
  });
});

test("moderators cannot suspend themselves", async () => {
  await suspendAccount(moderator.id).expect(403);
});

test("another moderator cannot be suspended", async () => {
  await suspendAccount((await createModerator(server.context)).id).expect(409);
});

test("an account that was deleted during its suspension cannot be restored", async () => {
  const now = server.clock.now();
  const member = await createMember(server.context, { suspendedAt: now, deletedAt: now });

  await restoreAccount(member.id).expect(409);
});
