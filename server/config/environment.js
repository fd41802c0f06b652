const path = require("node:path");
const { cleanEnv, email, host, num, port, str, url } = require("envalid");

const VARIABLES = {
  DATABASE_URL: str({ desc: "PostgreSQL address, like postgres://user:password@host/floorlark" }),
  SMTP_URL: url({ desc: "SMTP address, like smtps://user:password@host" }),
  MAIL_FROM: str({ desc: "Sender of all mail, like Floorlark <hello@example.com>" }),
  STORAGE_DIRECTORY: str({ desc: "Directory for photos and check documents" }),
  PUBLIC_URL: url({ desc: "Address at which users reach the server" }),
  HOST: host({ default: "127.0.0.1" }),
  PORT: port({ default: 3000 }),
  TRUST_PROXY: str({ default: "loopback" }),
  LOG_LEVEL: str({ default: "info", choices: ["debug", "info", "warn", "error", "silent"] }),
  DATABASE_POOL_SIZE: num({ default: 10 }),
  PASSWORD_HASH_ROUNDS: num({ default: 12 }),
  COUNTRY_CODE: str({ default: "US" }),
  CURRENCY: str({ default: "USD", choices: Intl.supportedValuesOf("currency") }),
  LOCALE: str({ default: "en-US" }),
  SUPPORT_EMAIL: email({ default: undefined }),
};

function throwOnInvalidVariables({ errors }) {
  const lines = Object.entries(errors).map(([name, error]) => `  ${name}: ${error.message}`);
  if (lines.length > 0) {
    throw new Error(`Missing or invalid environment variables:\n${lines.join("\n")}`);
  }
}

function extractAddress(mailbox) {
  return mailbox.match(/<(.+)>/)?.[1] ?? mailbox;
}

/**
 * Validates environment variables and returns the server's configuration.
 * @param {Record<string, string | undefined>} variables
 */
function loadConfig(variables) {
  const environment = cleanEnv(variables, VARIABLES, { reporter: throwOnInvalidVariables });
  return {
    databaseUrl: environment.DATABASE_URL,
    databasePoolSize: environment.DATABASE_POOL_SIZE,
    smtpUrl: environment.SMTP_URL,
    mailFrom: environment.MAIL_FROM,
    storageDirectory: path.resolve(environment.STORAGE_DIRECTORY),
    publicUrl: environment.PUBLIC_URL.replace(/\/+$/, ""),
    host: environment.HOST,
    port: environment.PORT,
    trustProxy: environment.TRUST_PROXY,
    logLevel: environment.LOG_LEVEL,
    passwordHashRounds: environment.PASSWORD_HASH_ROUNDS,
    countryCode: environment.COUNTRY_CODE.toUpperCase(),
    currency: environment.CURRENCY,
    locale: Intl.getCanonicalLocales(environment.LOCALE)[0],
    supportEmail: environment.SUPPORT_EMAIL ?? extractAddress(environment.MAIL_FROM),
  };
}

module.exports = { loadConfig };
