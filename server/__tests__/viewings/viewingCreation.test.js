const { randomUUID } = require("node:crypto");
const { UniqueConstraintError } = require("sequelize");
const { DAY_MS } = require("../../domain/time");
const { createMember } = require("../../test/factories/profiles");
const {
  buildSlot,
  buildViewingInput,
  createViewing,
  createViewingParties,
  createViewingWithParties,
} = require("../../test/factories/viewings");
const { useTestServer } = require("../../test/testServer");
const { createViewingClient } = require("../../test/viewingClient");

const server = useTestServer();
const { declineViewing, getNotifications, postViewing } = createViewingClient(server);

function requestViewing(member, listing, overrides) {
  return postViewing(member, buildViewingInput(server.context, listing, overrides));
}

describe("a first request", () => {
  test("is pending, and withholds screening by default", async () => {
    const { seeker, listing } = await createViewingParties(server.context);

    const { body } = await requestViewing(seeker, listing).expect(201);

    expect(body).toMatchObject({ status: "pending", listingId: listing.id, shareScreening: false });
  });

  test("stores its slots in UTC, earliest first", async () => {
    const { seeker, listing } = await createViewingParties(server.context);
    const slots = ["2027-01-14T14:00:00-06:00", "2027-01-12T15:00:00Z"];

    const { body } = await requestViewing(seeker, listing, { slots });

    expect(body.slots).toEqual(["2027-01-12T15:00:00.000Z", "2027-01-14T20:00:00.000Z"]);
  });

  test.each([
    { hourCounts: [1], expectedCode: "slot_too_soon" },
    { hourCounts: [61 * 24], expectedCode: "slot_too_far" },
    { hourCounts: [24, 24], expectedCode: "slot_duplicate" },
    { hourCounts: [], expectedCode: "too_few" },
    { hourCounts: [24, 25, 26, 27], expectedCode: "too_many" },
  ])("with slots $hourCounts hours ahead gets $expectedCode", async (testCase) => {
    const { seeker, listing } = await createViewingParties(server.context);
    const slots = testCase.hourCounts.map((hourCount) => buildSlot(server.context, hourCount));

    const { body } = await requestViewing(seeker, listing, { slots }).expect(400);

    expect(body.fields).toEqual({ slots: testCase.expectedCode });
  });

  test("with a leap second as its slot is invalid", async () => {
    const { seeker, listing } = await createViewingParties(server.context);

    const { body } = await requestViewing(seeker, listing, { slots: ["2027-01-31T23:59:60Z"] });

    expect(body.fields).toEqual({ slots: "invalid" });
  });

  test("with a message over 500 characters is invalid", async () => {
    const { seeker, listing } = await createViewingParties(server.context);

    const { body } = await requestViewing(seeker, listing, { message: "a".repeat(501) });

    expect(body.fields).toEqual({ message: "too_long" });
  });

  test("needs a complete screening profile", async () => {
    const { listing } = await createViewingParties(server.context);

    const { body } = await requestViewing(await createMember(server.context), listing);

    expect(body.code).toBe("screening_incomplete");
  });

  test("is refused on the caller's own listing", async () => {
    const { provider, listing } = await createViewingParties(server.context);

    const { body } = await requestViewing(provider, listing).expect(403);

    expect(body.code).toBe("own_listing");
  });

  test.each(["pending", "archived"])("is refused on a listing that is %s again", async (status) => {
    const listingOverrides = { status, wasVerified: true };
    const { seeker, listing } = await createViewingParties(server.context, listingOverrides);

    const { body } = await requestViewing(seeker, listing).expect(409);

    expect(body.code).toBe("listing_unavailable");
  });

  test("does not reveal a listing that was never verified", async () => {
    const { seeker, listing } = await createViewingParties(server.context, { status: "pending" });

    await requestViewing(seeker, listing).expect(404);
  });

  test("is refused when the provider has blocked the seeker", async () => {
    const { seeker, provider, listing } = await createViewingParties(server.context);
    await server.requestAs(provider).put(`/blocked-users/${seeker.id}`).expect(204);

    const { body } = await requestViewing(seeker, listing).expect(403);

    expect(body.code).toBe("user_blocked");
  });
});

describe("a second request", () => {
  test.each(["pending", "accepted"])("returns the %s one", async (status) => {
    const { seeker, listing, viewing } = await createViewingWithParties(server.context, { status });

    const { body } = await requestViewing(seeker, listing).expect(200);

    expect(body.id).toBe(viewing.id);
  });

  test.each(["declined", "cancelled"])("is created after a %s one", async (status) => {
    const { seeker, listing } = await createViewingWithParties(server.context, { status });

    await requestViewing(seeker, listing).expect(201);
  });

  test.each(["pending", "accepted"])(
    "is created after the slot of a %s one has passed, before the job has run",
    async (status) => {
      const { seeker, listing } = await createViewingWithParties(server.context, { status });
      server.clock.advanceTime(2 * DAY_MS);

      await requestViewing(seeker, listing).expect(201);
    },
  );

  test("with the first one's Idempotency-Key creates nothing, even after a decline", async () => {
    const { seeker, provider, listing } = await createViewingParties(server.context);
    const key = randomUUID();
    const { body: viewing } = await requestViewing(seeker, listing).set("Idempotency-Key", key);
    await declineViewing(provider, viewing);

    const { body } = await requestViewing(seeker, listing).set("Idempotency-Key", key);

    expect(body.id).toBe(viewing.id);
  });

  test("is rejected by the database when inserted directly", async () => {
    const { seeker, listing } = await createViewingWithParties(server.context);

    const insertion = createViewing(server.context, { seeker, listing, status: "accepted" });

    await expect(insertion).rejects.toThrow(UniqueConstraintError);
  });
});

test("20 simultaneous requests from one seeker create one row and one notification", async () => {
  const { seeker, provider, listing } = await createViewingParties(server.context);

  const responses = await Promise.all(
    Array.from({ length: 20 }, () => requestViewing(seeker, listing)),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([...Array(19).fill(200), 201]);
  expect(await server.context.models.ViewingRequest.count()).toBe(1);
  expect((await getNotifications(provider)).body.items).toHaveLength(1);
});
