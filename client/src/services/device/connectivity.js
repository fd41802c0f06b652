import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";

const listeners = new Set();

/**
 * Makes "online" mean that the API answers. NetInfo otherwise probes a Google URL on iOS and
 * trusts the system on Android. Call it before the first subscription: it drops existing ones.
 *
 * @param {string} apiUrl
 */
export function configureConnectivity(apiUrl) {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: handleProbeResponse,
    useNativeReachability: false,
  });
  AppState.addEventListener("change", (status) => {
    if (status === "active") NetInfo.refresh();
  });
}

// Any response proves that the network works; screens report a 503 as a server error instead.
async function handleProbeResponse() {
  // On Android, NetInfo emits the system's "no internet" and omits a probe result that is unchanged.
  listeners.forEach((listener) => listener(true));
  return true;
}

/**
 * @param {(isOnline: boolean) => void} listener Receives the current state, then each change. A
 *   value can repeat.
 * @returns {() => void} Unsubscribes.
 */
export function subscribeToConnectivity(listener) {
  listeners.add(listener);
  const unsubscribe = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    // The system blocks a background app's requests, which says nothing about the network.
    if (AppState.currentState === "background") return;
    // Both fields are null while unknown, which counts as online so that launch shows no banner.
    listener(isConnected !== false && isInternetReachable !== false);
  });

  return () => {
    listeners.delete(listener);
    unsubscribe();
  };
}
