// Runs the real server on a temporary database for the app's acceptance and e2e tests.
// Start it with child_process.fork; the argument --seed adds the development seed.
//   Sends:    {type: "ready", url, databaseUrl}, {type: "mail", mail}, {type: "moderatorGranted", email}
//   Receives: {type: "grantModerator", email}
// It drops its database on SIGTERM or when the parent disconnects.
const { once } = require("node:events");
const { loadConfig } = require("../config/environment");
const { createLogger } = require("../config/logger");
const { createContext } = require("../context");
const { createPreviewApp } = require("../dev/previewApp");
const { seedDatabase } = require("../dev/seed/seedDatabase");
const { runCommand } = require("../scripts/command");
const { migrateDatabase } = require("../scripts/databaseMigration");
const { startServer } = require("../server");
const mailDeliveryJob = require("../services/cron/mailDeliveryJob");
const { startJobs } = require("../services/cron/scheduler");
const { createTemporaryEnvironment } = require("./temporaryEnvironment");

function sendToParent(message) {
  if (process.connected) process.send(message);
}

const ipcMailer = {
  sendMail: async ({ to, subject, text }) =>
    sendToParent({ type: "mail", mail: { to, subject, text } }),
};

async function serveUntil(termination, variables) {
  await migrateDatabase(variables.DATABASE_URL);
  const config = { ...loadConfig(variables), port: 0 };
  const context = createContext({ config, logger: createLogger("error"), mailer: ipcMailer });
  if (process.argv.includes("--seed")) {
    await seedDatabase(context, { photoDirectory: process.env.SEED_PHOTO_DIRECTORY });
  }

  const server = await startServer(context, createPreviewApp(context));
  config.publicUrl = `http://127.0.0.1:${server.port}`;
  // The other jobs would send notifications at times that a test does not control.
  const jobs = startJobs(context, [mailDeliveryJob]);
  process.on("message", async ({ email }) => {
    await context.models.Profile.update({ role: "moderator" }, { where: { email } });
    sendToParent({ type: "moderatorGranted", email });
  });
  sendToParent({ type: "ready", url: config.publicUrl, databaseUrl: config.databaseUrl });

  await termination;
  await Promise.all([server.close(), jobs.stop()]);
  await context.closeDatabase();
}

runCommand(async () => {
  const termination = Promise.race(
    ["SIGTERM", "SIGINT", "disconnect"].map((name) => once(process, name)),
  );
  const environment = await createTemporaryEnvironment();
  try {
    await serveUntil(termination, environment.variables);
  } finally {
    await environment.destroy();
  }
  process.exit(0);
});
