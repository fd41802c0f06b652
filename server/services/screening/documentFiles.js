/**
 * Deletes check documents after the transaction that deleted their rows has committed. A failure is
 * only logged: the document cleanup job deletes files that no check refers to.
 * @param {import("../../context").Context} context
 * @param {string[]} keys
 * @returns {Promise<void>}
 */
async function deleteDocumentFiles({ documentStorage, logger }, keys) {
  try {
    await Promise.all(keys.map((key) => documentStorage.deleteFile(key)));
  } catch (error) {
    logger.warn({ error }, "Deleting check documents failed");
  }
}

module.exports = { deleteDocumentFiles };
