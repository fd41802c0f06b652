import { useNavigation } from "@react-navigation/native";
import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";
import { useAuth } from "../context/AuthContext";
import {
  fetchNotifications,
  fetchNotificationSummary,
  markNotificationsRead,
} from "../services/api/notificationsApi";
import { refreshQueries } from "../services/realtime/queryRefresh";
import { getTargetRoute } from "../utils/notificationTargets";
import { CURSOR_PAGINATION } from "../utils/pagination";

export function useNotifications() {
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: ["notifications", "list"],
    queryFn: ({ pageParam }) => fetchNotifications(pageParam),
  });
}

/** Returns 0 for a guest, and until the count is loaded. */
export function useUnreadNotificationCount() {
  const { isSignedIn } = useAuth();
  const { data } = useQuery({
    queryKey: ["notifications", "summary"],
    queryFn: fetchNotificationSummary,
    enabled: isSignedIn,
  });
  return data?.unreadCount ?? 0;
}

export function useRefreshNotifications() {
  const queryClient = useQueryClient();
  return () => refreshQueries(queryClient, ["notifications"]);
}

export function useMarkNotificationsRead() {
  const refreshNotifications = useRefreshNotifications();
  return useMutation({ mutationFn: markNotificationsRead, onSuccess: refreshNotifications });
}

/** Returns a stable function that opens a notification's target and marks it as read. */
export function useOpenNotification() {
  const navigation = useNavigation();
  const { mutate: markRead } = useMarkNotificationsRead();

  return useCallback(
    ({ id, target, readAt }) => {
      if (!readAt) markRead({ ids: [id] });
      const { name, params } = getTargetRoute(target);
      // Without `pop`, a screen that is already open would be moved within the native stack.
      navigation.navigate(name, params, { pop: true });
    },
    [markRead, navigation],
  );
}
