const fs = require("node:fs");
const path = require("node:path");
const { chromium } = require("playwright-core");

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];
// Each new context would otherwise load the address bar's popups, for two seconds of CPU time.
const LAUNCH_ARGUMENTS = [
  "--disable-gpu",
  "--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup",
];

function launchChromium() {
  return chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
    args: LAUNCH_ARGUMENTS,
  });
}

function findChromium() {
  const executablePath = process.env.PATH.split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .find((candidatePath) => fs.existsSync(candidatePath));
  if (!executablePath) {
    throw new Error(`None of ${EXECUTABLE_NAMES.join(", ")} is on PATH; set CHROMIUM_PATH`);
  }
  return executablePath;
}

module.exports = { launchChromium };
