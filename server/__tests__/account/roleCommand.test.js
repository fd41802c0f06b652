const { execFile } = require("node:child_process");
const { promisify } = require("node:util");
const { createMember, createModerator } = require("../../test/factories/profiles");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();

const SCRIPT_PATH = require.resolve("../../scripts/setRole");
const SIMULATE_TERMINAL_OPTION = "--import=data:text/javascript,process.stdin.isTTY=true";

function runNode(nodeArguments) {
  return promisify(execFile)(process.execPath, nodeArguments, {
    env: { ...process.env, DATABASE_URL: server.context.config.databaseUrl },
  });
}

function runSetRole(role, email) {
  return runNode([SCRIPT_PATH, role, email]);
}

function grantAtTerminal(email, answer) {
  const execution = runNode([SIMULATE_TERMINAL_OPTION, SCRIPT_PATH, "moderator", email]);
  execution.child.stdin.end(`${answer}\n`);
  return execution;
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

describe("a grant to an unconfirmed address", () => {
  const createUnconfirmedMember = () => createMember(server.context, { emailConfirmedAt: null });

  test("is refused by default at a terminal", async () => {
    const member = await createUnconfirmedMember();

    await expect(grantAtTerminal(member.email, "")).rejects.toMatchObject({ code: 1 });

    expect((await member.reload()).role).toBe("member");
  });

  test("succeeds when the operator confirms it", async () => {
    const member = await createUnconfirmedMember();

    await grantAtTerminal(member.email, "y");

    expect((await member.reload()).role).toBe("moderator");
  });

  test("succeeds with a warning in a script", async () => {
    const member = await createUnconfirmedMember();

    const { stderr } = await runSetRole("moderator", member.email);

    expect(stderr).toContain("not confirmed");
    expect((await member.reload()).role).toBe("moderator");
  });
});

test("fails for an address without an account", async () => {
  await expect(runSetRole("moderator", "nobody@example.com")).rejects.toMatchObject({
    code: 1,
    stderr: "No account has the address nobody@example.com\n",
  });
});
