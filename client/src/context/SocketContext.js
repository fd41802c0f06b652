import { onlineManager, useQueryClient } from "@tanstack/react-query";
import { createContext, useContext, useEffect, useEffectEvent, useMemo } from "react";
import { AppState } from "react-native";
import { refreshQueries } from "../services/realtime/queryRefresh";
import {
  createSocketConnection,
  SOCKET_CLOSED,
  SOCKET_OPENED,
  TOKEN_REVOKED_CLOSE_CODE,
} from "../services/realtime/socketConnection";
import { useAuth } from "./AuthContext";
import { useDevice } from "./DeviceContext";

/** The first elements of the query keys whose data server events keep current. */
const LIVE_RESOURCES = [
  "conversations",
  "messages",
  "notifications",
  "viewings",
  "screening",
  "listing",
  "myListings",
  "savedSearches",
];

const SocketContext = createContext(null);

/** Keeps the signed-in account connected to /ws while the device is online. */
export function SocketProvider({ children }) {
  const { apiUrl, createWebSocket } = useDevice();
  const { token } = useAuth();
  const connection = useMemo(
    () => (token ? createSocketConnection({ apiUrl, token, createWebSocket }) : null),
    [apiUrl, token, createWebSocket],
  );
  useRefreshAfterGap(connection);
  useSignOutOnRevocation(connection);
  useConnectionLifecycle(connection);

  return <SocketContext value={connection}>{children}</SocketContext>;
}

/** Returns the connection of services/realtime/socketConnection.js, or null for a guest. */
export function useSocketConnection() {
  return useContext(SocketContext);
}

/**
 * Calls `handler(payload)` for each server event of `type`. `handler` need not be memoized. Do not
 * call it from a `memo` component, where React 19.2 keeps an effect event's first handler.
 */
export function useSocketEvent(type, handler) {
  useConnectionEvent(useSocketConnection(), type, handler);
}

function useConnectionEvent(connection, type, handler) {
  const handleEvent = useEffectEvent(handler);
  useEffect(
    () => connection?.subscribe(type, (payload) => handleEvent(payload)),
    [connection, type],
  );
}

/** The server keeps no events for a closed socket. */
function useRefreshAfterGap(connection) {
  const queryClient = useQueryClient();
  useConnectionEvent(connection, SOCKET_OPENED, () => {
    LIVE_RESOURCES.forEach((resource) => refreshQueries(queryClient, [resource]));
  });
}

function useSignOutOnRevocation(connection) {
  const queryClient = useQueryClient();
  const { endSession } = useAuth();
  useConnectionEvent(connection, SOCKET_CLOSED, ({ closeCode }) => {
    // This device's own sign-out or deletion is a mutation that ends the session when it settles.
    if (closeCode === TOKEN_REVOKED_CLOSE_CODE && queryClient.isMutating() === 0) {
      endSession("expired");
    }
  });
}

function useConnectionLifecycle(connection) {
  useEffect(() => {
    if (connection === null) return undefined;
    const resetConnection = () =>
      onlineManager.isOnline() ? connection.connect() : connection.disconnect();
    resetConnection();
    const unsubscribeFromConnectivity = onlineManager.subscribe(resetConnection);
    // The system suspends a background app's socket without closing it.
    const unsubscribeFromForeground = subscribeToForeground(resetConnection);

    return () => {
      unsubscribeFromConnectivity();
      unsubscribeFromForeground();
      connection.disconnect();
    };
  }, [connection]);
}

/** Ignores a return from iOS's "inactive" state, during which the app keeps running. */
function subscribeToForeground(listener) {
  let wasInBackground = false;
  const subscription = AppState.addEventListener("change", (status) => {
    if (status === "active" && wasInBackground) listener();
    if (status !== "inactive") wasInBackground = status === "background";
  });
  return () => subscription.remove();
}
