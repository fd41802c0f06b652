import { useAuth } from "../../context/AuthContext";
import { useSnackbar } from "../../context/SnackbarContext";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useMarkNotificationsRead, useUnreadNotificationCount } from "../../hooks/useNotifications";
import { getErrorMessage } from "../../utils/errorMessages/getErrorMessage";
import { Screen } from "../shared/Screen";
import { ScreenHeader } from "../shared/ScreenHeader";
import { SignedOutState } from "../shared/SignedOutState";
import { TextButton } from "../shared/TextButton";
import { NotificationList } from "./NotificationList";

export function NotificationsScreen() {
  const { isSignedIn } = useAuth();

  return (
    <Screen>
      <ScreenHeader title="Notifications" action={<MarkAllReadButton />} />
      {isSignedIn ? (
        <NotificationList />
      ) : (
        <SignedOutState
          icon="bell"
          title="Stay up to date"
          message="Sign in for news about your viewings, listings and saved searches."
        />
      )}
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
