const { strFromU8, strToU8, unzipSync, zipSync } = require("fflate");
const { createMember } = require("../../test/factories/profiles");
const { encodeCsv, encodeXlsx, postImport } = require("../../test/factories/spreadsheets");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();
const MEGABYTE = 1024 * 1024;

async function importFile(content) {
  return postImport(server.requestAs(await createMember(server.context)), content);
}

function buildUnitRecords(rowCount) {
  return [["unit", "price"], ...Array.from({ length: rowCount }, (_, index) => [`U${index}`, 900])];
}

test("imports 1,000 rows", async () => {
  await importFile(encodeCsv(buildUnitRecords(1000)));

  expect(await server.context.models.Listing.count()).toBe(1000);
});

test.each([
  ["CSV", encodeCsv],
  ["XLSX", encodeXlsx],
])("refuses 1,001 rows of %s", async (formatName, encodeRecords) => {
  const response = await importFile(encodeRecords(buildUnitRecords(1001)));

  expect(response.body.fields).toEqual({ file: "too_many_rows" });
});

test("refuses a file over 5 MB", async () => {
  const response = await importFile(Buffer.alloc(5 * MEGABYTE + 1, "a"));

  expect(response.status).toBe(413);
});

test("refuses a workbook that expands past 25 MB", async () => {
  const workbook = zipSync(
    { "xl/worksheets/sheet1.xml": new Uint8Array(26 * MEGABYTE) },
    { level: 1 },
  );

  const response = await importFile(Buffer.from(workbook));

  expect(response.body.fields).toEqual({ file: "content_too_large" });
});

test("refuses a workbook with a value in the sheet's last cell", async () => {
  const sheetPath = "xl/worksheets/sheet1.xml";
  const lastRow = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>';
  const files = unzipSync(await encodeXlsx(buildUnitRecords(1)));
  files[sheetPath] = strToU8(strFromU8(files[sheetPath]).replace("</sheetData>", `${lastRow}$&`));

  const response = await importFile(Buffer.from(zipSync(files)));

  expect(response.body.fields).toEqual({ file: "content_too_large" });
});

test.each([
  ["an empty file", Buffer.alloc(0), "header_missing"],
  ["a file without a header", Buffer.from("4A,2400"), "header_missing"],
  ["UTF-16 text", Buffer.from("\uFEFFunit\tprice\n4A\t2400", "utf16le"), "not_utf8"],
  ["two columns for one field", Buffer.from("price,rent\n1,2"), "duplicate_column"],
  ["an unclosed quote", Buffer.from('unit,title\n4A,"Loft\n4B,Studio'), "unclosed_quote"],
  ["201 columns", Buffer.from(`unit,price${",note".repeat(199)}`), "content_too_large"],
  ["a damaged workbook", Buffer.from("PK\x03\x04damaged"), "unreadable"],
])("names the cause for %s", async (description, content, expectedCode) => {
  const response = await importFile(content);

  expect(response).toMatchObject({ status: 400, body: { fields: { file: expectedCode } } });
});

test("a price cell of a million hyphens gets a row error", async () => {
  const response = await importFile(Buffer.from(`unit,price\n4A,1${"-".repeat(1_000_000)}`));

  expect(response.body.rows[0].errors).toMatchObject([{ code: "not_a_number" }]);
});

test("a date cell beyond the range of dates gets a row error", async () => {
  const dateCell = { value: 2125551234, type: Number, format: "m/d/yyyy" };

  const response = await importFile(
    encodeXlsx([
      ["unit", "available from"],
      ["4A", dateCell],
    ]),
  );

  expect(response.body.rows[0].errors).toMatchObject([{ code: "not_a_date" }]);
});
