import NetInfo from "@react-native-community/netinfo";

/**
 * Makes "online" mean that the API answers. NetInfo otherwise probes a Google URL on iOS and
 * trusts the system on Android. Call it before the first subscription: it drops existing ones.
 *
 * @param {string} apiUrl
 */
export function configureConnectivity(apiUrl) {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    // A 503 proves that the network works, and screens report it as a server error instead.
    reachabilityTest: async () => true,
    useNativeReachability: false,
  });
}

/**
 * @param {(isOnline: boolean) => void} listener Receives the current state, then each change.
 * @returns {() => void} Unsubscribes.
 */
export function subscribeToConnectivity(listener) {
  // Both fields are null while unknown, which counts as online so that launch shows no banner.
  return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    listener(isConnected !== false && isInternetReachable !== false);
  });
}
