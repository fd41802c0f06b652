const { schemas } = require("../../config/contract");
const { prepareDevDatabase } = require("../../dev/devDatabase");
const { createListing } = require("../../test/factories/listings");
const { createMember } = require("../../test/factories/profiles");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();
const SEED_TIMEOUT_MS = 180_000;

afterEach(() => server.context.sequelize.query("DROP TABLE IF EXISTS dev_seed"));

/** Runs a seed that fails after creating its accounts, because this directory has no photos. */
async function runInterruptedSeed() {
  const preparation = prepareDevDatabase(server.context, { photoDirectory: __dirname });
  await expect(preparation).rejects.toThrow("SEED_PHOTO_DIRECTORY");
}

test("refuses a database with accounts that the seed did not create", async () => {
  await createMember(server.context);

  await expect(prepareDevDatabase(server.context)).rejects.toThrow("Set DATABASE_URL");
});

test("refuses a database that got other accounts after an interrupted seed", async () => {
  await runInterruptedSeed();
  await createMember(server.context);

  await expect(prepareDevDatabase(server.context)).rejects.toThrow("Set DATABASE_URL");
});

test("removes the listings of an interrupted seed from search", async () => {
  await runInterruptedSeed();
  const provider = await server.context.models.Profile.findOne();
  await createListing(server.context, { providerId: provider.id });

  await runInterruptedSeed();

  const response = await server.requestAsGuest().get("/listings/summary");
  expect(response.body.listingCount).toBe(0);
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
