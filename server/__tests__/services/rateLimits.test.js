const { RateLimitError } = require("../../domain/errors");
const { MINUTE_MS } = require("../../domain/time");
const { consumeRateLimit } = require("../../services/rateLimits");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();
const RULE = { name: "example", limit: 3, windowMs: MINUTE_MS };

function consumeUnits(cost, subject = "maya") {
  return consumeRateLimit(server.context, RULE, subject, { cost });
}

test("concurrent actions never exceed the limit", async () => {
  const results = await Promise.allSettled(Array.from({ length: 10 }, () => consumeUnits(1)));

  expect(results.filter(({ status }) => status === "fulfilled")).toHaveLength(RULE.limit);
});

test("a new window starts when the previous one ends", async () => {
  await consumeUnits(3);

  server.clock.advanceTime(RULE.windowMs);

  await expect(consumeUnits(3)).resolves.toBeUndefined();
});

test("each subject has its own count", async () => {
  await consumeUnits(3, "maya");

  await expect(consumeUnits(1, "daniel")).resolves.toBeUndefined();
});

test("a refused action is not counted", async () => {
  await consumeUnits(2);
  await expect(consumeUnits(2)).rejects.toThrow(RateLimitError);

  await expect(consumeUnits(1)).resolves.toBeUndefined();
});
