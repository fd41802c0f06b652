import { AxiosError } from "axios";
import { apiClient } from "../src/services/api/apiClient";

const DEFAULT_ROUTES = {
  "GET /market": {
    countryCode: "US",
    currency: "USD",
    locale: "en-US",
    supportEmail: "support@example.com",
  },
};

class StubFailure {
  constructor(status, data) {
    this.status = status;
    this.data = data;
  }
}

/** A route result for a request that gets no response. */
export const NETWORK_FAILURE = new StubFailure();

/** Returns a route result that is an API error. The app retries statuses of 500 and above. */
export function buildErrorResponse(status, code, fields) {
  return new StubFailure(status, { code, message: code, fields });
}

/**
 * Answers the app's HTTP requests below its interceptors. A key is like "GET /listings/:id", and
 * its value is the response body, or a function of `{params, query, body, headers}` that returns
 * it. A request without a route stays pending.
 *
 * @returns {object} The live routes, which a test can replace.
 */
export function stubApi(initialRoutes = {}) {
  const routes = { ...DEFAULT_ROUTES, ...initialRoutes };
  apiClient.defaults.adapter = async (config) => {
    const result = await runRoute(routes, config);
    if (result === NETWORK_FAILURE) {
      throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
    }
    if (result instanceof StubFailure) {
      const response = { ...result, headers: {}, config };
      throw new AxiosError(result.data.message, AxiosError.ERR_BAD_RESPONSE, config, {}, response);
    }
    return { status: 200, data: result, headers: {}, config };
  };
  return routes;
}

function runRoute(routes, { method, url, params: query = {}, data, headers }) {
  const requestLine = `${method.toUpperCase()} ${url}`;
  const key =
    requestLine in routes
      ? requestLine
      : Object.keys(routes).find((candidate) => matchRoute(candidate, requestLine));
  if (!key) {
    return new Promise(() => {});
  }
  if (typeof routes[key] !== "function") {
    return routes[key];
  }
  const params = { ...matchRoute(key, requestLine).groups };
  const body = typeof data === "string" ? JSON.parse(data) : data;
  return routes[key]({ params, query, body, headers });
}

function matchRoute(key, requestLine) {
  return new RegExp(`^${key.replace(/:(\w+)/g, "(?<$1>[^/]+)")}$`).exec(requestLine);
}
