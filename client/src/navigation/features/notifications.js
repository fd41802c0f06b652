import { NotificationOverlay } from "../../components/notifications/NotificationOverlay";
import { NotificationsScreen } from "../../components/notifications/NotificationsScreen";

/** @type {import("../routes").Feature} */
export const notificationsFeature = {
  screens: [{ name: "Notifications", component: NotificationsScreen, path: "notifications" }],
  Overlay: NotificationOverlay,
};
