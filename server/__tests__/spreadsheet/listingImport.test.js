const { createListing } = require("../../test/factories/listings");
const { createMember } = require("../../test/factories/profiles");
const {
  buildRecords,
  buildUnitRow,
  encodeCsv,
  postImport,
} = require("../../test/factories/spreadsheets");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();
let provider;

beforeEach(async () => {
  provider = await createMember(server.context);
});

async function importRows(rows, options) {
  const response = await postImport(
    server.requestAs(provider),
    encodeCsv(buildRecords(...rows)),
    options,
  );
  return response.body.rows;
}

function createOwnListing(overrides) {
  return createListing(server.context, { providerId: provider.id, ...overrides });
}

async function listOwnListings() {
  return (await server.requestAs(provider).get("/account/listings")).body.items;
}

test("imports a new row as a draft", async () => {
  await importRows([buildUnitRow()]);

  expect(await listOwnListings()).toMatchObject([
    { externalId: "4A", status: "draft", price: 2400 },
  ]);
});

test("imported listings keep the order of the file", async () => {
  const units = ["9", "10", "2A", "2B", "1"];

  await importRows(units.map((unit) => ({ unit, rent: 900 })));

  expect((await listOwnListings()).map((listing) => listing.externalId)).toEqual(units);
});

test("the preview names what a new listing lacks for review", async () => {
  const [row] = await importRows([buildUnitRow({ description: undefined })], { dryRun: true });

  expect(row.listing.submitErrors).toEqual({ description: "required", photos: "required" });
});

test.each([
  [-71.05, false],
  [71.05, true],
])("for a Boston row at longitude %d, hasDistantPin is %s", async (longitude, hasDistantPin) => {
  const rows = await importRows([buildUnitRow({ latitude: 42.36, longitude })], { dryRun: true });

  expect(rows).toMatchObject([{ action: "create", listing: { hasDistantPin } }]);
});

test("a preview stores nothing", async () => {
  await importRows([buildUnitRow()], { dryRun: true });

  expect(await listOwnListings()).toEqual([]);
});

test("skips a row with an error and imports the others", async () => {
  await importRows([buildUnitRow({ price: "On request" }), buildUnitRow({ "external id": "4B" })]);

  expect(await listOwnListings()).toMatchObject([{ externalId: "4B" }]);
});

test.each([
  ["with", "4A"],
  ["without", undefined],
])("importing a file %s external ids twice changes nothing", async (description, externalId) => {
  const rows = [buildUnitRow({ "external id": externalId })];
  await importRows(rows);

  expect(await importRows(rows)).toMatchObject([{ action: "unchanged" }]);
});

test.each([
  ["an external id", { "external id": "Suite\n4A" }],
  ["a title", { "external id": undefined, title: "Sunny\noffice" }],
])("a line break in %s does not duplicate its listing", async (description, overrides) => {
  const rows = [buildUnitRow(overrides)];
  await importRows(rows);

  expect(await importRows(rows)).toMatchObject([{ action: "unchanged" }]);
});

test("two simultaneous imports of one file create each listing once", async () => {
  const rows = [buildUnitRow({ "external id": undefined })];

  await Promise.all([importRows(rows), importRows(rows)]);

  expect(await listOwnListings()).toHaveLength(1);
});

test("identical rows without an identifier are separate listings", async () => {
  const row = buildUnitRow({ "external id": undefined });
  await importRows([row]);

  expect(await importRows([row, row])).toMatchObject([
    { action: "unchanged" },
    { action: "create" },
  ]);
});

test("a changed row without an identifier neither updates nor duplicates its listing", async () => {
  await importRows([buildUnitRow({ "external id": undefined })]);

  const [row] = await importRows([buildUnitRow({ "external id": undefined, price: 2500 })]);

  expect(row.errors).toMatchObject([{ code: "similar_listing" }]);
});

test("an absent column leaves its field unchanged", async () => {
  await createOwnListing({ externalId: "4A", capacity: 10, price: 5200 });

  await importRows([{ unit: "4A", desks: 12 }]);

  expect(await listOwnListings()).toMatchObject([
    { capacity: 12, price: 5200, status: "verified" },
  ]);
});

test("an empty cell clears its field", async () => {
  const { id } = await createOwnListing({ minimumTermMonths: 6 });

  await importRows([{ id, "minimum term": "" }]);

  expect(await listOwnListings()).toMatchObject([{ minimumTermMonths: null }]);
});

test("an empty period keeps a daily price daily", async () => {
  const { id } = await createOwnListing({ pricePeriod: "day" });

  expect(await importRows([{ id, period: "" }])).toMatchObject([{ action: "unchanged" }]);
});

test("the preview marks an update that would leave Browse", async () => {
  const { id } = await createOwnListing();

  const rows = await importRows([{ id, price: 4900 }], { dryRun: true });

  expect(rows).toMatchObject([{ action: "update", changedFields: ["price"], leavesBrowse: true }]);
});

test("a price change returns a verified listing to review", async () => {
  const { id } = await createOwnListing();

  await importRows([{ id, price: 4900 }]);

  expect(await listOwnListings()).toMatchObject([{ price: 4900, status: "pending" }]);
});

test("an update must leave a verified listing complete", async () => {
  const { id } = await createOwnListing();

  const [row] = await importRows([{ id, title: "4A" }]);

  expect(row.errors).toMatchObject([{ column: "title", code: "too_short" }]);
});

test("coordinates that a spreadsheet rounded do not move the pin", async () => {
  const { id } = await createOwnListing({ lat: 40.74051234567, lng: -73.99251234567 });

  const rows = await importRows([{ id, latitude: 40.74051235, longitude: -73.99251235 }]);

  expect(rows).toMatchObject([{ action: "unchanged" }]);
});

test("another provider's listing id is unknown", async () => {
  const { id } = await createListing(server.context);

  const [row] = await importRows([{ id, price: 1 }]);

  expect(row).toMatchObject({ errors: [{ code: "unknown_id" }], listing: { title: null } });
});

test("another provider's external id names a new listing", async () => {
  await createListing(server.context, { externalId: "4A" });

  expect(await importRows([buildUnitRow()])).toMatchObject([{ action: "create" }]);
});

test("a second row with the same external id is an error", async () => {
  const rows = await importRows([buildUnitRow(), buildUnitRow()]);

  expect(rows).toMatchObject([{ action: "create" }, { errors: [{ code: "duplicate_row" }] }]);
});

test("a row cannot take the external id of another listing", async () => {
  await createOwnListing({ externalId: "4A" });
  const { id } = await createOwnListing();

  const [row] = await importRows([{ id, unit: "4A" }]);

  expect(row.errors).toMatchObject([{ column: "unit", code: "duplicate" }]);
});
