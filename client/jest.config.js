const UNTRANSPILED_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@shopify/flash-list",
  "@gorhom",
  "supercluster",
  "kdbush",
];

function createProject(platform) {
  // A project cannot hold the preset's `watchPlugins`, which is a global option.
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName: platform,
    testMatch: ["<rootDir>/__tests__/**/*.test.js"],
    modulePathIgnorePatterns: ["<rootDir>/dev/dist"],
    resolver: "<rootDir>/test/setup/resolver.js",
    setupFiles: [...preset.setupFiles, "react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: [
      "<rootDir>/test/setup/nativeModules.js",
      "<rootDir>/test/setup/hermesGlobals.js",
      "<rootDir>/test/setup/testingLibrary.js",
    ],
    clearMocks: true,
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      // The Node builds reach a real server; the React Native builds need native networking.
      "^axios$": require.resolve("axios"),
      "^ws$": require.resolve("ws"),
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join("|")}))`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
  };
}

module.exports = {
  projects: ["ios", "android"].map(createProject),
  // The first test of a file also pays for transforming the modules that load lazily.
  testTimeout: 120_000,
};
