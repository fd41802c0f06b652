import { useEffect, useState } from "react";
import { useSocketEvent } from "../../context/SocketContext";
import { useInvalidateListings } from "../../hooks/useMyListings";
import { useOpenNotification, useRefreshNotifications } from "../../hooks/useNotifications";
import { NotificationBanner } from "./NotificationBanner";

const BANNER_DURATION_MS = 8000;

/** Shows each incoming notification as a banner. A newer one replaces it; both stay in the list. */
export function NotificationOverlay() {
  const [notification, setNotification] = useState(null);
  const openNotification = useOpenNotification();
  const refreshNotifications = useRefreshNotifications();
  const invalidateListings = useInvalidateListings();

  useSocketEvent("notification.new", (newNotification) => {
    setNotification(newNotification);
    refreshNotifications();
    if (newNotification.category === "listings") invalidateListings();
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
