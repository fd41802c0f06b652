const js = require("@eslint/js");
const importPlugin = require("eslint-plugin-import");
const globals = require("globals");

const HANDLERS = ["./routes", "./realtime", "./middleware"];
const PRODUCTION = [
  ...HANDLERS,
  ...["./serializers", "./services", "./models", "./domain", "./adapters", "./config", "./scripts"],
  ...["./index.js", "./app.js", "./context.js", "./server.js", "./lifecycle.js"],
];

// Imports point one way: handlers → services → models → domain.
const IMPORT_ZONES = [
  { target: PRODUCTION, from: ["./dev", "./test", "./bench", "./__tests__"] },
  { target: ".", from: "../client" },
  { target: HANDLERS, from: "./models" },
  { target: ["./services", "./serializers"], from: HANDLERS },
  { target: "./models", from: [...HANDLERS, "./serializers", "./services"] },
  { target: "./domain", from: [...HANDLERS, "./serializers", "./services", "./models"] },
];

module.exports = [
  js.configs.recommended,
  {
    languageOptions: { sourceType: "commonjs", globals: globals.node },
    linterOptions: { reportUnusedDisableDirectives: "error" },
    plugins: { import: importPlugin },
    rules: {
      curly: ["error", "multi-line"],
      eqeqeq: ["error", "smart"],
      "no-console": "error",
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "prefer-const": "error",
      "import/no-restricted-paths": ["error", { basePath: __dirname, zones: IMPORT_ZONES }],
    },
  },
  { files: ["scripts/**", "dev/**", "bench/**"], rules: { "no-console": "off" } },
  { files: ["__tests__/**", "test/**"], languageOptions: { globals: globals.jest } },
];
