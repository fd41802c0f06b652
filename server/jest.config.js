module.exports = {
  testMatch: ["<rootDir>/__tests__/**/*.test.js"],
  transform: {},
  globalSetup: "./test/globalSetup.js",
  globalTeardown: "./test/globalTeardown.js",
  restoreMocks: true,
  testTimeout: 60_000,
  // Each worker holds up to 13 of PostgreSQL's default 100 connections.
  maxWorkers: 3,
};
