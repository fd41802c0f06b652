const { fork } = require("node:child_process");
const { randomUUID } = require("node:crypto");
const { once } = require("node:events");
const path = require("node:path");
const axios = require("axios");

const SERVER_DIRECTORY = path.resolve(__dirname, "../../server");
const PASSWORD = "floorlark-dev";

/**
 * @typedef {object} TestUser
 * @property {string} email
 * @property {string} password
 * @property {string} token
 * @property {object} profile
 * @property {import("axios").AxiosInstance} api Sends the token and resolves to the response body.
 */

/**
 * Starts the real server in a child process, on a temporary database.
 *
 * @param {{seed?: boolean}} [options] `seed` adds the development listings and logins.
 */
async function startBackend({ seed = false } = {}) {
  const child = fork("test/serverProcess.js", seed ? ["--seed"] : [], {
    cwd: SERVER_DIRECTORY,
    execArgv: [],
  });
  const waitForMessage = recordMessages(child);
  const { url, databaseUrl } = await waitForMessage(({ type }) => type === "ready");
  const api = createApi(url);

  async function authenticate(route, credentials) {
    const { token, profile } = await api.post(route, { ...credentials, password: PASSWORD });
    return { email: profile.email, password: PASSWORD, token, profile, api: createApi(url, token) };
  }

  /** @returns {Promise<TestUser>} */
  function signUp({ displayName = "Alex Rivera", email = createEmail(displayName) } = {}) {
    return authenticate("/auth/signup", { displayName, email });
  }

  /** @returns {Promise<TestUser>} */
  async function signUpModerator() {
    const user = await signUp({ displayName: "Morgan Lee" });
    child.send({ type: "grantModerator", email: user.email });
    await waitForMessage(({ type, email }) => type === "moderatorGranted" && email === user.email);
    return { ...user, profile: await user.api.get("/account") };
  }

  async function waitForMail(isExpectedMail) {
    const message = await waitForMessage(
      ({ type, mail }) => type === "mail" && isExpectedMail(mail),
    );
    return message.mail;
  }

  async function stop() {
    if (child.kill()) {
      await once(child, "exit");
    }
  }

  const signIn = (email) => authenticate("/auth/login", { email });
  return { url, databaseUrl, api, signIn, signUp, signUpModerator, waitForMail, stop };
}

// Returns a function that resolves to the latest matching message, or waits for the next one.
function recordMessages(child) {
  const messages = [];
  child.on("message", (message) => messages.push(message));
  const exit = once(child, "exit");

  return async function waitForMessage(isExpectedMessage) {
    while (!messages.some(isExpectedMessage)) {
      if (child.exitCode !== null || child.signalCode !== null) {
        throw new Error(`The server process exited with ${child.exitCode ?? child.signalCode}`);
      }
      await Promise.race([once(child, "message"), exit]);
    }
    return messages.findLast(isExpectedMessage);
  };
}

function createApi(baseURL, token) {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  const api = axios.create({ baseURL, headers, adapter: "http", proxy: false });
  api.interceptors.response.use(
    (response) => response.data,
    ({ config, response, message }) => {
      throw new Error(
        `${config.method} ${config.url}: ${message} ${JSON.stringify(response?.data)}`,
      );
    },
  );
  return api;
}

function createEmail(displayName) {
  const [firstName] = displayName.toLowerCase().split(" ");
  return `${firstName}.${randomUUID().slice(0, 6)}@example.com`;
}

module.exports = { startBackend };
