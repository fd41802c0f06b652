const fs = require("node:fs/promises");
const path = require("node:path");
const { UnavailableError } = require("../domain/errors");

async function runFileOperation(operation) {
  try {
    return await operation();
  } catch (error) {
    throw new UnavailableError("storage_unavailable", `File storage failed: ${error.code}`, error);
  }
}

/**
 * Stores files under `directory`. A key is a relative path that the server generated.
 * @param {string} directory
 */
function createFileStorage(directory) {
  const resolveKey = (key) => path.join(directory, key);

  return {
    directory,

    /** Resolves once the content is on disk, so a row committed afterwards never lacks its file. */
    writeFile: (key, content) =>
      runFileOperation(async () => {
        await fs.mkdir(path.dirname(resolveKey(key)), { recursive: true });
        await fs.writeFile(resolveKey(key), content, { flush: true, mode: 0o640 });
      }),

    readFile: (key) => runFileOperation(() => fs.readFile(resolveKey(key))),

    /** Deleting an absent file succeeds. */
    deleteFile: (key) => runFileOperation(() => fs.rm(resolveKey(key), { force: true })),

    /** Yields the key of each file that was last modified before `instant`. */
    async *listKeysOlderThan(instant) {
      await fs.mkdir(directory, { recursive: true });
      for (const key of await fs.readdir(directory, { recursive: true })) {
        // Another process may delete the file between the two calls.
        const status = await fs.stat(resolveKey(key)).catch(() => null);
        if (status?.isFile() && status.mtime < instant) yield key;
      }
    },
  };
}

module.exports = { createFileStorage };
