import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import { useNotifications, useOpenNotification } from "../../hooks/useNotifications";
import { EmptyState } from "../shared/EmptyState";
import { OfflineBanner } from "../shared/OfflineBanner";
import { PaginatedList } from "../shared/PaginatedList";
import { NotificationCard } from "./NotificationCard";

export function NotificationList() {
  const navigation = useNavigation();
  const query = useNotifications();
  const openNotification = useOpenNotification();
  const renderNotification = useCallback(
    ({ item }) => <NotificationCard notification={item} onOpen={openNotification} />,
    [openNotification],
  );

  return (
    <>
      {query.data && <OfflineBanner />}
      <PaginatedList
        query={query}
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
    </>
  );
}
