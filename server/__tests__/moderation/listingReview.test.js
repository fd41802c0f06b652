const { createListing } = require("../../test/factories/listings");
const { createUserReport } = require("../../test/factories/moderation");
const { createMember, createModerator } = require("../../test/factories/profiles");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();
let moderator;

beforeEach(async () => {
  moderator = await createModerator(server.context);
});

async function fetchReview({ id }) {
  return (await server.requestAs(moderator).get(`/moderation/listings/${id}`).expect(200)).body;
}

async function editVerifiedListing(overrides, buildEdit) {
  const provider = await createMember(server.context);
  const listing = await createListing(server.context, { providerId: provider.id, ...overrides });
  const edit = buildEdit(listing);
  await server.requestAs(provider).patch(`/listings/${listing.id}`).send(edit).expect(200);
  return listing;
}

test("an edited price is shown beside the last verified one", async () => {
  const listing = await editVerifiedListing({ price: 6400 }, () => ({ price: 1400 }));

  expect(await fetchReview(listing)).toMatchObject({
    listing: { price: 1400 },
    changes: { previousValues: { price: 6400 } },
  });
});

test("a removed photo stays visible to the moderator", async () => {
  const photos = [{ path: "aa/kept.jpg" }, { path: "bb/removed.jpg" }];
  const listing = await editVerifiedListing({ photos }, (row) => ({
    photoIds: [row.photos[0].id],
  }));

  const { changes } = await fetchReview(listing);

  expect(changes.removedPhotos).toMatchObject([{ url: "/photos/bb/removed.jpg" }]);
});

test("the review counts the provider's verified listings and reports", async () => {
  const { providerId } = await createListing(server.context);
  await createUserReport(server.context, { reportedUserId: providerId, status: "upheld" });
  const listing = await createListing(server.context, { status: "pending", providerId });

  expect((await fetchReview(listing)).account).toMatchObject({
    verifiedListingCount: 1,
    openReportCount: 0,
    upheldReportCount: 1,
  });
});

test.each([
  [{ status: "pending" }, ["verify", "reject"]],
  [{ status: "pending", wasVerified: true }, ["verify", "reject", "take_down"]],
  [{ status: "verified" }, ["take_down"]],
  [{ status: "rejected" }, []],
])("a listing with %j allows %j", async (overrides, expectedActions) => {
  const listing = await createListing(server.context, overrides);

  expect((await fetchReview(listing)).allowedActions).toEqual(expectedActions);
});
