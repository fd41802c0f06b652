const { strFromU8, strToU8, unzipSync, zipSync } = require("fflate");
const readExcelFile = require("read-excel-file/node");
const { ApplicationError } = require("../../domain/errors");
const { createFileError } = require("../../domain/spreadsheet/table");

// fflate never returns more than an entry's declared size, so the sum bounds the memory.
function unzipXmlEntries(content, maxExpandedBytes) {
  let expandedBytes = 0;
  return unzipSync(content, {
    filter({ name, originalSize }) {
      expandedBytes += originalSize;
      if (expandedBytes > maxExpandedBytes) {
        throw createFileError(
          "content_too_large",
          `The workbook expands past ${maxExpandedBytes} bytes`,
        );
      }
      return /\.(xml|rels)$/.test(name);
    },
  });
}

// read-excel-file returns a cell like #REF! as empty, which would silently clear its field.
function convertErrorCellsToText(xmlBytes) {
  return strToU8(strFromU8(xmlBytes).replace(/(<(?:\w+:)?c [^<>]*?\bt=)"e"/g, '$1"str"'));
}

/**
 * @param {Buffer} content An XLSX file.
 * @param {number} maxExpandedBytes
 * @returns {Promise<Array<{name: string, records: unknown[][]}>>} Its sheets.
 */
async function readWorkbook(content, maxExpandedBytes) {
  try {
    const entries = Object.entries(unzipXmlEntries(content, maxExpandedBytes));
    const files = Object.fromEntries(
      entries.map(([name, bytes]) => [name, convertErrorCellsToText(bytes)]),
    );
    const sheets = await readExcelFile(Buffer.from(zipSync(files, { level: 0 })));
    return sheets.map(({ sheet, data }) => ({ name: sheet, records: data }));
  } catch (error) {
    if (error instanceof ApplicationError) throw error;
    throw createFileError("unreadable", `file is not an XLSX workbook: ${error.message}`);
  }
}

module.exports = { readWorkbook };
