const { strFromU8, strToU8, unzipSync, zipSync } = require("fflate");
const { createMember } = require("../../test/factories/profiles");
const {
  buildRecords,
  buildUnitRow,
  encodeCsv,
  encodeWorkbook,
  encodeXlsx,
  postImport,
} = require("../../test/factories/spreadsheets");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();
const CLEAN_RECORDS = buildRecords(buildUnitRow());
const [CLEAN_HEADERS, CLEAN_CELLS] = CLEAN_RECORDS;

const EXPECTED_ROW = {
  action: "create",
  errors: [],
  listing: {
    externalId: "4A",
    type: "private_office",
    title: "Sunny office for four",
    address: "100 Franklin St",
    postalCode: "02110",
    city: "Boston, MA",
    price: 2400,
    pricePeriod: "month",
    sizeSqm: 111.48,
    capacity: 4,
    furnished: true,
    amenities: ["wifi", "pet_friendly"],
    availableFrom: "2027-03-01",
  },
};

async function previewFile(content) {
  const agent = server.requestAs(await createMember(server.context));
  return (await postImport(agent, content, { dryRun: true })).body;
}

describe.each([
  ["CSV", encodeCsv],
  ["XLSX", encodeXlsx],
])("%s", (formatName, encodeRecords) => {
  const previewRows = async (...rows) =>
    (await previewFile(encodeRecords(buildRecords(...rows)))).rows;

  test.each([
    ["price", "$2,400"],
    ["price", "2,400.00 USD"],
    ["price", "2.400,00"],
    ["price", "$2,400/mo"],
    ["price", "2.40E+03"],
    ["size m2", "1,200 SF"],
    ["size m2", "111,48"],
    ["type", "Private Office"],
    ["period", "Monthly"],
    ["furnished", "Yes"],
    ["capacity", "4 desks"],
    ["amenities", "Pet friendly; Wi-Fi"],
    ["available from", "3/1/2027"],
    ["available from", "3/1/27 0:00"],
    ["available from", "March 1, 2027"],
    ["available from", "1-Mar-27"],
    ["available from", 46447],
    ["postal code", "02110-1301"],
    ["postal code", 2110],
    ["postal code", 21101301],
    ["title", "  Sunny office for four "],
    ["address", "100\nFranklin St"],
  ])("reads %s written as %j", async (header, cell) => {
    expect(await previewRows(buildUnitRow({ [header]: cell }))).toMatchObject([EXPECTED_ROW]);
  });

  test.each([
    ["external id", "Unit"],
    ["external id", "EXTERNAL_ID"],
    ["title", "Name"],
    ["address", " Street  Address "],
    ["postal code", "ZIP"],
    ["postal code", "Zip Code"],
    ["price", "Rent"],
    ["capacity", "Desks"],
    ["size m2", "sqm"],
    ["size m2", "Size (m²)"],
  ])("reads the %s column when it is last and headed %j", async (header, synonym) => {
    const row = buildUnitRow({ [header]: undefined, [synonym]: buildUnitRow()[header] });

    expect(await previewRows(row)).toMatchObject([EXPECTED_ROW]);
  });

  test.each(["size sq ft", "SqFt"])("converts the column %j to square meters", async (header) => {
    const row = buildUnitRow({ "size m2": undefined, [header]: 1200 });

    expect(await previewRows(row)).toMatchObject([EXPECTED_ROW]);
  });

  test("skips a title above the header", async () => {
    const { rows } = await previewFile(encodeRecords([["Rent roll, 2027"], ...CLEAN_RECORDS]));

    expect(rows).toMatchObject([{ ...EXPECTED_ROW, rowNumber: 3 }]);
  });

  test("skips empty rows and keeps the spreadsheet's row numbers", async () => {
    const { rows } = await previewFile(
      encodeRecords([CLEAN_HEADERS, [null], [null, null], CLEAN_CELLS, [null]]),
    );

    expect(rows).toMatchObject([{ ...EXPECTED_ROW, rowNumber: 4 }]);
  });

  test("lists unknown columns as ignored", async () => {
    const result = await previewFile(encodeRecords(buildRecords(buildUnitRow({ Broker: "Ann" }))));

    expect(result).toMatchObject({ ignoredColumns: ["Broker"], rows: [EXPECTED_ROW] });
  });

  test.each([
    ["price", "$20/SF/YR", "price_per_area"],
    ["price", "$2,000 - $2,400", "range"],
    ["price", "2000 to 2400", "range"],
    ["price", "Price on request", "not_a_number"],
    ["price", "$28,800/yr", "unknown_unit"],
    ["price", "€2,400", "other_currency"],
    ["price", "2.400", "ambiguous_number"],
    ["price", "#REF!", "formula_error"],
    ["deposit", "2 months", "unknown_unit"],
    ["size", "1200", "unit_missing"],
    ["sqft", "500", "conflict"],
    ["type", "Office", "unknown_choice"],
    ["amenities", "wifi, helipad", "unknown_choice"],
    ["available from", "Spring", "not_a_date"],
    ["available from", "2/30/2027", "not_a_date"],
    ["postal code", "00000", "unknown_postal_code"],
    ["capacity", "1001", "too_large"],
  ])("names row, column and cause for %s written as %j", async (column, value, code) => {
    const rows = await previewRows(buildUnitRow({ [column]: value }));

    expect(rows).toMatchObject([
      { rowNumber: 2, action: "error", errors: [{ column, value, code }] },
    ]);
  });

  test("an unreadable coordinate gets one error", async () => {
    const [row] = await previewRows(buildUnitRow({ latitude: "north", longitude: -71.05 }));

    expect(row.errors).toMatchObject([{ column: "latitude", code: "not_a_number" }]);
  });

  test("does not guess the order of 1/3/2027 beside a day-first date", async () => {
    const [row] = await previewRows(
      buildUnitRow({ "available from": "1/3/2027" }),
      buildUnitRow({ "external id": "4B", "available from": "25/3/2027" }),
    );

    expect(row.errors).toMatchObject([{ code: "ambiguous_date" }]);
  });

  test.each([[["Total", null, null, null, null, null, 2400]], [["Prices exclude tax"]]])(
    "does not import the footer row %j",
    async (footerCells) => {
      const { rows } = await previewFile(encodeRecords([...CLEAN_RECORDS, footerCells]));

      expect(rows[1].errors).toMatchObject([{ code: "not_a_listing" }]);
    },
  );
});

describe("CSV only", () => {
  test.each([
    ["semicolons", { delimiter: ";" }],
    ["tabs", { delimiter: "\t" }],
    ["a byte order mark", { bom: true, quoted: true }],
    ["CRLF", { record_delimiter: "windows" }],
  ])("reads a file with %s", async (variantName, options) => {
    const { rows } = await previewFile(encodeCsv(CLEAN_RECORDS, options));

    expect(rows).toMatchObject([EXPECTED_ROW]);
  });

  test("keeps the columns aligned after an empty tab-separated cell", async () => {
    const records = buildRecords({ id: "", ...buildUnitRow({ description: "" }) });

    const { rows } = await previewFile(encodeCsv(records, { delimiter: "\t" }));

    expect(rows).toMatchObject([EXPECTED_ROW]);
  });

  test("names the cell whose text is not UTF-8", async () => {
    const { rows } = await previewFile(Buffer.from("unit,title\n4A,Café office", "latin1"));

    expect(rows).toMatchObject([{ rowNumber: 2, errors: [{ column: "title", code: "not_utf8" }] }]);
  });

  test("refuses a row that an unquoted comma has shifted", async () => {
    const { rows } = await previewFile(Buffer.from("unit,price\n4A,$2,400"));

    expect(rows[0].errors).toMatchObject([{ code: "extra_cells" }]);
  });
});

describe("XLSX only", () => {
  test("reads a date cell", async () => {
    const row = buildUnitRow({ "available from": new Date("2027-03-01") });

    expect((await previewFile(encodeXlsx(buildRecords(row)))).rows).toMatchObject([EXPECTED_ROW]);
  });

  test("refuses a unit code that the spreadsheet turned into a date", async () => {
    const row = buildUnitRow({ "external id": new Date("2027-03-01") });

    const { rows } = await previewFile(encodeXlsx(buildRecords(row)));

    expect(rows[0].errors).toMatchObject([{ column: "external id", code: "unexpected_date" }]);
  });

  test("reports a formula error cell instead of reading it as empty", async () => {
    const sheetPath = "xl/worksheets/sheet1.xml";
    const files = unzipSync(await encodeXlsx(CLEAN_RECORDS));
    files[sheetPath] = strToU8(
      strFromU8(files[sheetPath]).replace(/<c r="G2".*?<\/c>/, '<c r="G2" t="e"><v>#N/A</v></c>'),
    );

    const { rows } = await previewFile(Buffer.from(zipSync(files)));

    expect(rows[0].errors).toMatchObject([{ column: "price", code: "formula_error" }]);
  });

  test("reads the first sheet that has a header, and lists the others", async () => {
    const result = await previewFile(
      encodeWorkbook({ Notes: [["Read me"]], Units: CLEAN_RECORDS }),
    );

    expect(result).toMatchObject({ ignoredSheets: ["Notes"], rows: [EXPECTED_ROW] });
  });
});
