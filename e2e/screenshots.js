// Usage: node e2e/screenshots.js [--font-scale=2] [PATTERN ...]
// Captures the scenarios of e2e/screens/ whose "file/name" matches a pattern, or all of them.
// --font-scale emulates the phone's text size setting.
const fs = require("node:fs");
const path = require("node:path");
const { parseArgs } = require("node:util");
const { findAccessibilityViolations } = require("./support/accessibility");
const { getScreenshotName, writeContactSheet } = require("./support/contactSheet");
const { startEnvironment } = require("./support/environment");
const { PHONE_SIZES } = require("./support/phoneSizes");

/**
 * @typedef {object} Scenario
 * @property {string} name Unique; the screenshots are named after it.
 * @property {"seeker" | "provider" | "moderator" | "new" | "guest"} [user] Omitted: first launch.
 * @property {(context: {app, page, backend, user}) => Promise<void>} run Reaches the state.
 */

const SCENARIO_DIRECTORY = path.join(__dirname, "screens");
const OUTPUT_DIRECTORY = path.resolve(__dirname, "../screenshots");
const SEED_EMAILS = {
  seeker: "maya@example.com",
  provider: "daniel@example.com",
  moderator: "morgan@example.com",
};

const seedUsersByRole = new Map();

/** @returns {Scenario[]} */
function loadScenarios(patterns) {
  const matcher = new RegExp(patterns.join("|"));
  return fs.readdirSync(SCENARIO_DIRECTORY).flatMap((fileName) => {
    const scenarios = require(path.join(SCENARIO_DIRECTORY, fileName));
    return scenarios.filter(({ name }) => matcher.test(`${path.parse(fileName).name}/${name}`));
  });
}

async function getUser(backend, role) {
  if (role === "new") {
    return backend.signUp();
  }
  // One sign-in for each role stays below the rate limit.
  if (!seedUsersByRole.has(role)) {
    seedUsersByRole.set(role, await backend.signIn(SEED_EMAILS[role]));
  }
  return seedUsersByRole.get(role);
}

async function runScenario(scenario, app, backend) {
  let user;
  if (scenario.user === "guest") {
    await app.browseAsGuest();
  } else if (scenario.user) {
    user = await getUser(backend, scenario.user);
    await app.signInAs(user);
  }
  await scenario.run({ app, page: app.page, backend, user });
}

// A scenario that fails is still captured, since the picture usually shows the cause.
async function captureScenario(scenario, { backend, createApp }, fontScale) {
  const app = await createApp();
  await app.setFontScale(fontScale);
  const problems = [];
  await runScenario(scenario, app, backend).catch((error) => problems.push(error.message));
  for (const size of PHONE_SIZES) {
    await app.setPhoneSize(size);
    await app.waitUntilIdle();
    await app.page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, getScreenshotName(scenario.name, size)),
    });
  }
  problems.push(...app.errors, ...(await findAccessibilityViolations(app.page)));
  await app.close();
  return problems;
}

function parseArguments() {
  const options = { "font-scale": { type: "string", default: "1" } };
  const { values, positionals } = parseArgs({ options, allowPositionals: true });
  const fontScale = Number(values["font-scale"]);
  if (!(fontScale > 0)) {
    throw new Error(`--font-scale must be a positive number, received "${values["font-scale"]}"`);
  }
  return { fontScale, patterns: positionals };
}

async function main() {
  const { fontScale, patterns } = parseArguments();
  const scenarios = loadScenarios(patterns);
  if (scenarios.length === 0) {
    throw new Error(`No scenario matches ${patterns.join(" or ")}`);
  }
  const environment = await startEnvironment({ seed: true });
  try {
    for (const scenario of scenarios) {
      const problems = await captureScenario(scenario, environment, fontScale);
      console.log(
        [`${problems.length > 0 ? "FAIL" : "ok"} ${scenario.name}`, ...problems].join("\n  "),
      );
      if (problems.length > 0) {
        process.exitCode = 1;
      }
    }
    const sheetCount = await writeContactSheet({
      browser: environment.browser,
      outputDirectory: OUTPUT_DIRECTORY,
      scenarioNames: scenarios.map(({ name }) => name),
    });
    console.log(
      `Wrote index.html and sheet-1.png to sheet-${sheetCount}.png in ${OUTPUT_DIRECTORY}`,
    );
  } finally {
    await environment.stop();
  }
}

main();
