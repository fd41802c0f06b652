const { createListing } = require("../../test/factories/listings");
const { createModerator } = require("../../test/factories/profiles");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();
let moderator;

beforeEach(async () => {
  moderator = await createModerator(server.context);
});

async function createRejectedListing() {
  const listing = await createListing(server.context, { status: "pending", revision: 4 });
  const body = { revision: 4, reason: "Move the pin." };
  await server.requestAs(moderator).post(`/moderation/${listing.id}/reject`).send(body).expect(200);
  return listing;
}

test("a decision appears in the item's history", async () => {
  const { id } = await createRejectedListing();

  const response = await server.requestAs(moderator).get(`/moderation/listings/${id}`);

  expect(response.body.history).toMatchObject([
    { action: "listing_rejected", actorName: "Morgan Lee", revision: 4, reason: "Move the pin." },
  ]);
});

test("the log refers to people by id only", async () => {
  await createRejectedListing();

  const [rows] = await server.context.sequelize.query("SELECT * FROM audit_events");

  expect(JSON.stringify(rows)).not.toMatch(/Morgan|Daniel|@/);
});

test("a refused decision is not logged", async () => {
  const { id } = await createListing(server.context, { status: "pending", revision: 2 });

  await server.requestAs(moderator).post(`/moderation/${id}/verify`).send({ revision: 1 });

  expect(await server.context.models.AuditEvent.count()).toBe(0);
});

test.each([
  "DELETE FROM audit_events",
  "UPDATE audit_events SET action = 'listing_verified'",
  "UPDATE audit_events SET reason = 'Another reason'",
])("the database refuses: %s", async (statement) => {
  await createRejectedListing();

  await expect(server.context.sequelize.query(statement)).rejects.toThrow("append-only");
});
