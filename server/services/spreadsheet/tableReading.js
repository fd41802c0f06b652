const { once } = require("node:events");
const { Worker } = require("node:worker_threads");
const pLimit = require("p-limit");
const { schemas } = require("../../config/contract");
const { PayloadTooLargeError } = require("../../domain/errors");
const { createFileError } = require("../../domain/spreadsheet/table");

const MAX_BYTES = schemas.ImportUpload["x-max-bytes"];
const WORKER_HEAP_MB = 96;
const WORKER_TIMEOUT_MS = 12_000;
const RESOURCE_ERROR_CODES = ["ERR_WORKER_OUT_OF_MEMORY", "ABORT_ERR"];

const limitConcurrency = pLimit(2);

// A small workbook with a value in its last cell expands to billions of empty cells. A worker bounds
// the memory and the time that such a file takes, and keeps parsing off the event loop.
async function runTableWorker(filePath) {
  const worker = new Worker(require.resolve("./tableWorker"), {
    resourceLimits: { maxOldGenerationSizeMb: WORKER_HEAP_MB },
    workerData: {
      filePath,
      maxExpandedBytes: schemas.ImportUpload["x-max-expanded-bytes"],
      maxRowCount: schemas.ImportUpload["x-max-rows"],
    },
  });
  try {
    const [table] = await once(worker, "message", {
      signal: AbortSignal.timeout(WORKER_TIMEOUT_MS),
    });
    return table;
  } catch (error) {
    // An error loses its class, and keeps its properties, when it crosses threads.
    if (error.fields) throw createFileError(error.fields.file, error.message);
    if (!RESOURCE_ERROR_CODES.includes(error.code)) throw error;
    throw createFileError(
      "content_too_large",
      `Reading file needs over ${WORKER_HEAP_MB} MB or ${WORKER_TIMEOUT_MS} ms`,
    );
  } finally {
    await worker.terminate();
  }
}

/**
 * Reads the listing table of an uploaded CSV or XLSX file.
 * @param {{path: string, size: number}} [file]
 * @returns {Promise<import("../../domain/spreadsheet/table").Table>}
 */
async function readTable(file) {
  if (!file) throw createFileError("required", "file is not a file upload");
  if (file.size > MAX_BYTES) {
    throw new PayloadTooLargeError(
      "payload_too_large",
      `file has ${file.size} bytes, and the maximum is ${MAX_BYTES}`,
    );
  }
  return limitConcurrency(() => runTableWorker(file.path));
}

module.exports = { readTable };
