import { screen, waitFor } from "@testing-library/react-native";
import { NotificationsScreen } from "../../../src/components/notifications/NotificationsScreen";
import { buildNotification } from "../../../test/factories/accounts";
import { pressControl } from "../../../test/interactions";
import { renderScreen } from "../../../test/renderScreen";

const NOTIFICATIONS = [
  buildNotification({ id: "first", title: "Viewing accepted" }),
  buildNotification({ id: "second", title: "Request declined" }),
];

/** Renders the list on a stubbed API that stores which notifications are read. */
function renderNotifications(initialItems) {
  let items = initialItems;
  const api = {
    "GET /notifications": () => ({ items, nextCursor: null }),
    "GET /notifications/summary": () => ({
      unreadCount: items.filter((item) => !item.readAt).length,
    }),
    "POST /notifications/read": ({ body: { ids } }) => {
      items = items.map((item) =>
        !ids || ids.includes(item.id) ? { ...item, readAt: item.createdAt } : item,
      );
    },
  };
  return renderScreen(NotificationsScreen, { api });
}

test("opens a notification's target", async () => {
  const { onNavigate } = await renderNotifications(NOTIFICATIONS);

  await pressControl(/Viewing accepted/);

  expect(onNavigate).toHaveBeenCalledWith("ViewingRequest", { requestId: "request-1" });
});

test("marks only the opened notification as read", async () => {
  await renderNotifications(NOTIFICATIONS);

  await pressControl(/Viewing accepted/);

  await waitFor(() => expect(screen.getAllByText("New")).toHaveLength(1));
});

test("marks every notification as read", async () => {
  await renderNotifications(NOTIFICATIONS);
  await screen.findAllByText("New");

  await pressControl("Mark all read");

  await waitFor(() => expect(screen.queryAllByText("New")).toHaveLength(0));
});

test("says what the empty list is for", async () => {
  await renderNotifications([]);

  expect(await screen.findByText("No notifications yet")).toBeOnTheScreen();
});
