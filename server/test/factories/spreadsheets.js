const { stringify } = require("csv-stringify/sync");
const writeExcelFile = require("write-excel-file/universal");

/** A clean spreadsheet row, as cell values by header. An undefined override removes the column. */
function buildUnitRow(overrides = {}) {
  const row = {
    "external id": "4A",
    type: "private_office",
    title: "Sunny office for four",
    description: "A private room with a solid door and windows that open.",
    address: "100 Franklin St",
    "postal code": "02110",
    price: 2400,
    period: "month",
    "size m2": 111.48,
    capacity: 4,
    furnished: "true",
    amenities: "wifi, pet_friendly",
    "available from": "2027-03-01",
    ...overrides,
  };
  return Object.fromEntries(Object.entries(row).filter(([, cell]) => cell !== undefined));
}

/** Converts rows by header to a header record and one record for each row. */
function buildRecords(...rows) {
  return [Object.keys(rows[0]), ...rows.map(Object.values)];
}

function encodeCsv(records, options) {
  return Buffer.from(stringify(records, options));
}

/** @param {Record<string, unknown[][]>} recordsBySheetName */
async function encodeWorkbook(recordsBySheetName) {
  const sheets = Object.entries(recordsBySheetName).map(([sheet, data]) => ({
    sheet,
    data,
    dateFormat: "m/d/yyyy",
  }));
  const blob = await writeExcelFile(sheets).toBlob();
  return Buffer.from(await blob.arrayBuffer());
}

function encodeXlsx(records) {
  return encodeWorkbook({ Units: records });
}

/** Sends a file's content, or a promise of it, to POST /listings/import. */
async function postImport(agent, content, { dryRun = false } = {}) {
  const file = await content;
  return agent.post("/listings/import").query({ dryRun }).attach("file", file, "units");
}

module.exports = { buildUnitRow, buildRecords, encodeCsv, encodeWorkbook, encodeXlsx, postImport };
