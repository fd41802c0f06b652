import { useQueryClient } from "@tanstack/react-query";
import { useAuth } from "../context/AuthContext";
import { useSocketEvent } from "../context/SocketContext";
import { cacheMessage, cacheReadReceipt, chatKeys } from "../services/realtime/chatCache";
import { refreshQueries } from "../services/realtime/queryRefresh";

/** Keeps the chat queries current. The inbox is refetched: the server owns its order and counts. */
export function useChatEvents() {
  const queryClient = useQueryClient();
  const { profile } = useAuth();

  useSocketEvent("message.new", (message) => {
    cacheMessage(queryClient, message);
    const isNewConversation = message.sequence === 1;
    refreshQueries(queryClient, isNewConversation ? chatKeys.conversations : chatKeys.inbox);
  });

  useSocketEvent("message.read", (receipt) => {
    cacheReadReceipt(queryClient, receipt);
    if (receipt.readerId === profile.id) refreshQueries(queryClient, chatKeys.inbox);
  });

  // A rejection usually means that the thread has become restricted.
  useSocketEvent("message.error", () => refreshQueries(queryClient, chatKeys.threads));
  useSocketEvent("request.updated", () => refreshQueries(queryClient, chatKeys.threads));
}
