import { act } from "@testing-library/react-native";
import { AppState } from "react-native";
import { createFakeSocketServer } from "./fakeSocket";
import { renderApp } from "./renderApp";

/**
 * Renders the whole app on the stub API and the fake socket, which is open unless the device starts
 * offline. The returned `socket` functions apply their React updates before they resolve.
 *
 * @param {Parameters<typeof renderApp>[0]} options
 */
export async function renderWithSocket({ device, ...options } = {}) {
  const server = createFakeSocketServer();
  const stubs = await renderApp({
    ...options,
    device: { ...device, createWebSocket: server.createWebSocket },
  });
  const socket = {
    ...server,
    acceptConnection: () => act(async () => server.acceptConnection()),
    closeConnection: (code) => act(async () => server.closeConnection(code)),
    emitEvent: (type, payload) => act(async () => server.emitEvent(type, payload)),
  };
  if (device?.isOnline !== false) await socket.acceptConnection();
  return { ...stubs, socket };
}

/** @param {"active" | "inactive" | "background"} status */
export function setAppState(status) {
  const listeners = AppState.addEventListener.mock.calls.filter(([type]) => type === "change");
  return act(async () => listeners.forEach(([, listener]) => listener(status)));
}
