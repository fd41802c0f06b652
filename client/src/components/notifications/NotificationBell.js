import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useAuth } from "../../context/AuthContext";
import { useUnreadNotificationCount } from "../../hooks/useNotifications";
import { CountBadge } from "../shared/CountBadge";
import { IconButton } from "../shared/IconButton";

/** A header button that opens the notification list; renders nothing for a guest. */
export function NotificationBell() {
  const navigation = useNavigation();
  const { isSignedIn } = useAuth();
  const unreadCount = useUnreadNotificationCount();
  if (!isSignedIn) return null;

  return (
    <View>
      <IconButton
        icon="bell"
        label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : "Notifications"}
        onPress={() => navigation.navigate("Notifications")}
      />
      <View aria-hidden style={styles.badge}>
        <CountBadge count={unreadCount} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: "absolute", top: 3, right: 3, pointerEvents: "none" },
});
