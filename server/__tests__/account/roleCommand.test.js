const { execFile } = require("node:child_process");
const { promisify } = require("node:util");
const { createMember, createModerator } = require("../../test/factories/profiles");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();

function runSetRole(...commandArguments) {
  const scriptPath = require.resolve("../../scripts/setRole");
  return promisify(execFile)(process.execPath, [scriptPath, ...commandArguments], {
    env: { ...process.env, DATABASE_URL: server.context.config.databaseUrl },
  });
}

test("grants the moderator role to a signed-in member", async () => {
  const member = await createMember(server.context, { email: "morgan@example.com" });

  await runSetRole("moderator", "Morgan@example.com");

  await server.requestAs(member).get("/moderation/queue").expect(200);
});

test("revokes the role from a signed-in moderator", async () => {
  const moderator = await createModerator(server.context);

  await runSetRole("member", moderator.email);

  await server.requestAs(moderator).get("/moderation/queue").expect(403);
});

test("warns when the new moderator's address is not confirmed", async () => {
  const member = await createMember(server.context, { emailConfirmedAt: null });

  const { stderr } = await runSetRole("moderator", member.email);

  expect(stderr).toContain("not confirmed");
});

test("fails for an address without an account", async () => {
  await expect(runSetRole("moderator", "nobody@example.com")).rejects.toMatchObject({
    code: 1,
    stderr: "No account has the address nobody@example.com\n",
  });
});
