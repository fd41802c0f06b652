import {
  createSocketConnection,
  SOCKET_CLOSED,
} from "../../../src/services/realtime/socketConnection";
import { createFakeSocketServer } from "../../../test/fakeSocket";

function startConnection() {
  const server = createFakeSocketServer();
  const connection = createSocketConnection({
    apiUrl: "https://api.example.com",
    token: "secret-token",
    createWebSocket: server.createWebSocket,
  });
  connection.connect();
  return { server, connection };
}

function measureReconnectDelay(server) {
  const closedAt = Date.now();
  server.closeConnection();
  jest.advanceTimersToNextTimer();
  return Date.now() - closedAt;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, "random").mockReturnValue(0);
});

afterEach(() => {
  jest.mocked(Math.random).mockRestore();
  jest.useRealTimers();
});

test("sends the token as a subprotocol and not in the URL", () => {
  const { server } = startConnection();

  expect(server.sockets).toMatchObject([
    { url: "wss://api.example.com/ws", protocols: ["bearer", "secret-token"] },
  ]);
});

test("passes an event's payload to the subscribers of its type", () => {
  const { server, connection } = startConnection();
  const handler = jest.fn();
  connection.subscribe("request.updated", handler);
  server.acceptConnection();

  server.emitEvent("notification.new", { id: "notification-1" });
  server.emitEvent("request.updated", { id: "request-1" });

  expect(handler.mock.calls).toEqual([[{ id: "request-1" }]]);
});

test("stops calling a handler after it unsubscribes", () => {
  const { server, connection } = startConnection();
  const handler = jest.fn();
  const unsubscribe = connection.subscribe("request.updated", handler);
  server.acceptConnection();

  unsubscribe();
  server.emitEvent("request.updated", { id: "request-1" });

  expect(handler).not.toHaveBeenCalled();
});

test("reports the server's close code", () => {
  const { server, connection } = startConnection();
  const handler = jest.fn();
  connection.subscribe(SOCKET_CLOSED, handler);
  server.acceptConnection();

  server.closeConnection(4401);

  expect(handler).toHaveBeenCalledWith({ closeCode: 4401 });
});

test("doubles the reconnect delay from 1 s to at most 30 s", () => {
  const { server } = startConnection();

  const delays = Array.from({ length: 7 }, () => measureReconnectDelay(server));

  expect(delays).toEqual([1_000, 2_000, 4_000, 8_000, 16_000, 30_000, 30_000]);
});

test("resets the reconnect delay after a socket opens", () => {
  const { server } = startConnection();
  measureReconnectDelay(server);
  measureReconnectDelay(server);

  server.acceptConnection();

  expect(measureReconnectDelay(server)).toBe(1_000);
});

test("replaces a socket whose handshake takes over 10 s", () => {
  const { server } = startConnection();

  jest.advanceTimersByTime(11_000);

  expect(server.sockets).toMatchObject([{ isClosed: true }, { isClosed: false }]);
});

test("replaces a socket whose ping gets no response", () => {
  const { server } = startConnection();
  server.acceptConnection();

  jest.advanceTimersByTime(36_000);

  expect(server.getPayloads("ping")).toHaveLength(1);
  expect(server.sockets).toMatchObject([{ isClosed: true }, { isClosed: false }]);
});

test("keeps a socket whose ping gets a pong", () => {
  const { server } = startConnection();
  server.acceptConnection();

  jest.advanceTimersByTime(25_000);
  server.emitEvent("pong", {});
  jest.advanceTimersByTime(20_000);

  expect(server.sockets).toMatchObject([{ isClosed: false }]);
});

test("closes a socket that opens after it was replaced", () => {
  const { server, connection } = startConnection();
  const [replacedSocket] = server.sockets;
  connection.connect();
  replacedSocket.isClosed = false;

  replacedSocket.onopen();

  expect(replacedSocket.isClosed).toBe(true);
});

test("cancels a pending reconnect on disconnect", () => {
  const { server, connection } = startConnection();
  server.closeConnection();

  connection.disconnect();
  jest.advanceTimersByTime(60_000);

  expect(server.sockets).toHaveLength(1);
});
