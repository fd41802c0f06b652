import { create as createAxiosInstance, isAxiosError, isCancel } from "axios";
import axiosRetry, { exponentialDelay } from "axios-retry";
import { randomUUID } from "expo-crypto";
import { createApiError } from "./ApiError";

const REQUEST_TIMEOUT_MS = 15_000;
const SERVER_ERROR_RETRY_COUNT = 2;

/** The app's only HTTP client. A failed call rejects with an `ApiError`. */
export const apiClient = createAxiosInstance({ timeout: REQUEST_TIMEOUT_MS });

let authorizationHeader = null;
const unauthorizedListeners = new Set();

export function setApiUrl(apiUrl) {
  apiClient.defaults.baseURL = apiUrl;
}

/** @param {string | null} token */
export function setAuthToken(token) {
  authorizationHeader = token ? `Bearer ${token}` : null;
}

/** Calls `listener` when the server refuses the current token. Returns the unsubscribe function. */
export function subscribeToUnauthorized(listener) {
  unauthorizedListeners.add(listener);
  return () => unauthorizedListeners.delete(listener);
}

/** Makes an API path absolute, and returns any other URL unchanged. */
export function resolveApiUrl(url) {
  return url.startsWith("/") ? `${apiClient.defaults.baseURL}${url}` : url;
}

// A retry passes through this interceptor again. Keeping its headers lets the server deduplicate
// the write, and prevents it from being sent as an account that signed in meanwhile.
function addRequestHeaders(config) {
  const shouldOverwrite = false;
  if (authorizationHeader) {
    config.headers.set("Authorization", authorizationHeader, shouldOverwrite);
  }
  if (config.method === "post") {
    config.headers.set("Idempotency-Key", randomUUID(), shouldOverwrite);
  }
  return config;
}

function rejectWithApiError(error) {
  if (!isAxiosError(error) || isCancel(error)) throw error;

  const usedCurrentToken = error.config?.headers.get("Authorization") === authorizationHeader;
  if (error.response?.status === 401 && usedCurrentToken) {
    unauthorizedListeners.forEach((listener) => listener());
  }
  throw createApiError(error);
}

apiClient.interceptors.request.use(addRequestHeaders);
axiosRetry(apiClient, {
  retries: SERVER_ERROR_RETRY_COUNT,
  retryCondition: (error) => error.response?.status >= 500,
  retryDelay: exponentialDelay,
});
apiClient.interceptors.response.use(undefined, rejectWithApiError);
