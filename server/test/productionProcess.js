const { execFile, spawn } = require("node:child_process");
const { once } = require("node:events");
const net = require("node:net");
const { promisify } = require("node:util");
const { waitUntil } = require("./waitUntil");

const START_TIMEOUT_MS = 120_000;

async function findFreePort() {
  const server = net.createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address();
  await once(server.close(), "close");
  return port;
}

function isHealthy(url) {
  return fetch(`${url}/health`).then(
    (response) => response.ok,
    () => false,
  );
}

async function waitForStart(child, url) {
  let errorOutput = "";
  let hasExited = false;
  child.stderr.on("data", (chunk) => (errorOutput += chunk));
  child.on("close", () => (hasExited = true));

  try {
    await waitUntil(() => {
      if (hasExited) throw new Error(`Process exited with ${child.exitCode ?? child.signalCode}`);
      return isHealthy(url);
    }, START_TIMEOUT_MS);
  } catch (error) {
    child.kill("SIGKILL");
    const message = `${child.spawnargs.join(" ")} failed to start, with stderr:\n${errorOutput}`;
    throw new Error(message, { cause: error });
  }
}

/**
 * Starts a server process on loopback, and waits until it answers GET /health. The process writes
 * its log as in production. Its output is discarded, except for the stderr of a failed start.
 * @param {string} scriptPath
 * @param {Record<string, string>} variables
 */
async function startServerProcess(scriptPath, variables) {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, [scriptPath], {
    env: { ...process.env, ...variables, NODE_ENV: "production", HOST: "127.0.0.1", PORT: port },
    stdio: ["ignore", "ignore", "pipe"],
  });
  const exit = once(child, "exit");
  const sendTermination = () => child.kill();
  process.on("exit", sendTermination);
  await waitForStart(child, url);

  return {
    url,
    async getResidentBytes() {
      const { stdout } = await promisify(execFile)("ps", ["-o", "rss=", "-p", child.pid]);
      return Number(stdout) * 1024;
    },
    /** Resolves with the exit code. */
    async stop(signal = "SIGTERM") {
      process.off("exit", sendTermination);
      child.kill(signal);
      return (await exit)[0];
    },
  };
}

module.exports = { startServerProcess };
