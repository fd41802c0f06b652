import { act, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { NotificationBell } from "../../../src/components/notifications/NotificationBell";
import { NotificationOverlay } from "../../../src/components/notifications/NotificationOverlay";
import { buildNotification } from "../../../test/factories/accounts";
import { createFakeSocketServer } from "../../../test/fakeSocket";
import { pressControl } from "../../../test/interactions";
import { renderScreen } from "../../../test/renderScreen";

const NOTIFICATION = buildNotification();

async function renderOverlay() {
  const socketServer = createFakeSocketServer();
  const stubs = await renderScreen(
    <>
      <NotificationBell />
      <NotificationOverlay />
    </>,
    {
      api: { "GET /notifications/summary": { unreadCount: 0 } },
      device: { createWebSocket: socketServer.createWebSocket },
    },
  );
  await act(async () => socketServer.acceptConnection());

  const emitNotification = () =>
    act(async () => socketServer.emitEvent("notification.new", NOTIFICATION));
  return { ...stubs, emitNotification };
}

afterEach(() => jest.useRealTimers());

test("opens the target when the banner is pressed", async () => {
  const { emitNotification, onNavigate } = await renderOverlay();
  await emitNotification();

  await pressControl(/^Viewing accepted/);

  expect(onNavigate).toHaveBeenCalledWith("ViewingRequest", { requestId: "request-1" });
});

test("announces the banner to a screen reader", async () => {
  const { emitNotification } = await renderOverlay();

  await emitNotification();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    `${NOTIFICATION.title}. ${NOTIFICATION.body}`,
  );
});

test("hides the banner when it is dismissed", async () => {
  const { emitNotification } = await renderOverlay();
  await emitNotification();

  await pressControl("Dismiss notification");

  expect(screen.queryByText(NOTIFICATION.title)).toBeNull();
});

test("hides the banner after 8 seconds", async () => {
  const { emitNotification } = await renderOverlay();
  jest.useFakeTimers();
  await emitNotification();

  await act(() => jest.advanceTimersByTimeAsync(8000));

  expect(screen.queryByText(NOTIFICATION.title)).toBeNull();
});

test("updates the bell's unread count", async () => {
  const { api, emitNotification } = await renderOverlay();

  api["GET /notifications/summary"] = { unreadCount: 1 };
  await emitNotification();

  expect(await screen.findByRole("button", { name: "Notifications, 1 unread" })).toBeOnTheScreen();
});
