const { randomUUID } = require("node:crypto");
const { createOnce } = require("../../services/idempotency");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();
const SCOPE = { userId: randomUUID(), operation: "createListing", key: "key-1" };
const createId = async () => randomUUID();

test("concurrent requests with one key create one result", async () => {
  const results = await Promise.all(
    Array.from({ length: 10 }, () => createOnce(server.context, SCOPE, createId)),
  );

  expect(new Set(results).size).toBe(1);
});

test("a key is scoped to its account", async () => {
  const firstId = await createOnce(server.context, SCOPE, createId);

  const secondId = await createOnce(server.context, { ...SCOPE, userId: randomUUID() }, createId);

  expect(secondId).not.toBe(firstId);
});

test("a failed attempt does not consume its key", async () => {
  const attempt = createOnce(server.context, SCOPE, () => Promise.reject(new Error("Failure")));
  await expect(attempt).rejects.toThrow("Failure");

  expect(await createOnce(server.context, SCOPE, async () => "created")).toBe("created");
});
