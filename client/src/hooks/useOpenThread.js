import { useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";
import { cacheThreadPreview } from "../services/realtime/chatCache";

/**
 * Returns `openThread(target, threadPreview)`. The screen renders the preview until the thread
 * loads, so it opens at once and offline.
 */
export function useOpenThread() {
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  return useCallback(
    (target, threadPreview) => {
      cacheThreadPreview(queryClient, target, threadPreview);
      navigation.navigate("ChatThread", target, { pop: true });
    },
    [navigation, queryClient],
  );
}
