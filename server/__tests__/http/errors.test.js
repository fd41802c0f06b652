const { createMember } = require("../../test/factories/profiles");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();

async function requestAsMember(method, path, body) {
  const member = await createMember(server.context);
  return server.requestAs(member)[method](path).type("json").send(body);
}

test("an unknown route gets a JSON 404", async () => {
  const response = await server.requestAsGuest().get("/unknown").expect(404);

  expect(response.body.code).toBe("not_found");
});

test("a member route refuses a guest", async () => {
  const response = await server.requestAsGuest().get("/notifications").expect(401);

  expect(response.body.code).toBe("unauthenticated");
});

test("a guest route refuses an unknown token", async () => {
  const response = await server.requestAs({ token: "unknown" }).get("/market");

  expect(response.status).toBe(401);
});

test("malformed JSON gets 400", async () => {
  const response = await requestAsMember("post", "/notifications/read", '{"ids": ');

  expect(response).toMatchObject({ status: 400, body: { code: "malformed_json" } });
});

test("an oversized JSON body gets 413", async () => {
  const response = await requestAsMember("post", "/notifications/read", {
    ids: "x".repeat(200_000),
  });

  expect(response).toMatchObject({ status: 413, body: { code: "payload_too_large" } });
});

test.each([
  ["limit=0", { limit: "too_small" }],
  ["limit=101", { limit: "too_large" }],
  ["limit=ten", { limit: "invalid" }],
  ["cursor=garbage", { cursor: "invalid" }],
])("the query %s names its invalid field", async (query, expectedFields) => {
  const response = await requestAsMember("get", `/notifications?${query}`);

  expect(response).toMatchObject({ status: 400, body: { fields: expectedFields } });
});

test("a NUL character gets a field error", async () => {
  const response = await requestAsMember("get", "/notifications?cursor=a%00b");

  expect(response.body.fields).toEqual({ cursor: "invalid_characters" });
});
