const { schemas } = require("../../config/contract");
const { prepareDevDatabase } = require("../../dev/devDatabase");
const { createMember } = require("../../test/factories/profiles");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();
const SEED_TIMEOUT_MS = 180_000;

afterEach(() => server.context.sequelize.query("DROP TABLE IF EXISTS dev_seed"));

test("refuses a database with accounts that the seed did not create", async () => {
  await createMember(server.context);

  await expect(prepareDevDatabase(server.context)).rejects.toThrow("Set DATABASE_URL");
});

test(
  "seeds listings of every type and status",
  async () => {
    await prepareDevDatabase(server.context);

    const listings = await server.context.models.Listing.findAll();
    expect(new Set(listings.map(({ type }) => type))).toEqual(new Set(schemas.ListingType.enum));
    expect(new Set(listings.map(({ status }) => status))).toEqual(
      new Set(schemas.ListingStatus.enum),
    );
  },
  SEED_TIMEOUT_MS,
);
