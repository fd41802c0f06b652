import Constants from "expo-constants";

const DEFAULT_API_PORT = 3000;

/**
 * Returns the server's origin. A phone cannot reach `localhost`, so without EXPO_PUBLIC_API_URL
 * the server is expected on the machine that serves the bundle.
 *
 * @returns {string}
 */
export function resolveApiUrl() {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL;
  if (configuredUrl) {
    return configuredUrl.replace(/\/+$/, "");
  }
  const hostUri = Constants.expoConfig?.hostUri;
  if (!hostUri) {
    throw new Error("EXPO_PUBLIC_API_URL must be set when building a release");
  }
  return `http://${new URL(`http://${hostUri}`).hostname}:${DEFAULT_API_PORT}`;
}
