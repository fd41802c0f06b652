const { createMember } = require("../../test/factories/profiles");
const { connectSocket } = require("../../test/socketClient");
const { startSocketServer } = require("../../test/socketServer");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();

describe("the heartbeat", () => {
  let socketServer;

  beforeAll(async () => {
    socketServer = await startSocketServer(server.context, { heartbeatIntervalMs: 500 });
  });

  afterAll(() => socketServer.close());

  test("terminates a socket that answers no ping", async () => {
    const member = await createMember(server.context);

    const socket = await connectSocket(socketServer, member, { autoPong: false });

    expect(await socket.waitForClose()).toBe(1006);
  });

  test("closes a socket whose token was revoked without an event", async () => {
    const member = await createMember(server.context);
    const socket = await connectSocket(socketServer, member);

    await server.context.models.AuthToken.destroy({ where: { userId: member.id } });

    expect(await socket.waitForClose()).toBe(4401);
  });
});

test("shutdown closes sockets with 1001", async () => {
  const socketServer = await startSocketServer(server.context);
  const socket = await connectSocket(socketServer, await createMember(server.context));

  await socketServer.close();

  expect(await socket.waitForClose()).toBe(1001);
});
