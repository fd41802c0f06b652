import { readFile } from "node:fs/promises";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { notifyManager } from "@tanstack/react-query";
import { cleanupAsync, renderAsync } from "@testing-library/react-native";
import WebSocket from "ws";
import { startBackend } from "../../e2e/support/backend";
import { App } from "../src/App";
import { writeSession } from "../src/services/storage/sessionStorage";
import { createFakeDevice } from "./fakeDevice";
import { renderOnDevice } from "./renderScreen";

/**
 * Runs a real server for the enclosing file.
 *
 * @param {{seed?: boolean}} [options] Without `seed`, the database is empty.
 * @returns {Awaited<ReturnType<typeof startBackend>>} Populated before the first test.
 */
export function setUpBackend(options) {
  const backend = {};
  beforeAll(async () => {
    disableActEnvironment();
    Object.assign(backend, await startBackend(options));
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
export async function launchApp(backend, options = {}) {
  const device = await installApp(backend, options);
  await renderAsync(<App device={device} />);
  return device;
}

/** Like `launchApp`, for one screen component with the route parameters `params`. */
export async function launchScreen(backend, component, { user, params }) {
  await renderOnDevice(component, await installApp(backend, { user }), { params });
}

/** Closes the app and opens it again with the same storage and token. */
export async function restartApp(device) {
  await cleanupAsync();
  await renderAsync(<App device={device} />);
}

// Real responses and socket events arrive at any time, so React schedules their updates itself, as
// on a phone, and a test waits for their result.
function disableActEnvironment() {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  notifyManager.setNotifyFunction((notify) => notify());
}

async function installApp(backend, { user, ...deviceOverrides }) {
  await cleanupAsync();
  await AsyncStorage.clear();
  const device = createConnectedDevice({ apiUrl: backend.url, ...deviceOverrides });
  if (user) {
    await writeSession(device, user);
  }
  return device;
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
