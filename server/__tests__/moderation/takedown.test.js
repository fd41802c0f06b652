const { createListing } = require("../../test/factories/listings");
const { createModerator } = require("../../test/factories/profiles");
const { createViewing } = require("../../test/factories/viewings");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();
let moderator;

beforeEach(async () => {
  moderator = await createModerator(server.context);
});

function takeDownListing(id, reason = "The space is not for rent.") {
  return server.requestAs(moderator).post(`/moderation/listings/${id}/takedown`).send({ reason });
}

test("a listing that is taken down leaves Browse", async () => {
  const { id, city } = await createListing(server.context);

  await takeDownListing(id).expect(200);

  const response = await server.requestAsGuest().get("/listings").query({ city });
  expect(response.body.items).toEqual([]);
});

test("the provider is told the reason", async () => {
  const { id } = await createListing(server.context);

  await takeDownListing(id, "The photos belong to someone else.");

  const [mail] = await server.deliverMail();
  expect(mail.text).toContain("The photos belong to someone else.");
});

test.each(["pending", "accepted"])("a takedown cancels a %s viewing", async (status) => {
  const viewing = await createViewing(server.context, { status });

  await takeDownListing(viewing.listingId);

  await viewing.reload();
  expect(viewing).toMatchObject({
    status: "cancelled",
    cancelReason: "Listing removed by Floorlark",
  });
});

test("the seeker of a cancelled viewing is notified", async () => {
  const viewing = await createViewing(server.context, { status: "accepted" });

  await takeDownListing(viewing.listingId);

  const where = { userId: viewing.seekerId, targetId: viewing.id };
  expect(await server.context.models.Notification.count({ where })).toBe(1);
});

test("an edit does not protect a listing from a takedown", async () => {
  const { id } = await createListing(server.context, { status: "pending", wasVerified: true });

  await takeDownListing(id).expect(200);
});

test("a listing that was never verified cannot be taken down", async () => {
  const { id } = await createListing(server.context, { status: "pending" });

  await takeDownListing(id).expect(409);
});

test("a blank reason is invalid", async () => {
  const { id } = await createListing(server.context);

  await takeDownListing(id, " ").expect(400);
});

test("archiving does not protect a listing from a takedown", async () => {
  const { id } = await createListing(server.context, { status: "archived", wasVerified: true });

  await takeDownListing(id).expect(200);
});

test("restoring an account does not republish a listing taken down during its suspension", async () => {
  const listing = await createListing(server.context);
  const accountPath = `/moderation/users/${listing.providerId}`;
  await server.requestAs(moderator).post(`${accountPath}/suspend`).send({ reason: "Scam" });
  await takeDownListing(listing.id).expect(200);

  const response = await server.requestAs(moderator).post(`${accountPath}/restore`);

  expect(response.ok).toBe(true);
  expect(await listing.reload()).toMatchObject({ status: "rejected" });
});
