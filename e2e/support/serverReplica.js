const { spawn } = require("node:child_process");
const { once } = require("node:events");
const fs = require("node:fs/promises");
const net = require("node:net");
const os = require("node:os");
const path = require("node:path");

const SERVER_ENTRY_PATH = path.resolve(__dirname, "../../server/index.js");

async function findFreePort() {
  const server = net.createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address();
  await once(server.close(), "close");
  return port;
}

/** Starts the production entry point as a further process on the database of `backend`. */
async function startServerReplica(backend) {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const storageDirectory = await fs.mkdtemp(path.join(os.tmpdir(), "floorlark-"));
  // The replica's mail fails here and stays queued, for the backend's own process to deliver.
  const smtpStub = net.createServer((socket) => socket.destroy());
  await once(smtpStub.listen(0, "127.0.0.1"), "listening");

  const child = spawn(process.execPath, [SERVER_ENTRY_PATH], {
    env: {
      ...process.env,
      DATABASE_URL: backend.databaseUrl,
      DATABASE_POOL_SIZE: "4",
      HOST: "127.0.0.1",
      PORT: String(port),
      PUBLIC_URL: url,
      LOG_LEVEL: "info",
      SMTP_URL: `smtp://127.0.0.1:${smtpStub.address().port}`,
      MAIL_FROM: "hello@floorlark.example",
      STORAGE_DIRECTORY: storageDirectory,
    },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exit = once(child, "exit");
  await new Promise((resolve, reject) => {
    child.stdout.on("data", (output) => output.includes("Server is listening") && resolve());
    exit.then(([exitCode]) => reject(new Error(`The server replica exited with ${exitCode}`)));
  });

  async function kill() {
    child.kill("SIGKILL");
    await exit;
    smtpStub.close();
    await fs.rm(storageDirectory, { recursive: true, force: true });
  }

  return { url, kill };
}

module.exports = { startServerReplica };
