import { readFile } from "node:fs/promises";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { cleanupAsync, renderAsync } from "@testing-library/react-native";
import WebSocket from "ws";
import { startBackend } from "../../e2e/support/backend";
import { App } from "../src/App";
import { writeSession } from "../src/services/storage/sessionStorage";
import { createFakeDevice } from "./fakeDevice";

/**
 * Runs a real server with an empty database for the enclosing file or describe block.
 *
 * @returns {Awaited<ReturnType<typeof startBackend>>} Populated before the first test.
 */
export function setUpBackend() {
  const backend = {};
  beforeAll(async () => {
    ignoreActWarnings();
    Object.assign(backend, await startBackend());
  });
  afterAll(() => backend.stop?.());
  return backend;
}

/**
 * Renders the real app against the backend, as a fresh install on the phone of `user`, or signed
 * out without one. It replaces an app that is already running.
 *
 * @returns {Promise<ReturnType<typeof createFakeDevice>>}
 */
export async function launchApp(backend, { user, ...deviceOverrides } = {}) {
  await cleanupAsync();
  await AsyncStorage.clear();
  const device = createConnectedDevice({ apiUrl: backend.url, ...deviceOverrides });
  if (user) {
    await writeSession(device, user);
  }
  await renderAsync(<App device={device} />);
  return device;
}

/** Closes the app and opens it again with the same storage and token. */
export async function restartApp(device) {
  await cleanupAsync();
  await renderAsync(<App device={device} />);
}

// Real responses and socket events arrive at any time, so their updates cannot be wrapped in act.
// Clearing IS_REACT_ACT_ENVIRONMENT is not enough: Testing Library sets it around each event.
function ignoreActWarnings() {
  const logError = console.error;
  console.error = (message, ...details) => {
    if (!String(message).includes("was not wrapped in act")) logError(message, ...details);
  };
}

function createConnectedDevice(options) {
  const sockets = [];
  const device = createFakeDevice({
    createWebSocket(url, protocols) {
      const socket = new WebSocket(url, protocols);
      // Unlike React Native's socket, ws throws an error that has no listener.
      socket.on("error", () => {});
      sockets.push(socket);
      return socket;
    },
    async createUploadPart({ uri, name, mimeType }) {
      return new File([await readFile(uri.replace("file://", ""))], name, { type: mimeType });
    },
    ...options,
  });
  device.subscribeToConnectivity((isOnline) => {
    if (!isOnline) {
      sockets.forEach((socket) => socket.terminate());
    }
  });
  return device;
}
