const { DAY_MS } = require("../../domain/time");
const { createListing } = require("../../test/factories/listings");
const { createMember, createModerator } = require("../../test/factories/profiles");
const { createViewing } = require("../../test/factories/viewings");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();
let provider;

beforeEach(async () => {
  provider = await createMember(server.context);
});

const createOwnListing = (options) =>
  createListing(server.context, { providerId: provider.id, ...options });

const submitListing = ({ id }) => server.requestAs(provider).post(`/listings/${id}/submit`);

const archiveListing = ({ id }) => server.requestAs(provider).post(`/listings/${id}/archive`);

describe("submitting", () => {
  test.each(["draft", "rejected", "archived"])("makes a %s listing pending", async (status) => {
    const response = await submitListing(await createOwnListing({ status })).expect(200);

    expect(response.body).toMatchObject({ status: "pending", rejectReason: null });
  });

  test.each(["pending", "verified"])("a %s listing is a conflict", async (status) => {
    await submitListing(await createOwnListing({ status })).expect(409);
  });

  test("an empty draft names every missing field", async () => {
    const { body: draft } = await server.requestAs(provider).post("/listings").send({});

    const response = await submitListing(draft).expect(400);

    expect(Object.keys(response.body.fields)).toEqual([
      ...["type", "title", "description", "address", "postalCode"],
      ...["price", "sizeSqm", "capacity", "photos"],
    ]);
  });

  test("sets a missing availability date to today in the listing's time zone", async () => {
    const listing = await createOwnListing({ status: "draft", availableFrom: null });
    server.clock.setTime("2027-01-12T03:00:00Z");

    const response = await submitListing(listing);

    expect(response.body.availableFrom).toBe("2027-01-11");
  });
});

describe("archiving", () => {
  test.each(["draft", "pending", "verified", "rejected"])("works when %s", async (status) => {
    const response = await archiveListing(await createOwnListing({ status })).expect(200);

    expect(response.body.status).toBe("archived");
  });

  test("cancels a pending request with the reason Listing withdrawn", async () => {
    const listing = await createOwnListing();
    const viewing = await createViewing(server.context, { listing });

    await archiveListing(listing);

    expect(await viewing.reload()).toMatchObject({
      status: "cancelled",
      cancelReason: "Listing withdrawn",
    });
  });

  test("leaves an accepted viewing in place", async () => {
    const listing = await createOwnListing();
    const viewing = await createViewing(server.context, { listing, status: "accepted" });

    await archiveListing(listing);

    expect((await viewing.reload()).status).toBe("accepted");
  });

  test("cancels an accepted viewing on request", async () => {
    const listing = await createOwnListing();
    const viewing = await createViewing(server.context, { listing, status: "accepted" });

    await archiveListing(listing).send({ cancelAcceptedViewings: true });

    expect((await viewing.reload()).status).toBe("cancelled");
  });

  test("another provider's listing is refused", async () => {
    await archiveListing(await createListing(server.context)).expect(403);
  });
});

test("relisting keeps the first verification time, by which Browse sorts", async () => {
  const listing = await createOwnListing({ status: "archived", wasVerified: true });
  const expectedTime = listing.firstVerifiedAt;
  server.clock.advanceTime(DAY_MS);

  await submitListing(listing);
  await server
    .requestAs(await createModerator(server.context))
    .post(`/moderation/${listing.id}/verify`)
    .send({ revision: listing.revision })
    .expect(200);

  expect((await listing.reload()).firstVerifiedAt).toEqual(expectedTime);
});
