const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");
const globals = require("globals");

// A layer imports only the layers after it.
const CLIENT_LAYERS = [
  "navigation",
  "components",
  "hooks",
  "context",
  "services",
  "utils",
  "theme",
].map((name) => `./client/src/${name}`);

const IMPORT_ZONES = [
  ...CLIENT_LAYERS.slice(1).map((target, index) => ({
    target,
    from: CLIENT_LAYERS.slice(0, index + 1),
  })),
  {
    target: ["./client/src", "./client/index.js"],
    from: ["./client/dev", "./client/test", "./client/__tests__"],
  },
  { target: "./client", from: "./server" },
];

module.exports = defineConfig([
  // The server has its own configuration.
  globalIgnores(["server", "screenshots", "**/dist", "**/.expo", "**/schema.d.ts"]),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: "error" },
    rules: {
      curly: ["error", "multi-line"],
      "prefer-const": "error",
      // The rule rebuilds its SCC graph for each file, which costs more than it saves.
      "import/no-cycle": ["error", { ignoreExternal: true, disableScc: true }],
      "import/no-restricted-paths": ["error", { basePath: __dirname, zones: IMPORT_ZONES }],
    },
  },
  {
    files: ["**/*.config.js", "**/scripts/**", "e2e/**"],
    languageOptions: { globals: globals.node },
  },
  {
    files: ["client/__tests__/**", "client/test/**", "e2e/**"],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
