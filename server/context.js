const path = require("node:path");
const { createFileStorage } = require("./adapters/fileStorage");
const { openDatabase } = require("./models/database");

const SYSTEM_CLOCK = { now: () => new Date() };

/**
 * @typedef {ReturnType<typeof createContext>} Context The first argument of every service.
 * @typedef {{id: string, role: "member" | "moderator", tokenId: string}} Viewer
 * @typedef {import("sequelize").Transaction} Transaction
 */

/**
 * Combines the adapters that an entry point chose with the database and the file storage.
 * @param {object} dependencies
 * @param {ReturnType<import("./config/environment").loadConfig>} dependencies.config
 * @param {import("pino").Logger} dependencies.logger
 * @param {{sendMail: (message: object) => Promise<unknown>}} dependencies.mailer
 * @param {{now: () => Date}} [dependencies.clock]
 */
function createContext({ config, logger, mailer, clock = SYSTEM_CLOCK }) {
  return {
    config,
    logger,
    mailer,
    clock,
    photoStorage: createFileStorage(path.join(config.storageDirectory, "photos")),
    documentStorage: createFileStorage(path.join(config.storageDirectory, "documents")),
    uploadStorage: createFileStorage(path.join(config.storageDirectory, "uploads")),
    ...openDatabase(config, logger),
  };
}

module.exports = { createContext };
