const { loadConfig } = require("../../config/environment");

const REQUIRED_VARIABLES = {
  DATABASE_URL: "postgres://localhost/floorlark",
  SMTP_URL: "smtp://localhost",
  MAIL_FROM: "Floorlark <hello@example.com>",
  STORAGE_DIRECTORY: "storage",
  PUBLIC_URL: "https://example.com/",
};

test.each(Object.keys(REQUIRED_VARIABLES))("a missing %s is named in the error", (name) => {
  expect(() => loadConfig({ ...REQUIRED_VARIABLES, [name]: undefined })).toThrow(name);
});

test("the server listens on loopback by default", () => {
  expect(loadConfig(REQUIRED_VARIABLES)).toMatchObject({ host: "127.0.0.1", port: 3000 });
});

test("the support address defaults to the sender's address", () => {
  expect(loadConfig(REQUIRED_VARIABLES).supportEmail).toBe("hello@example.com");
});

test("PUBLIC_URL loses its trailing slash", () => {
  expect(loadConfig(REQUIRED_VARIABLES).publicUrl).toBe("https://example.com");
});
