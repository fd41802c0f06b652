const { createSmtpMailer } = require("./adapters/smtpMailer");
const { createApp } = require("./app");
const { loadConfig } = require("./config/environment");
const { createLogger } = require("./config/logger");
const { createContext } = require("./context");
const { serveUntilSignal } = require("./lifecycle");
const { runCommand } = require("./scripts/command");

runCommand(async () => {
  const config = loadConfig(process.env);
  const logger = createLogger(config.logLevel);
  const context = createContext({ config, logger, mailer: createSmtpMailer(config) });
  await serveUntilSignal(context, createApp(context));
});
