const { createMember } = require("../../test/factories/profiles");
const { connectSocket } = require("../../test/socketClient");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();

async function connectMember() {
  return connectSocket(server, await createMember(server.context));
}

test.each([
  ["{not json", "malformed_frame"],
  ["null", "malformed_frame"],
  ['{"type": 7}', "malformed_frame"],
  [Buffer.from([0xff, 0x00]), "malformed_frame"],
  ['{"type": "typing"}', "unknown_event"],
  ['{"type": "constructor"}', "unknown_event"],
  ['{"type": "message.send"}', "validation_failed"],
  ['{"type": "read", "payload": {"conversationId": "1"}}', "validation_failed"],
])("answers the frame %j with %s", async (frame, code) => {
  const socket = await connectMember();

  socket.sendFrame(frame);

  expect(await socket.waitForEvent("message.error")).toMatchObject({ clientId: null, code });
});

test("handles the frame that follows a malformed one", async () => {
  const socket = await connectMember();

  socket.sendFrame("{not json");
  socket.sendEvent("ping", {});

  expect(await socket.waitForEvent("pong")).toEqual({});
});

test("closes a socket with 1009 for an oversized frame", async () => {
  const socket = await connectMember();

  socket.sendFrame("x".repeat(100_000));

  expect(await socket.waitForClose()).toBe(1009);
});

test("closes only the flooding socket, with 1008", async () => {
  const floodingSocket = await connectMember();
  const otherSocket = await connectMember();

  for (let index = 0; index < 5000; index += 1) floodingSocket.sendEvent("ping", {});
  expect(await floodingSocket.waitForClose()).toBe(1008);

  otherSocket.sendEvent("ping", {});
  expect(await otherSocket.waitForEvent("pong")).toEqual({});
});
