// Exports the iOS and Android Hermes bundles, and checks their size and content.
const assert = require("node:assert");
const { execFileSync } = require("node:child_process");
const fs = require("node:fs");
const path = require("node:path");

const CLIENT_DIRECTORY = path.join(__dirname, "../client");
const OUTPUT_DIRECTORY = path.join(CLIENT_DIRECTORY, "dist");
const MAX_BUNDLE_BYTES = 6_500_000;
const NON_PRODUCTION_SOURCE_PATTERN = /(^|\/)client\/(dev|test|__tests__)\/|react-native-web\//;

function readJsonOutput(relativePath) {
  return JSON.parse(fs.readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), "utf8"));
}

function checkBundle(platform, { bundle, assets }) {
  const { size } = fs.statSync(path.join(OUTPUT_DIRECTORY, bundle));
  const { sources } = readJsonOutput(`${bundle}.map`);
  const fontCount = assets.filter((asset) => asset.ext === "ttf").length;

  assert(bundle.endsWith(".hbc"), `${bundle} is not Hermes bytecode`);
  assert(size <= MAX_BUNDLE_BYTES, `${bundle} has ${size} bytes, over ${MAX_BUNDLE_BYTES}`);
  assert.equal(fontCount, 1, `${bundle} has ${fontCount} fonts, expected 1`);
  assert(
    sources.some((source) => source.endsWith("client/src/App.js")),
    `${bundle}.map lacks App.js`,
  );
  assert.deepEqual(
    sources.filter((source) => NON_PRODUCTION_SOURCE_PATTERN.test(source)),
    [],
  );
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB, one font, no development code`);
}

execFileSync("npx", ["expo", "export", "--platform=ios", "--platform=android", "--source-maps"], {
  cwd: CLIENT_DIRECTORY,
  stdio: "inherit",
});
for (const [platform, files] of Object.entries(readJsonOutput("metadata.json").fileMetadata)) {
  checkBundle(platform, files);
}
