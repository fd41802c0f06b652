const { randomUUID } = require("node:crypto");
const { createListing } = require("../../test/factories/listings");
const { createModerator } = require("../../test/factories/profiles");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();
let moderator;

beforeEach(async () => {
  moderator = await createModerator(server.context);
});

const createPendingListing = (overrides) =>
  createListing(server.context, { status: "pending", ...overrides });

function postDecision(action, { id, revision }, body) {
  return server
    .requestAs(moderator)
    .post(`/moderation/${id}/${action}`)
    .send({ revision, ...body });
}

test("verifying a pending listing makes it visible to guests", async () => {
  const listing = await createPendingListing();

  const response = await postDecision("verify", listing).expect(200);

  expect(response.body.status).toBe("verified");
  await server.requestAsGuest().get(`/listings/${listing.id}`).expect(200);
});

test("rejecting stores the trimmed reason", async () => {
  const listing = await createPendingListing();

  const response = await postDecision("reject", listing, { reason: " Move the pin. " });

  expect(response.body).toMatchObject({ status: "rejected", rejectReason: "Move the pin." });
});

test.each([undefined, "", "   "])("rejecting with the reason %p is invalid", async (reason) => {
  const listing = await createPendingListing();

  const response = await postDecision("reject", listing, { reason }).expect(400);

  expect(response.body.fields).toHaveProperty("reason");
});

test("a decision on a listing requires a revision", async () => {
  const { id } = await createPendingListing();

  const response = await postDecision("verify", { id }).expect(400);

  expect(response.body.fields).toEqual({ revision: "required" });
});

test("a decision on a stale revision is refused", async () => {
  const { id } = await createPendingListing({ revision: 3 });

  const response = await postDecision("verify", { id, revision: 2 }).expect(409);

  expect(response.body.code).toBe("stale_revision");
});

test.each(["draft", "verified", "rejected", "archived"])(
  "a listing with status %s cannot be verified",
  async (status) => {
    const listing = await createListing(server.context, { status });

    const response = await postDecision("verify", listing).expect(409);

    expect(response.body.code).toBe("already_decided");
  },
);

test("one of two simultaneous decisions succeeds", async () => {
  const listing = await createPendingListing();

  const responses = await Promise.all([
    postDecision("verify", listing),
    postDecision("reject", listing, { reason: "Move the pin." }),
  ]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test("moderators cannot decide their own listing", async () => {
  const listing = await createPendingListing({ providerId: moderator.id });

  const response = await postDecision("verify", listing).expect(403);

  expect(response.body.code).toBe("own_item");
});

test("an unknown id gets 404", async () => {
  await postDecision("verify", { id: randomUUID(), revision: 1 }).expect(404);
});

test("the provider is notified of a verification", async () => {
  const listing = await createPendingListing();

  await postDecision("verify", listing);

  expect(await server.context.models.Notification.findAll({ raw: true })).toMatchObject([
    { userId: listing.providerId, title: "Your listing is live", targetId: listing.id },
  ]);
});

test("the rejection mail contains the reason", async () => {
  await postDecision("reject", await createPendingListing(), { reason: "Move the pin." });

  const [mail] = await server.deliverMail();

  expect(mail.text).toContain("Move the pin.");
});
