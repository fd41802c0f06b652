import { useState } from "react";
import { colors } from "../theme/theme";
import { useIsOnline } from "./useIsOnline";

/** Returns RefreshControl props whose spinner follows the user's pull, not background refetches. */
export function usePullToRefresh(refreshContent) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isOnline = useIsOnline();

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await refreshContent();
    } finally {
      setIsRefreshing(false);
    }
  }

  return {
    // An offline refetch stays paused until reconnect.
    refreshing: isRefreshing && isOnline,
    onRefresh: handleRefresh,
    tintColor: colors.primary,
    colors: [colors.primary],
  };
}
