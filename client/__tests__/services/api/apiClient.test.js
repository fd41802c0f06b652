import { AxiosError } from "axios";
import {
  apiClient,
  setAuthToken,
  subscribeToUnauthorized,
} from "../../../src/services/api/apiClient";
import { buildErrorResponse, NETWORK_FAILURE, stubApi } from "../../../test/apiStub";

const SERVER_ERROR = buildErrorResponse(503, "database_unavailable");

function stubRoute(key, handleRequest) {
  return stubApi({ [key]: jest.fn(handleRequest) })[key];
}

const getHeaderValues = (route, name) => route.mock.calls.map(([{ headers }]) => headers.get(name));

beforeEach(() => setAuthToken(null));

test("sends the bearer token", async () => {
  const route = stubRoute("GET /account", () => ({}));
  setAuthToken("secret");

  await apiClient.get("/account");

  expect(getHeaderValues(route, "Authorization")).toEqual(["Bearer secret"]);
});

test("retries a server error twice, then rejects with its code", async () => {
  const route = stubRoute("GET /listings", () => SERVER_ERROR);

  await expect(apiClient.get("/listings")).rejects.toMatchObject({ code: "database_unavailable" });

  expect(route).toHaveBeenCalledTimes(3);
});

test("repeats a write with the same idempotency key", async () => {
  const route = stubRoute("POST /listings", () => ({})).mockReturnValueOnce(SERVER_ERROR);

  await apiClient.post("/listings", {});

  const [firstKey, secondKey] = getHeaderValues(route, "Idempotency-Key");
  expect(firstKey).toEqual(expect.any(String));
  expect(secondKey).toBe(firstKey);
});

test("gives separate writes separate idempotency keys", async () => {
  const route = stubRoute("POST /listings", () => ({}));

  await apiClient.post("/listings", {});
  await apiClient.post("/listings", {});

  expect(new Set(getHeaderValues(route, "Idempotency-Key")).size).toBe(2);
});

test("rejects a validation error with its fields, without a retry", async () => {
  const route = stubRoute("POST /listings", () =>
    buildErrorResponse(400, "validation_failed", { title: "too_short" }),
  );

  await expect(apiClient.post("/listings", {})).rejects.toMatchObject({
    fields: { title: "too_short" },
  });

  expect(route).toHaveBeenCalledTimes(1);
});

test("reports a missing response as a transient network error", async () => {
  stubRoute("GET /listings", () => NETWORK_FAILURE);

  await expect(apiClient.get("/listings")).rejects.toMatchObject({
    code: "network_error",
    isTransient: true,
  });
});

test("reports a request that exceeds 15 seconds as a timeout", async () => {
  const adapter = jest.fn(async (config) => {
    throw new AxiosError("timeout exceeded", AxiosError.ECONNABORTED, config);
  });

  await expect(apiClient.get("/listings", { adapter })).rejects.toMatchObject({ code: "timeout" });

  expect(adapter.mock.lastCall[0].timeout).toBe(15_000);
});

describe("a 401 response", () => {
  const UNAUTHORIZED = buildErrorResponse(401, "unauthenticated");
  const listener = jest.fn();
  let unsubscribe;

  beforeEach(() => {
    unsubscribe = subscribeToUnauthorized(listener);
  });
  afterEach(() => unsubscribe());

  test("is reported when the request carried the current token", async () => {
    stubRoute("GET /account", () => UNAUTHORIZED);
    setAuthToken("revoked");

    await expect(apiClient.get("/account")).rejects.toThrow();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test("is not reported for a guest's wrong password", async () => {
    stubRoute("POST /auth/login", () => UNAUTHORIZED);

    await expect(apiClient.post("/auth/login", {})).rejects.toThrow();

    expect(listener).not.toHaveBeenCalled();
  });

  test("is not reported when the token was replaced during the request", async () => {
    stubRoute("GET /account", () => {
      setAuthToken("current");
      return UNAUTHORIZED;
    });
    setAuthToken("previous");

    await expect(apiClient.get("/account")).rejects.toThrow();

    expect(listener).not.toHaveBeenCalled();
  });
});
