const { randomUUID } = require("node:crypto");
const { DAY_MS } = require("../../domain/time");
const { createConversation } = require("../../test/factories/chat");
const { createListing } = require("../../test/factories/listings");
const { createMember, createModerator } = require("../../test/factories/profiles");
const { createViewing } = require("../../test/factories/viewings");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();
const PHONE = "+12125550134";
let provider;
let seeker;

beforeEach(async () => {
  provider = await createMember(server.context, {
    displayName: "Daniel Reyes",
    phone: PHONE,
    showPhone: true,
  });
  seeker = await createMember(server.context);
});

const createOwnListing = (options) =>
  createListing(server.context, { providerId: provider.id, ...options });

function getListing(viewer, { id }) {
  return (viewer ? server.requestAs(viewer) : server.requestAsGuest()).get(`/listings/${id}`);
}

describe.each(["draft", "pending", "rejected", "archived"])("a %s listing", (status) => {
  test("is hidden from guests and other members", async () => {
    const listing = await createOwnListing({ status });

    await getListing(null, listing).expect(404);
    await getListing(seeker, listing).expect(404);
  });

  test("is visible to its provider and to moderators", async () => {
    const listing = await createOwnListing({ status });

    await getListing(provider, listing).expect(200);
    await getListing(await createModerator(server.context), listing).expect(200);
  });
});

test("an unknown id is not found", async () => {
  await getListing(null, { id: randomUUID() }).expect(404);
});

test("a malformed id is invalid", async () => {
  await getListing(null, { id: "42" }).expect(400);
});

test("a seeker does not receive the provider's private fields", async () => {
  const response = await getListing(seeker, await createOwnListing({ externalId: "4B" }));

  expect(response.body).not.toHaveProperty("externalId");
});

test("a seeker receives the provider's first name, rating and shown phone number", async () => {
  await provider.update({ ratingCount: 3, ratingSum: 14 });

  const response = await getListing(seeker, await createOwnListing());

  expect(response.body.provider).toEqual({
    id: provider.id,
    firstName: "Daniel",
    ratingCount: 3,
    ratingAverage: 4.7,
    phone: PHONE,
  });
});

test("a guest is offered Call without receiving the phone number", async () => {
  const { body } = await getListing(null, await createOwnListing());

  expect(body.allowedActions).toContain("call");
  expect(body.provider.phone).toBeNull();
});

test("a hidden phone number is withheld, and Call with it", async () => {
  await provider.update({ showPhone: false });

  const { body } = await getListing(seeker, await createOwnListing());

  expect(body.allowedActions).toEqual(["save", "request_viewing", "chat", "report"]);
  expect(body.provider.phone).toBeNull();
});

test("a blocked seeker has no way to contact the provider", async () => {
  await server.requestAs(provider).put(`/blocked-users/${seeker.id}`).expect(204);

  const { body } = await getListing(seeker, await createOwnListing());

  expect(body.allowedActions).toEqual(["save", "report"]);
  expect(body.provider.phone).toBeNull();
});

test("the provider is offered no seeker action", async () => {
  const { body } = await getListing(provider, await createOwnListing());

  expect(body.allowedActions).toEqual(["edit", "archive", "duplicate"]);
});

test("names the seeker's open viewing request", async () => {
  const listing = await createOwnListing();
  const { id } = await createViewing(server.context, { listing, seeker });

  const { body } = await getListing(seeker, listing);

  expect(body.openViewingRequest).toEqual({ id, status: "pending" });
});

test("omits a request that has expired", async () => {
  const listing = await createOwnListing();
  await createViewing(server.context, { listing, seeker });
  server.clock.advanceTime(8 * DAY_MS);

  const { body } = await getListing(seeker, listing);

  expect(body.openViewingRequest).toBeNull();
});

test("names the seeker's conversation", async () => {
  const listing = await createOwnListing();
  const { id } = await createConversation(server.context, { listing, seeker });

  const { body } = await getListing(seeker, listing);

  expect(body.conversationId).toBe(id);
});
