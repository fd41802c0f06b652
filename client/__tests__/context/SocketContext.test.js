import { waitFor } from "@testing-library/react-native";
import { renderApp } from "../../test/renderApp";
import { renderWithSocket, setAppState } from "../../test/renderWithSocket";

jest.useFakeTimers();

test("opens no socket for a guest", async () => {
  const { device } = await renderApp({ profile: null });

  expect(device.createWebSocket).not.toHaveBeenCalled();
});

test("reconnects without a delay when the device is back online", async () => {
  const { device, socket } = await renderWithSocket();

  await device.setOnline(false);
  await device.setOnline(true);

  expect(socket.sockets).toMatchObject([{ isClosed: true }, { isClosed: false }]);
});

test("replaces the socket on a return from the background", async () => {
  const { socket } = await renderWithSocket();

  await setAppState("background");
  await setAppState("active");

  expect(socket.sockets).toMatchObject([{ isClosed: true }, { isClosed: false }]);
});

test("keeps the socket on a return from the inactive state", async () => {
  const { socket } = await renderWithSocket();

  await setAppState("inactive");
  await setAppState("active");

  expect(socket.sockets).toMatchObject([{ isClosed: false }]);
});

test("ends the session when the server closes the socket for a revoked token", async () => {
  const { device, socket } = await renderWithSocket();

  await socket.closeConnection(4401);

  await waitFor(() => expect(device.deleteToken).toHaveBeenCalled());
});
