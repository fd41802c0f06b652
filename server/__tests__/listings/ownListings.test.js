const { SECOND_MS } = require("../../domain/time");
const { createConversation } = require("../../test/factories/chat");
const { createListing } = require("../../test/factories/listings");
const { createMember } = require("../../test/factories/profiles");
const { createViewing } = require("../../test/factories/viewings");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();
let provider;

beforeEach(async () => {
  provider = await createMember(server.context);
});

function createOwnListing(options) {
  server.clock.advanceTime(SECOND_MS);
  return createListing(server.context, { providerId: provider.id, ...options });
}

async function fetchBody(path, query = {}) {
  return (await server.requestAs(provider).get(path).query(query).expect(200)).body;
}

async function fetchTitles(query) {
  const { items } = await fetchBody("/account/listings", query);
  return items.map((listing) => listing.title);
}

test("lists only the caller's listings, newest first", async () => {
  await createOwnListing({ title: "Older", status: "archived" });
  await createOwnListing({ title: "Newer", status: "draft" });
  await createListing(server.context);

  expect(await fetchTitles()).toEqual(["Newer", "Older"]);
});

test("continues from a cursor", async () => {
  for (const title of ["A", "B", "C"]) await createOwnListing({ title });

  const { nextCursor } = await fetchBody("/account/listings", { limit: 2 });

  expect(await fetchTitles({ cursor: nextCursor })).toEqual(["A"]);
});

test("refuses a malformed cursor", async () => {
  await server.requestAs(provider).get("/account/listings?cursor=malformed").expect(400);
});

test("filters by status", async () => {
  await createOwnListing({ title: "Rejected", status: "rejected" });
  await createOwnListing({ title: "Verified" });

  expect(await fetchTitles({ status: "rejected" })).toEqual(["Rejected"]);
});

test("filters to the listings that have photos", async () => {
  await createOwnListing({ title: "With a photo", status: "draft" });
  await createOwnListing({ title: "Without", status: "draft", photos: [] });

  expect(await fetchTitles({ hasPhotos: true })).toEqual(["With a photo"]);
});

test.each(["CAFE", "bond stu", "u-4b", "100%", "owner's", "$1"])("searches for %s", async (q) => {
  const title = "Owner's café studio, 100% ready for $1";
  await createOwnListing({ title, address: "7 Bond St", externalId: "U-4B" });
  await createOwnListing();

  expect(await fetchTitles({ q })).toEqual([title]);
});

test("counts each listing's saves, chats and requests", async () => {
  await createOwnListing();
  const listing = await createOwnListing();
  const seeker = await createMember(server.context);
  await server.requestAs(seeker).put(`/favourites/${listing.id}`).expect(204);
  await createConversation(server.context, { listing, seeker });
  await createViewing(server.context, { listing, seeker });
  await createViewing(server.context, { listing, status: "declined" });

  const { items } = await fetchBody("/account/listings");

  expect(items.map((item) => item.statistics)).toEqual([
    { saveCount: 1, chatCount: 1, requestCount: 2 },
    { saveCount: 0, chatCount: 0, requestCount: 0 },
  ]);
});

test("counts the matching listings in each status", async () => {
  await createOwnListing({ title: "Window desk", status: "draft" });
  await createOwnListing({ title: "Quiet desk" });
  await createOwnListing({ title: "Studio" });

  const counts = await fetchBody("/account/listings/counts", { q: "desk" });

  expect(counts).toEqual({ draft: 1, pending: 0, verified: 1, rejected: 0, archived: 0 });
});

test("selects matches beyond the first page", async () => {
  for (let index = 0; index < 21; index += 1) await createOwnListing({ status: "draft" });
  await createOwnListing({ status: "verified" });

  const { items } = await fetchBody("/account/listings/selection", { status: "draft" });

  expect(items).toHaveLength(21);
});
