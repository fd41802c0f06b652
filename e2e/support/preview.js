const { execFile } = require("node:child_process");
const { once } = require("node:events");
const fs = require("node:fs");
const http = require("node:http");
const path = require("node:path");
const { promisify } = require("node:util");

const CLIENT_DIRECTORY = path.resolve(__dirname, "../../client");
const OUTPUT_DIRECTORY = path.join(CLIENT_DIRECTORY, "dev/dist");
const INDEX_PATH = path.join(OUTPUT_DIRECTORY, "index.html");
const SOURCE_PATHS = ["src", "dev/index.js", "dev/public", "dev/standIns", "../package-lock.json"];

/** Builds the browser preview, unless the last build is current, and serves it on a free port. */
async function startPreview() {
  if (isBuildStale()) {
    await buildPreview();
  }
  const server = http.createServer(serveFile).listen(0, "127.0.0.1");
  await once(server, "listening");
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    stop: () => server.close().closeAllConnections(),
  };
}

function isBuildStale() {
  const builtAtMs = fs.statSync(INDEX_PATH, { throwIfNoEntry: false })?.mtimeMs ?? 0;
  return SOURCE_PATHS.some((source) =>
    isChangedSince(path.join(CLIENT_DIRECTORY, source), builtAtMs),
  );
}

function isChangedSince(sourcePath, timeMs) {
  const stats = fs.statSync(sourcePath);
  const entries = stats.isDirectory() ? fs.readdirSync(sourcePath) : [];
  return (
    stats.mtimeMs > timeMs ||
    entries.some((entry) => isChangedSince(path.join(sourcePath, entry), timeMs))
  );
}

async function buildPreview() {
  const command = [require.resolve("expo/bin/cli"), "export", "--platform", "web", "--no-minify"];
  await promisify(execFile)(process.execPath, command, { cwd: path.join(CLIENT_DIRECTORY, "dev") });
}

// Every path that is not a file is a route of the single-page app.
function serveFile(request, response) {
  const filePath = path.join(OUTPUT_DIRECTORY, new URL(request.url, "http://localhost").pathname);
  if (fs.statSync(filePath, { throwIfNoEntry: false })?.isFile()) {
    fs.createReadStream(filePath).pipe(response);
  } else {
    fs.createReadStream(INDEX_PATH).pipe(response.setHeader("Content-Type", "text/html"));
  }
}

module.exports = { startPreview };
