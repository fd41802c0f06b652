const { parse } = require("csv-parse/sync");
const fc = require("fast-check");
const { schemas } = require("../../config/contract");
const { createListing } = require("../../test/factories/listings");
const { createMember } = require("../../test/factories/profiles");
const { postImport } = require("../../test/factories/spreadsheets");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();

const textArbitrary = fc.string({
  unit: fc.constantFrom(..."a7é😀 ,;\"'=+-@$\t\n"),
  maxLength: 12,
});
const amountArbitrary = fc
  .integer({ min: 100, max: 9_999_999 })
  .map((hundredths) => hundredths / 100);
const inputArbitrary = fc.record(
  {
    type: fc.constantFrom(...schemas.ListingType.enum),
    title: textArbitrary,
    description: textArbitrary,
    address: textArbitrary,
    district: textArbitrary,
    postalCode: fc.constantFrom("02110", "10010", "96813"),
    price: amountArbitrary,
    pricePeriod: fc.constantFrom(...schemas.PricePeriod.enum),
    deposit: amountArbitrary,
    minimumTermMonths: fc.integer({ min: 1, max: 120 }),
    sizeSqm: amountArbitrary,
    capacity: fc.integer({ min: 1, max: 1000 }),
    furnished: fc.boolean(),
    amenities: fc.subarray(schemas.Amenity.enum),
    availableFrom: fc.constant("2027-03-01"),
  },
  { requiredKeys: [], noNullPrototype: true },
);

async function exportCsv(provider) {
  return (await server.requestAs(provider).get("/account/listings/export").expect(200)).text;
}

async function exportRows(provider) {
  return parse(await exportCsv(provider), { bom: true, columns: true });
}

test("without listings, the export is the template's header", async () => {
  await createListing(server.context);

  expect((await exportCsv(await createMember(server.context))).trim()).toBe(
    "id,external id,type,title,description,address,district,postal code,latitude,longitude," +
      "price,period,size m2,capacity,furnished,amenities,available from,minimum term,deposit",
  );
});

test("exports the type and the amenities as the app labels them", async () => {
  const provider = await createMember(server.context);
  const content = { type: "coworking", amenities: ["wifi", "access_24_7"] };
  await createListing(server.context, { providerId: provider.id, ...content });

  expect(await exportRows(provider)).toMatchObject([
    { type: "Co-working", amenities: "Wi-Fi, 24/7 access" },
  ]);
});

test("exports square feet for a provider who uses them", async () => {
  const provider = await createMember(server.context, { units: "imperial" });
  await createListing(server.context, { providerId: provider.id, sizeSqm: 111.48 });

  expect(await exportRows(provider)).toMatchObject([{ "size sq ft": "1200" }]);
});

test.each(["=1+1", "+1", "-1", "@SUM(A1)"])(
  "the title %s cannot run as a formula",
  async (title) => {
    const provider = await createMember(server.context);
    await createListing(server.context, { providerId: provider.id, title });

    expect(await exportRows(provider)).toMatchObject([{ title: `'${title}` }]);
  },
);

test.each(["metric", "imperial"])("importing a %s export changes nothing", async (units) => {
  const provider = await createMember(server.context, { units });
  const agent = server.requestAs(provider);
  await createListing(server.context, { providerId: provider.id });
  for (const input of fc.sample(inputArbitrary, { seed: 7, numRuns: 60 })) {
    await agent.post("/listings").send(input).expect(201);
  }

  const response = await postImport(agent, Buffer.from(await exportCsv(provider)));

  expect(response.body.rows).toMatchObject(Array(61).fill({ action: "unchanged", errors: [] }));
});
