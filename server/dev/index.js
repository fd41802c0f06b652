const path = require("node:path");
const createPrettyStream = require("pino-pretty");
const { loadConfig } = require("../config/environment");
const { createLogger } = require("../config/logger");
const { createContext } = require("../context");
const { serveUntilSignal } = require("../lifecycle");
const { runCommand } = require("../scripts/command");
const { getDatabaseName, getDevDatabaseUrl } = require("./databaseAdministration");
const { prepareDevDatabase } = require("./devDatabase");
const { createPreviewApp } = require("./previewApp");
const { TEST_LOGINS, TEST_PASSWORD } = require("./seed/accounts");

const consoleMailer = {
  async sendMail({ to, subject, text }) {
    console.log(`\nMail to ${to}: ${subject}\n${text.replace(/^/gm, "  ")}\n`);
  },
};

function loadDevConfig() {
  const databaseUrl = getDevDatabaseUrl();
  return loadConfig({
    SMTP_URL: "smtp://localhost",
    MAIL_FROM: "Floorlark <hello@floorlark.example>",
    STORAGE_DIRECTORY: path.join(__dirname, "storage", getDatabaseName(databaseUrl)),
    PUBLIC_URL: `http://localhost:${process.env.PORT ?? 3000}`,
    // A phone reaches the server over the local network.
    HOST: "0.0.0.0",
    ...process.env,
    DATABASE_URL: databaseUrl,
  });
}

function printTestLogins() {
  const lines = Object.entries(TEST_LOGINS).map(([role, email]) => `  ${role.padEnd(10)} ${email}`);
  console.log(`\nTest logins, all with the password ${TEST_PASSWORD}\n${lines.join("\n")}\n`);
}

runCommand(async () => {
  const config = loadDevConfig();
  const logStream = createPrettyStream({ ignore: "pid,hostname", singleLine: true });
  const logger = createLogger(config.logLevel, logStream);
  const context = createContext({ config, logger, mailer: consoleMailer });
  await prepareDevDatabase(context, { photoDirectory: process.env.SEED_PHOTO_DIRECTORY });
  printTestLogins();
  await serveUntilSignal(context, createPreviewApp(context));
});
