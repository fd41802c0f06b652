const { randomUUID } = require("node:crypto");
const { publishEvent } = require("../../services/events");
const { notifyMember } = require("../../test/factories/notifications");
const { createMember } = require("../../test/factories/profiles");
const { connectSocket } = require("../../test/socketClient");
const { startSocketServer } = require("../../test/socketServer");
const { useTestServer } = require("../../test/testServer");
const { waitUntil } = require("../../test/waitUntil");

const server = useTestServer();

async function publishRequestUpdate(member) {
  const payload = { id: randomUUID(), status: "accepted" };
  await publishEvent(server.context, { type: "request.updated", userIds: [member.id], payload });
  return payload;
}

function disconnectListener() {
  return server.context.sequelize.query(`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND application_name = 'floorlark-listener'`);
}

test("delivers an event to the account's sockets on every server", async () => {
  const otherServer = await startSocketServer(server.context);
  const member = await createMember(server.context);
  const sockets = [await connectSocket(server, member), await connectSocket(otherServer, member)];

  const payload = await publishRequestUpdate(member);
  const payloads = await Promise.all(
    sockets.map((socket) => socket.waitForEvent("request.updated")),
  );
  await otherServer.close();

  expect(payloads).toEqual([payload, payload]);
});

test("delivers no event of another account", async () => {
  const member = await createMember(server.context);
  const socket = await connectSocket(server, member);

  await publishRequestUpdate(await createMember(server.context));
  const ownPayload = await publishRequestUpdate(member);

  expect(await socket.waitForEvent("request.updated")).toEqual(ownPayload);
});

test("delivers notification.new with the whole notification", async () => {
  const member = await createMember(server.context);
  const socket = await connectSocket(server, member);

  await notifyMember(server.context, member, { title: "It is live" });

  expect(await socket.waitForEvent("notification.new")).toMatchObject({ title: "It is live" });
});

describe("when the listener loses its database connection", () => {
  const reconnectSocket = (member) =>
    waitUntil(() => connectSocket(server, member).catch(() => null));

  test("sockets close with 1013, and receive events again after they reconnect", async () => {
    const member = await createMember(server.context);
    const socket = await connectSocket(server, member);

    await disconnectListener();
    expect(await socket.waitForClose()).toBe(1013);

    const newSocket = await reconnectSocket(member);
    const payload = await publishRequestUpdate(member);
    expect(await newSocket.waitForEvent("request.updated")).toEqual(payload);
  });
});
