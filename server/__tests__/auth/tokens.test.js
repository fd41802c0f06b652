const { AuthenticationError } = require("../../domain/errors");
const { DAY_MS } = require("../../domain/time");
const { changePassword } = require("../../services/auth/passwordSignIn");
const { authenticateToken, issueToken } = require("../../services/auth/tokens");
const { createMember } = require("../../test/factories/profiles");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();

function getAccount(session) {
  return server.requestAs(session).get("/account");
}

async function createOtherSession(member) {
  return { token: await issueToken(server.context, member.id) };
}

test("stores no token in plain text", async () => {
  const member = await createMember(server.context);

  const rows = await server.context.models.AuthToken.findAll();

  expect(JSON.stringify(rows)).not.toContain(member.token);
});

test("expires a token after 90 days without use", async () => {
  const member = await createMember(server.context);
  server.clock.advanceTime(90 * DAY_MS);

  await getAccount(member).expect(401);
});

test("extends a token each time it is used", async () => {
  const member = await createMember(server.context);
  server.clock.advanceTime(89 * DAY_MS);
  await getAccount(member).expect(200);
  server.clock.advanceTime(89 * DAY_MS);

  await getAccount(member).expect(200);
});

test("signing out revokes only the caller's token", async () => {
  const member = await createMember(server.context);
  const otherSession = await createOtherSession(member);

  await server.requestAs(member).post("/auth/logout").expect(204);

  await getAccount(member).expect(401);
  await getAccount(otherSession).expect(200);
});

test("signing out other devices revokes every token but the caller's", async () => {
  const member = await createMember(server.context);
  const otherSession = await createOtherSession(member);

  await server.requestAs(member).post("/auth/logout-others").expect(204);

  await getAccount(member).expect(200);
  await getAccount(otherSession).expect(401);
});

test("a request whose token is revoked after authentication cannot set a password", async () => {
  const member = await createMember(server.context);
  const viewer = await authenticateToken(server.context, member.token);
  await server.requestAs(member).post("/auth/logout").expect(204);

  const change = changePassword(server.context, viewer, { newPassword: "a new password" });

  await expect(change).rejects.toThrow(AuthenticationError);
});
