const { randomUUID } = require("node:crypto");
const { consumeRateLimit } = require("../../services/rateLimits");
const { REPORT_RATE_LIMIT } = require("../../services/safety/reports");
const { createChat, createMessage } = require("../../test/factories/chat");
const { createListing } = require("../../test/factories/listings");
const { createMember } = require("../../test/factories/profiles");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();
let member;

beforeEach(async () => {
  member = await createMember(server.context);
});

function postReport(reporter, targetType, targetId, overrides) {
  const input = { targetType, targetId, reason: "scam", ...overrides };
  return server.requestAs(reporter).post("/reports").send(input);
}

test("a member reports a verified listing", async () => {
  const { id } = await createListing(server.context);

  const response = await postReport(member, "listing", id, { details: " Not real. " }).expect(201);

  expect(response.body).toMatchObject({ targetId: id, status: "open", details: "Not real." });
});

test("a member reports another member", async () => {
  await postReport(member, "user", (await createMember(server.context)).id).expect(201);
});

test("a listing that was never verified is not found", async () => {
  const { id } = await createListing(server.context, { status: "pending" });

  await postReport(member, "listing", id).expect(404);
});

test("a message in another pair's conversation is not found", async () => {
  const { provider, conversation } = await createChat(server.context);
  const { id } = await createMessage(server.context, conversation, { sender: provider });

  await postReport(member, "message", id).expect(404);
});

test.each(["listing", "user", "message"])("an unknown %s is not found", async (targetType) => {
  await postReport(member, targetType, randomUUID()).expect(404);
});

test("members cannot report themselves", async () => {
  await postReport(member, "user", member.id).expect(403);
});

test("simultaneous reports of one target by one member make one report", async () => {
  const { id } = await createListing(server.context);

  await Promise.all([1, 2, 3].map(() => postReport(member, "listing", id).expect(201)));

  expect(await server.context.models.Report.count()).toBe(1);
});

test("a second report replaces the reason and keeps the details", async () => {
  const { id } = await createListing(server.context);
  await postReport(member, "listing", id, { details: "Not real." });

  const response = await postReport(member, "listing", id, { reason: "inaccurate" });

  expect(response.body).toMatchObject({ reason: "inaccurate", details: "Not real." });
});

test("reports beyond the daily limit get 429", async () => {
  const { id } = await createListing(server.context);
  const cost = REPORT_RATE_LIMIT.limit;
  await consumeRateLimit(server.context, REPORT_RATE_LIMIT, member.id, { cost });

  await postReport(member, "listing", id).expect(429);
});
