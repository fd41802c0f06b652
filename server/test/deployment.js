const supertest = require("supertest");
const { loadConfig } = require("../config/environment");
const { createLogger } = require("../config/logger");
const { createContext } = require("../context");
const { startServerProcess } = require("./productionProcess");
const { startSmtpServer } = require("./smtpServer");
const { startTcpProxy } = require("./tcpProxy");
const { createTemporaryEnvironment } = require("./temporaryEnvironment");
const { waitUntil } = require("./waitUntil");

const FIND_WAITING_LOCKS_SQL = `
  SELECT FROM pg_locks JOIN pg_database ON pg_database.oid = database
  WHERE NOT granted AND datname = current_database() AND relation = $1::regclass`;

/** Blocks writes to a table, which pauses a request in the middle of its transaction. */
async function blockWrites({ sequelize, queryPrepared }, tableName) {
  const transaction = await sequelize.transaction();
  await sequelize.query(`LOCK TABLE ${tableName} IN SHARE MODE`, { transaction });
  return {
    waitForWriter: () =>
      waitUntil(async () => (await queryPrepared(FIND_WAITING_LOCKS_SQL, [tableName])).length > 0),
    release: () => transaction.rollback(),
  };
}

/**
 * Registers Jest hooks that give each test a deployment of its own: a database behind a TCP proxy,
 * a storage directory and an SMTP server. `startProcess` runs the production entry point on them.
 * `context` reaches the database directly, for factories and assertions.
 */
function useDeployment() {
  let environment;
  let serverProcesses;

  const deployment = {
    context: null,
    databaseProxy: null,
    smtp: null,
    blockWrites: (tableName) => blockWrites(deployment.context, tableName),
    async startProcess(variableOverrides) {
      const proxiedUrl = new URL(environment.variables.DATABASE_URL);
      proxiedUrl.host = `127.0.0.1:${deployment.databaseProxy.port}`;
      const serverProcess = await startServerProcess(require.resolve("../index"), {
        ...environment.variables,
        DATABASE_URL: proxiedUrl.href,
        SMTP_URL: deployment.smtp.url,
        ...variableOverrides,
      });
      serverProcesses.push(serverProcess);
      const requestAsGuest = () => supertest.agent(serverProcess.url);
      const requestAs = ({ token }) => requestAsGuest().auth(token, { type: "bearer" });
      return { ...serverProcess, requestAsGuest, requestAs };
    },
  };

  beforeEach(async () => {
    environment = await createTemporaryEnvironment(process.env.TEMPLATE_DATABASE_NAME);
    serverProcesses = [];
    const config = loadConfig(environment.variables);
    const { hostname, port } = new URL(config.databaseUrl);
    deployment.context = createContext({ config, logger: createLogger("silent") });
    deployment.databaseProxy = await startTcpProxy({ host: hostname, port: port || 5432 });
    deployment.smtp = await startSmtpServer();
  });

  afterEach(async () => {
    await Promise.all(serverProcesses.map((serverProcess) => serverProcess.stop("SIGKILL")));
    await deployment.context.closeDatabase();
    await deployment.databaseProxy.close();
    await deployment.smtp.close();
    await environment.destroy();
  });

  return deployment;
}

module.exports = { useDeployment };
