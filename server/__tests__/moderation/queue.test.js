const { MINUTE_MS } = require("../../domain/time");
const { createListing } = require("../../test/factories/listings");
const { createUserReport } = require("../../test/factories/moderation");
const { createMember, createModerator } = require("../../test/factories/profiles");
const { createCheck } = require("../../test/factories/screening");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();
let moderator;

beforeEach(async () => {
  moderator = await createModerator(server.context);
});

async function fetchAsModerator(path, query = {}) {
  return (await server.requestAs(moderator).get(path).query(query).expect(200)).body;
}

async function createPendingListingIds(count, intervalMs = MINUTE_MS) {
  const ids = [];
  while (ids.length < count) {
    ids.push((await createListing(server.context, { status: "pending" })).id);
    server.clock.advanceTime(intervalMs);
  }
  return ids;
}

const fetchQueuePosition = async (id) =>
  (await fetchAsModerator(`/moderation/listings/${id}`)).queue;

test("the listing queue pages oldest first", async () => {
  const expectedIds = await createPendingListingIds(3);

  const firstPage = await fetchAsModerator("/moderation/queue", { limit: 2 });
  const lastPage = await fetchAsModerator("/moderation/queue", { cursor: firstPage.nextCursor });

  expect([...firstPage.items, ...lastPage.items].map(({ id }) => id)).toEqual(expectedIds);
});

test("only pending listings are queued", async () => {
  for (const status of ["draft", "verified", "rejected", "archived"]) {
    await createListing(server.context, { status });
  }

  expect((await fetchAsModerator("/moderation/queue")).items).toEqual([]);
});

test("a listing that was verified before is marked as edited", async () => {
  await createListing(server.context, { status: "pending", wasVerified: true });

  expect((await fetchAsModerator("/moderation/queue")).items).toMatchObject([{ edited: true }]);
});

test("the check queue holds submitted checks", async () => {
  const { id: userId } = await createMember(server.context);
  await createCheck(server.context, { userId, status: "failed" });
  const check = await createCheck(server.context, { userId });

  const { items } = await fetchAsModerator("/moderation/queue", { itemType: "check" });

  expect(items).toMatchObject([{ id: check.id, displayName: "Maya Chen" }]);
});

test("the report queue holds open reports", async () => {
  await createUserReport(server.context, { status: "dismissed" });
  const report = await createUserReport(server.context);

  const { items } = await fetchAsModerator("/moderation/queue", { itemType: "report" });

  expect(items).toMatchObject([{ id: report.id, reason: "scam", displayName: "Daniel Reyes" }]);
});

test("each queue has its count", async () => {
  await createPendingListingIds(2);
  await createUserReport(server.context);

  const counts = await fetchAsModerator("/moderation/counts");

  expect(counts).toEqual({ listing: 2, check: 0, report: 1, total: 3 });
});

test("the moderator's own items are in none of their queues", async () => {
  await createListing(server.context, { status: "pending", providerId: moderator.id });
  await createCheck(server.context, { userId: moderator.id });
  await createUserReport(server.context, { reportedUserId: moderator.id });

  expect((await fetchAsModerator("/moderation/counts")).total).toBe(0);
});

test("a review has its position and the following item", async () => {
  const ids = await createPendingListingIds(3);

  expect(await fetchQueuePosition(ids[1])).toEqual({
    position: 2,
    itemCount: 3,
    nextItemId: ids[2],
  });
});

test("listings submitted at one instant are ordered by id", async () => {
  const ids = (await createPendingListingIds(3, 0)).sort();

  expect(await fetchQueuePosition(ids[1])).toMatchObject({ position: 2, nextItemId: ids[2] });
});

test("the newest item is followed by the oldest", async () => {
  const ids = await createPendingListingIds(2);

  expect((await fetchQueuePosition(ids[1])).nextItemId).toBe(ids[0]);
});

test("the only item has no next item", async () => {
  const [id] = await createPendingListingIds(1);

  expect((await fetchQueuePosition(id)).nextItemId).toBeNull();
});

test("a decided item has no position", async () => {
  const { id } = await createListing(server.context);

  expect((await fetchQueuePosition(id)).position).toBeNull();
});
