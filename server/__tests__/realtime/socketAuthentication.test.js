const { once } = require("node:events");
const { WebSocket } = require("ws");
const { MAX_SESSIONS_PER_ACCOUNT } = require("../../realtime/socketServer");
const { authenticateToken, issueToken, revokeTokens } = require("../../services/auth/tokens");
const { createMember } = require("../../test/factories/profiles");
const { connectSocket } = require("../../test/socketClient");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();

function openSocket(path, protocols) {
  return once(new WebSocket(server.url.replace("http", "ws") + path, protocols), "open");
}

test("refuses an unknown token with 401", async () => {
  await expect(connectSocket(server, { token: "unknown" })).rejects.toThrow("401");
});

test("refuses a token in the URL with 401", async () => {
  const { token } = await createMember(server.context);

  await expect(openSocket(`/ws?token=${token}`)).rejects.toThrow("401");
});

test("refuses another path with 404", async () => {
  const { token } = await createMember(server.context);

  await expect(openSocket("/health", ["bearer", token])).rejects.toThrow("404");
});

test("refuses a suspended account with 401", async () => {
  const member = await createMember(server.context, { suspendedAt: server.clock.now() });

  await expect(connectSocket(server, member)).rejects.toThrow("401");
});

test("refuses a socket over the account's limit with 429", async () => {
  const member = await createMember(server.context);
  const connectMember = () => connectSocket(server, member);
  await Promise.all(Array.from({ length: MAX_SESSIONS_PER_ACCOUNT }, connectMember));

  await expect(connectMember()).rejects.toThrow("429");
});

test("closes a socket with 4401 when its token is revoked", async () => {
  const member = await createMember(server.context);
  const socket = await connectSocket(server, member);

  await revokeTokens(server.context, { userId: member.id });

  expect(await socket.waitForClose()).toBe(4401);
});

test("keeps an account's other sockets open when one token is revoked", async () => {
  const member = await createMember(server.context);
  const revokedSocket = await connectSocket(server, member);
  const otherSocket = await connectSocket(server, {
    token: await issueToken(server.context, member.id),
  });
  const { tokenId } = await authenticateToken(server.context, member.token);

  await revokeTokens(server.context, { userId: member.id, tokenId });
  await revokedSocket.waitForClose();
  otherSocket.sendEvent("ping", {});

  expect(await otherSocket.waitForEvent("pong")).toEqual({});
});
