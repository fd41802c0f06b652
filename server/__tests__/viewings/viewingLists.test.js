const { DAY_MS } = require("../../domain/time");
const { createListing } = require("../../test/factories/listings");
const { createSeeker } = require("../../test/factories/screening");
const {
  buildSlot,
  createViewing,
  createViewingParties,
  createViewingWithParties,
} = require("../../test/factories/viewings");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();

async function listViewings(member, query) {
  return (await server.requestAs(member).get("/viewings").query(query).expect(200)).body;
}

async function createViewings(statuses, options) {
  for (const status of statuses) await createViewing(server.context, { ...options, status });
}

const listStatuses = (page) => page.items.map(({ status }) => status);

describe("GET /viewings", () => {
  test("gives a seeker accepted, then pending, then closed requests", async () => {
    const seeker = await createSeeker(server.context);
    await createViewings(["declined", "pending", "accepted"], { seeker });

    const page = await listViewings(seeker, { role: "seeker" });

    expect(listStatuses(page)).toEqual(["accepted", "pending", "declined"]);
  });

  test("gives a provider pending, then accepted, then closed requests", async () => {
    const { provider, listing } = await createViewingParties(server.context);
    await createViewings(["declined", "accepted", "pending"], { listing });

    const page = await listViewings(provider, { role: "provider" });

    expect(listStatuses(page)).toEqual(["pending", "accepted", "declined"]);
  });

  test("lists an expired request as closed before the job has run", async () => {
    const { provider, listing } = await createViewingWithParties(server.context);
    server.clock.advanceTime(2 * DAY_MS);
    await createViewings(["accepted"], { listing });

    const page = await listViewings(provider, { role: "provider" });

    expect(listStatuses(page)).toEqual(["accepted", "expired"]);
  });

  test("keeps the two roles of one account apart", async () => {
    const { seeker, viewing: sentViewing } = await createViewingWithParties(server.context);
    const listing = await createListing(server.context, { providerId: seeker.id });
    await createViewing(server.context, { listing });

    const page = await listViewings(seeker, { role: "seeker" });

    expect(page.items).toMatchObject([{ id: sentViewing.id }]);
  });

  test.each([1, 2, 3, 6])("pages of %i hold every request once, in order", async (limit) => {
    const { provider, listing } = await createViewingParties(server.context);
    const statuses = ["pending", "pending", "pending", "accepted", "declined", "completed"];
    await createViewings(statuses, { listing });
    const expectedPage = await listViewings(provider, { role: "provider" });

    const pages = [];
    do {
      const cursor = pages.at(-1)?.nextCursor;
      pages.push(await listViewings(provider, { role: "provider", limit, cursor }));
    } while (pages.at(-1).nextCursor);

    expect(pages.flatMap(({ items }) => items)).toEqual(expectedPage.items);
    expect(pages).toHaveLength(statuses.length / limit);
  });

  test("refuses a malformed cursor", async () => {
    const seeker = await createSeeker(server.context);

    const { body } = await server.requestAs(seeker).get("/viewings?cursor=abc").expect(400);

    expect(body.fields).toEqual({ cursor: "invalid" });
  });
});

describe("GET /viewings/summary", () => {
  test("counts the pending requests that the caller received", async () => {
    const { provider, listing } = await createViewingParties(server.context);
    await createViewings(["pending", "pending", "accepted", "declined"], { listing });

    const { body } = await server.requestAs(provider).get("/viewings/summary");

    const nextExpiryAt = buildSlot(server.context, 24).toISOString();
    expect(body).toEqual({ unansweredCount: 2, nextExpiryAt });
  });

  test("stops counting an unopened request when it expires", async () => {
    const { provider } = await createViewingWithParties(server.context);
    server.clock.advanceTime(DAY_MS);

    const { body } = await server.requestAs(provider).get("/viewings/summary");

    expect(body).toEqual({ unansweredCount: 0, nextExpiryAt: null });
  });
});
