import { useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";
import { chatKeys } from "../services/realtime/chatCache";

const THREAD_DEFAULTS = {
  conversationId: null,
  phone: null,
  viewingRequest: null,
  restriction: null,
  blockedByCaller: false,
};

/**
 * Returns `openThread(target, threadPreview)`. The preview, with at least `listing` and
 * `otherParty`, stands for the thread until it loads, so the screen opens at once and offline.
 */
export function useOpenThread() {
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  return useCallback(
    (target, threadPreview) => {
      queryClient.setQueryData(
        chatKeys.thread(target),
        (thread) => thread ?? { ...THREAD_DEFAULTS, ...threadPreview },
      );
      navigation.navigate("ChatThread", target);
    },
    [navigation, queryClient],
  );
}
