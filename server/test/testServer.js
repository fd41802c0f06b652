const fs = require("node:fs/promises");
const supertest = require("supertest");
const { createSmtpMailer } = require("../adapters/smtpMailer");
const { createApp } = require("../app");
const { loadConfig } = require("../config/environment");
const { createLogger } = require("../config/logger");
const { createContext } = require("../context");
const { startServer } = require("../server");
const { deliverQueuedMail } = require("../services/mail/outbox");
const { startSmtpServer } = require("./smtpServer");
const { createTemporaryEnvironment } = require("./temporaryEnvironment");
const { createTestClock, START_TIME } = require("./testClock");

async function findEmptyTableNames({ sequelize, queryPrepared }) {
  const emptyTableNames = [];
  for (const tableName of await sequelize.getQueryInterface().showAllTables()) {
    const rows = await queryPrepared(`SELECT FROM "${tableName}" LIMIT 1`);
    if (rows.length === 0) emptyTableNames.push(tableName);
  }
  return emptyTableNames;
}

// TRUNCATE recreates every table's files, which takes far longer than deleting a few rows. One
// statement needs no foreign key order. Deleting fires triggers that write rows, so it repeats.
async function emptyTables({ queryPrepared }, tableNames) {
  const probes = tableNames.map((name) => `(SELECT '${name}' AS name FROM ${name} LIMIT 1)`);
  const filledNames = (await queryPrepared(probes.join(" UNION ALL "))).map(({ name }) => name);
  if (filledNames.length === 0) return;

  const deletions = filledNames.map((name) => `deleted_${name} AS (DELETE FROM ${name})`);
  // The audit log refuses DELETE.
  const hasAuditEvents = filledNames.includes("audit_events");
  await queryPrepared(
    hasAuditEvents ? "TRUNCATE audit_events" : `WITH ${deletions.join(", ")} SELECT`,
  );
  await emptyTables({ queryPrepared }, tableNames);
}

/**
 * Registers Jest hooks that run the real server on a temporary database, with responses validated
 * against openapi.yaml. Each test starts with no rows apart from the postal data, no files, no mail
 * and the clock at START_TIME, and fails if it causes a 500 response.
 */
function useTestServer() {
  let environment;
  let httpServer;
  let emptyTableNames;

  const server = {
    clock: createTestClock(),
    logEntries: [],
    context: null,
    smtp: null,
    url: null,
    requestAsGuest: () => supertest.agent(server.url),
    requestAs: ({ token }) => server.requestAsGuest().auth(token, { type: "bearer" }),
    /** Sends the queued mail, and returns every mail received in this test. */
    async deliverMail() {
      await deliverQueuedMail(server.context);
      return server.smtp.mails;
    },
  };

  beforeAll(async () => {
    environment = await createTemporaryEnvironment(process.env.TEMPLATE_DATABASE_NAME);
    server.smtp = await startSmtpServer();
    const config = {
      ...loadConfig({ ...environment.variables, SMTP_URL: server.smtp.url }),
      port: 0,
    };
    server.context = createContext({
      config,
      logger: createLogger("info", { write: (line) => server.logEntries.push(JSON.parse(line)) }),
      mailer: createSmtpMailer(config),
      clock: server.clock,
    });
    const app = createApp(server.context, { validateResponses: true });
    httpServer = await startServer(server.context, app);
    server.url = `http://127.0.0.1:${httpServer.port}`;
    emptyTableNames = await findEmptyTableNames(server.context);
  });

  afterEach(async () => {
    const { photoStorage, documentStorage } = server.context;
    const internalErrors = server.logEntries.filter((entry) => entry.code === "internal_error");
    await emptyTables(server.context, emptyTableNames);
    for (const { directory } of [photoStorage, documentStorage]) {
      await fs.rm(directory, { recursive: true, force: true });
    }
    server.clock.setTime(START_TIME);
    server.logEntries = [];
    Object.assign(server.smtp, { mails: [], isAvailable: true });
    expect(internalErrors.map((entry) => entry.error)).toEqual([]);
  });

  afterAll(async () => {
    await httpServer.close();
    await server.context.closeDatabase();
    await server.smtp.close();
    await environment.destroy();
  });

  return server;
}

module.exports = { useTestServer };
