const { once } = require("node:events");
const { startServer } = require("./server");
const { startJobs } = require("./services/cron/scheduler");

/**
 * Runs the server and the scheduled jobs until SIGTERM or SIGINT, then drains and exits.
 * @param {import("./context").Context} context
 * @param {import("node:http").RequestListener} app
 */
async function serveUntilSignal(context, app) {
  const server = await startServer(context, app);
  const jobs = startJobs(context);
  context.logger.info({ host: context.config.host, port: server.port }, "Server is listening");

  const [signal] = await Promise.race([once(process, "SIGTERM"), once(process, "SIGINT")]);
  context.logger.info({ signal }, "Server is shutting down");
  await Promise.all([server.close(), jobs.stop()]);
  await context.closeDatabase();
  // During a database outage, pg-listen keeps reconnecting after it is closed.
  process.exit(0);
}

module.exports = { serveUntilSignal };
