const { once } = require("node:events");
const net = require("node:net");
const { pipeline } = require("node:stream");
const { createLogger } = require("../../config/logger");
const { buildDatabaseUrl } = require("../../dev/databaseAdministration");
const { isDatabaseUnavailable, openDatabase } = require("../../models/database");

/** Queries through a proxy that calls `closeSocket` at Sequelize's first SET statement. */
async function getSetupError(closeSocket) {
  const url = new URL(buildDatabaseUrl("postgres"));
  const target = { host: url.hostname, port: url.port || 5432 };
  const proxy = net.createServer((socket) => {
    socket.on("data", (chunk) => {
      if (chunk.includes("SET client_min_messages")) closeSocket(socket);
    });
    pipeline(socket, net.connect(target), socket, () => {});
  });
  await once(proxy.listen(0, "127.0.0.1"), "listening");
  url.host = `127.0.0.1:${proxy.address().port}`;
  const database = openDatabase({ databaseUrl: url.href }, createLogger("silent"));

  const setupError = await database.sequelize.authenticate().catch((error) => error);
  await database.closeDatabase();
  await once(proxy.close(), "close");
  return setupError;
}

test.each([
  ["closed", (socket) => socket.destroy()],
  ["reset", (socket) => socket.resetAndDestroy()],
])("a connection that is %s during its setup counts as an outage", async (state, closeSocket) => {
  expect(isDatabaseUnavailable(await getSetupError(closeSocket))).toBe(true);
});
