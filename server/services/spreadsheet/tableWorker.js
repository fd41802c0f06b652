// The worker thread of tableReading.js. It posts a Table, or throws a ValidationError.
const fs = require("node:fs/promises");
const { parentPort, workerData } = require("node:worker_threads");
const { extractTable } = require("../../domain/spreadsheet/table");
const { readCsv } = require("./csvReading");
const { readWorkbook } = require("./workbookReading");

const ZIP_SIGNATURE = Buffer.from("PK\x03\x04");

function trimCell(cell) {
  return typeof cell === "string" ? cell.trim() : (cell ?? "");
}

async function postTable({ filePath, maxExpandedBytes, maxRowCount }) {
  const content = await fs.readFile(filePath);
  const isWorkbook = content.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE);
  const sheets = isWorkbook ? await readWorkbook(content, maxExpandedBytes) : readCsv(content);
  for (const sheet of sheets) sheet.records = sheet.records.map((cells) => cells.map(trimCell));
  parentPort.postMessage(extractTable(sheets, maxRowCount));
}

postTable(workerData);
