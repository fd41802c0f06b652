const fc = require("fast-check");
const { DAY_MS, MINUTE_MS } = require("../../domain/time");
const alertsJob = require("../../services/cron/savedSearchAlertsJob");
const { createListing } = require("../../test/factories/listings");
const { createMember } = require("../../test/factories/profiles");
const { createListings, saveSearch } = require("../../test/factories/search");
const { filterListings, listingArbitrary, queryArbitrary } = require("../../test/searchModel");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();

const runAlerts = () => alertsJob.run(server.context);

async function createSubscriber(profileOverrides) {
  const seeker = await createMember(server.context, profileOverrides);
  const savedSearch = await saveSearch(server.context, seeker, { name: "Team space" });
  server.clock.advanceTime(MINUTE_MS);
  return { seeker, savedSearch };
}

async function announceListing(overrides) {
  const listing = await createListing(server.context, overrides);
  await runAlerts();
  return listing;
}

async function listNotifications(member) {
  return (await server.requestAs(member).get("/notifications").expect(200)).body.items;
}

describe("notifications", () => {
  test("announce a new match and open its saved search", async () => {
    const { seeker, savedSearch } = await createSubscriber();

    await announceListing({ title: "Corner loft" });

    expect(await listNotifications(seeker)).toMatchObject([
      {
        title: "1 new space for “Team space”",
        body: "Corner loft · $5,200 / month",
        target: { type: "savedSearch", id: savedSearch.id },
      },
    ]);
  });

  test("count the same matches as Browse, for random searches", async () => {
    server.clock.setTime("2026-12-01");
    const searches = [];
    for (const filter of fc.sample(queryArbitrary, { seed: 1, numRuns: 120 })) {
      searches.push(
        await saveSearch(server.context, await createMember(server.context), { filter }),
      );
    }
    const listings = await createListings(
      server.context,
      fc.sample(listingArbitrary, { seed: 1, numRuns: 40 }),
    );

    await runAlerts();

    const notifications = await server.context.models.Notification.findAll();
    const countsById = new Map(
      notifications.map(({ targetId, title }) => [targetId, parseInt(title)]),
    );
    expect(searches.map(({ id }) => countsById.get(id) ?? 0)).toEqual(
      searches.map(({ filter }) => filterListings(listings, filter).length),
    );
  });

  test("do not announce a listing that was verified before the search was saved", async () => {
    await createListing(server.context);
    const { seeker } = await createSubscriber();

    await runAlerts();

    expect(await listNotifications(seeker)).toEqual([]);
  });

  test("do not announce a re-verified listing again", async () => {
    const { seeker } = await createSubscriber();
    const listing = await announceListing();
    await listing.update({ status: "pending" });
    server.clock.advanceTime(DAY_MS);

    await listing.update({ status: "verified", verifiedAt: server.clock.now() });
    await runAlerts();

    expect(await listNotifications(seeker)).toHaveLength(1);
  });

  test("wait for a listing that returned to review before the run", async () => {
    const { seeker } = await createSubscriber();
    const listing = await announceListing({
      status: "pending",
      wasVerified: true,
      title: "Unverified",
    });

    await listing.update({ status: "verified", title: "Corner loft" });
    await runAlerts();

    expect(await listNotifications(seeker)).toMatchObject([
      { body: "Corner loft · $5,200 / month" },
    ]);
  });

  test("include a verification that commits after a later one was announced", async () => {
    const { seeker } = await createSubscriber();
    const listing = await createListing(server.context, { status: "pending" });

    await server.context.sequelize.transaction(async (transaction) => {
      await listing.update(
        { status: "verified", firstVerifiedAt: server.clock.now() },
        { transaction },
      );
      server.clock.advanceTime(MINUTE_MS);
      await announceListing();
    });
    await runAlerts();

    expect(await listNotifications(seeker)).toHaveLength(2);
  });

  test("are not sent for a muted search", async () => {
    const { seeker, savedSearch } = await createSubscriber();
    await savedSearch.update({ muted: true });

    await announceListing();

    expect(await listNotifications(seeker)).toEqual([]);
  });

  test("are sent once by simultaneous runs", async () => {
    const { seeker } = await createSubscriber();
    await createListing(server.context);

    await Promise.all([runAlerts(), runAlerts(), runAlerts()]);

    expect(await listNotifications(seeker)).toHaveLength(1);
  });
});

describe("mail", () => {
  async function deliverMailAfter(durationMs) {
    server.clock.advanceTime(durationMs);
    await Promise.all([runAlerts(), runAlerts()]);
    return server.deliverMail();
  }

  test("covers all of a member's searches in one message", async () => {
    const { seeker } = await createSubscriber();
    await saveSearch(server.context, seeker, { filter: { city: "Austin, TX" } });
    server.clock.advanceTime(MINUTE_MS);
    await createListings(server.context, [{ city: "New York, NY" }, { city: "Austin, TX" }]);

    await runAlerts();

    expect(await server.deliverMail()).toMatchObject([
      { to: seeker.email, subject: "2 new spaces for your saved searches" },
    ]);
  });

  test("is sent at most once a day", async () => {
    await createSubscriber();
    await announceListing();
    await announceListing();

    expect(await deliverMailAfter(DAY_MS - 1)).toHaveLength(1);
  });

  test("carries the matches of that day on the next", async () => {
    await createSubscriber();
    await announceListing({ title: "Morning loft" });
    await announceListing({ title: "Evening studio" });

    const [, ...laterMails] = await deliverMailAfter(DAY_MS);

    expect(laterMails).toMatchObject([
      {
        subject: "1 new space for your saved search",
        text: expect.stringContaining("Evening studio"),
      },
    ]);
  });

  test("leaves out a match that has left Browse since", async () => {
    await createSubscriber();
    await announceListing();
    const listing = await announceListing();

    await listing.update({ status: "pending" });

    expect(await deliverMailAfter(DAY_MS)).toHaveLength(1);
  });

  test("leaves out matches that the member has opened", async () => {
    const { seeker, savedSearch } = await createSubscriber();
    await announceListing();
    await announceListing();

    await server.requestAs(seeker).post(`/saved-searches/${savedSearch.id}/open`);

    expect(await deliverMailAfter(DAY_MS)).toHaveLength(1);
  });

  test("follows the member's notification settings", async () => {
    await createSubscriber({ notificationSettings: { savedSearches: false } });

    await announceListing();

    expect(await server.deliverMail()).toEqual([]);
  });
});
