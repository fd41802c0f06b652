import { useEffect, useState } from "react";
import { useSocketEvent } from "../../context/SocketContext";
import { useOpenNotification, useRefreshNotifications } from "../../hooks/useNotifications";
import { NotificationBanner } from "./NotificationBanner";

const BANNER_DURATION_MS = 8000;

/** Shows each incoming notification as a banner. A newer one replaces it; both stay in the list. */
export function NotificationOverlay() {
  const [notification, setNotification] = useState(null);
  const openNotification = useOpenNotification();
  const refreshNotifications = useRefreshNotifications();

  useSocketEvent("notification.new", (newNotification) => {
    setNotification(newNotification);
    refreshNotifications();
  });

  useEffect(() => {
    if (!notification) return undefined;
    const timer = setTimeout(() => setNotification(null), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notification]);

  function openTarget() {
    setNotification(null);
    openNotification(notification);
  }

  if (!notification) return null;
  return (
    <NotificationBanner
      key={notification.id}
      notification={notification}
      onOpen={openTarget}
      onDismiss={() => setNotification(null)}
    />
  );
}
