import { createMessageQueue } from "../../../src/services/realtime/messageQueue";
import { createSocketConnection } from "../../../src/services/realtime/socketConnection";
import { createAccountStorage } from "../../../src/services/storage/accountStorage";
import { createFakeSocketServer } from "../../../test/fakeSocket";

function createQueue(accountId = "account-1") {
  const server = createFakeSocketServer();
  const connection = createSocketConnection({
    apiUrl: "https://api.example.com",
    token: "token",
    createWebSocket: server.createWebSocket,
  });
  const storage = createAccountStorage(accountId);
  const onAcknowledged = jest.fn();
  const queue = createMessageQueue({ connection, storage, onAcknowledged });
  queue.start();
  connection.connect();
  return { server, queue, onAcknowledged };
}

async function createRestoredQueue(accountId) {
  const fixture = createQueue(accountId);
  await jest.advanceTimersByTimeAsync(0);
  return fixture;
}

/** Each body is also its message's `clientId`. */
function enqueueBodies(queue, bodies, threadKey = "thread-1") {
  for (const body of bodies) {
    queue.enqueueMessage({ clientId: body, body, threadKey, target: { listingId: threadKey } });
  }
}

const getSentBodies = (server) => server.getPayloads("message.send").map(({ body }) => body);
const getStatuses = (queue) => queue.getMessages().map(({ status }) => status);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("keeps a message queued while the socket is not open", async () => {
  const { queue } = await createRestoredQueue();

  enqueueBodies(queue, ["A"]);

  expect(getStatuses(queue)).toEqual(["queued"]);
});

test("sends a message only after the previous one is acknowledged", async () => {
  const { server, queue } = await createRestoredQueue();
  server.acceptConnection();
  enqueueBodies(queue, ["A", "B", "C"]);

  server.emitEvent("message.ack", { clientId: "A" });

  expect(getSentBodies(server)).toEqual(["A", "B"]);
  expect(getStatuses(queue)).toEqual(["sending", "queued"]);
});

test("reports an acknowledged message once when the acknowledgement repeats", async () => {
  const { server, queue, onAcknowledged } = await createRestoredQueue();
  server.acceptConnection();
  enqueueBodies(queue, ["A"]);

  server.emitEvent("message.ack", { clientId: "A", id: "message-1" });
  server.emitEvent("message.ack", { clientId: "A", id: "message-1" });

  expect(onAcknowledged.mock.calls).toMatchObject([[{ body: "A" }, { id: "message-1" }]]);
});

test("sends messages queued before a restart once each, in order", async () => {
  enqueueBodies((await createRestoredQueue()).queue, ["A", "B", "C"]);
  const { server, queue } = await createRestoredQueue();

  server.acceptConnection();
  ["A", "B", "C"].forEach((clientId) => server.emitEvent("message.ack", { clientId }));

  expect(getSentBodies(server)).toEqual(["A", "B", "C"]);
  expect(queue.getMessages()).toEqual([]);
});

test("sends a message again after a restart that interrupted its sending", async () => {
  const beforeRestart = await createRestoredQueue();
  beforeRestart.server.acceptConnection();
  enqueueBodies(beforeRestart.queue, ["A"]);
  const { server } = await createRestoredQueue();

  server.acceptConnection();

  expect(getSentBodies(server)).toEqual(["A"]);
});

test("orders stored messages before one that is enqueued while storage is being read", async () => {
  enqueueBodies((await createRestoredQueue()).queue, ["A"]);
  const { server, queue } = createQueue();
  server.acceptConnection();

  enqueueBodies(queue, ["B"]);
  await jest.advanceTimersByTimeAsync(0);
  server.emitEvent("message.ack", { clientId: "A" });

  expect(getSentBodies(server)).toEqual(["A", "B"]);
});

test("sends an unacknowledged message again with the same clientId after a reconnect", async () => {
  const { server, queue } = await createRestoredQueue();
  server.acceptConnection();
  enqueueBodies(queue, ["A", "B"]);

  server.closeConnection();
  jest.advanceTimersToNextTimer();
  server.acceptConnection();

  expect(server.getPayloads("message.send")).toMatchObject([{ clientId: "A" }, { clientId: "A" }]);
});

test("sends no message that another account queued", async () => {
  enqueueBodies((await createRestoredQueue("account-1")).queue, ["A"]);
  const { server } = await createRestoredQueue("account-2");

  server.acceptConnection();

  expect(getSentBodies(server)).toEqual([]);
});

test("reconnects when an acknowledgement takes over 15 s", async () => {
  const { server, queue } = await createRestoredQueue();
  server.acceptConnection();
  enqueueBodies(queue, ["A"]);

  jest.advanceTimersByTime(17_000);

  expect(server.sockets).toMatchObject([{ isClosed: true }, { isClosed: false }]);
});

describe("after the server rejects a message", () => {
  async function createQueueWithRejection() {
    const { server, queue } = await createRestoredQueue();
    enqueueBodies(queue, ["A", "B"], "thread-1");
    enqueueBodies(queue, ["C"], "thread-2");
    server.acceptConnection();
    server.emitEvent("message.error", { clientId: "A", code: "rate_limited" });
    return { server, queue };
  }

  test("the later messages of its thread fail, and other threads continue", async () => {
    const { queue } = await createQueueWithRejection();

    expect(getStatuses(queue)).toEqual(["failed", "failed", "sending"]);
  });

  test("a retry sends the thread's messages in their original order", async () => {
    const { server, queue } = await createQueueWithRejection();

    queue.retryMessage("B");
    ["C", "A"].forEach((clientId) => server.emitEvent("message.ack", { clientId }));

    expect(getSentBodies(server)).toEqual(["A", "C", "A", "B"]);
  });

  test("a removed message leaves the queue", async () => {
    const { queue } = await createQueueWithRejection();

    queue.removeMessage("A");

    expect(queue.getMessages()).toMatchObject([{ body: "B" }, { body: "C" }]);
  });
});
