import { useCallback } from "react";
import { useSnackbar } from "../../context/SnackbarContext";
import { useIsOnline } from "../../hooks/useIsOnline";
import {
  useMarkNotificationsRead,
  useNotifications,
  useOpenNotification,
  useUnreadNotificationCount,
} from "../../hooks/useNotifications";
import { getErrorMessage } from "../../utils/errorMessages/getErrorMessage";
import { EmptyState } from "../shared/EmptyState";
import { OfflineBanner } from "../shared/OfflineBanner";
import { PaginatedList } from "../shared/PaginatedList";
import { Screen } from "../shared/Screen";
import { ScreenHeader } from "../shared/ScreenHeader";
import { TextButton } from "../shared/TextButton";
import { NotificationCard } from "./NotificationCard";

export function NotificationsScreen({ navigation }) {
  const notifications = useNotifications();
  const openNotification = useOpenNotification();
  const renderNotification = useCallback(
    ({ item }) => <NotificationCard notification={item} onOpen={openNotification} />,
    [openNotification],
  );

  return (
    <Screen>
      <ScreenHeader title="Notifications" action={<MarkAllReadButton />} />
      <OfflineBanner />
      <PaginatedList
        query={notifications}
        renderItem={renderNotification}
        empty={
          <EmptyState
            icon="bell"
            title="No notifications yet"
            message="News about your viewings, listings and saved searches will appear here."
            actionLabel="Notification settings"
            onAction={() => navigation.navigate("NotificationSettings")}
          />
        }
      />
    </Screen>
  );
}

function MarkAllReadButton() {
  const unreadCount = useUnreadNotificationCount();
  const markRead = useMarkNotificationsRead();
  const isOnline = useIsOnline();
  const showSnackbar = useSnackbar();
  if (unreadCount === 0) return null;

  function markAllRead() {
    markRead.mutate({}, { onError: (error) => showSnackbar(getErrorMessage(error)) });
  }

  return (
    <TextButton
      label="Mark all read"
      disabled={!isOnline || markRead.isPending}
      onPress={markAllRead}
    />
  );
}
