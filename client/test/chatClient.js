import { InfiniteQueryObserver, QueryClient } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { cacheMessage, chatKeys } from "../src/services/realtime/chatCache";
import { hasSequenceGap } from "../src/services/realtime/messageHistory";
import { createMessageQueue } from "../src/services/realtime/messageQueue";
import { refreshQueries } from "../src/services/realtime/queryRefresh";
import { createSocketConnection, SOCKET_OPENED } from "../src/services/realtime/socketConnection";
import { createAccountStorage } from "../src/services/storage/accountStorage";
import { CURSOR_PAGINATION, flattenPages } from "../src/utils/pagination";

/** Runs the app's connection, queue and history cache for one open thread, without its screens. */
export function startChatClient({ user, conversationId, createWebSocket, onAcknowledged }) {
  const connection = createSocketConnection({ apiUrl: "", token: user.token, createWebSocket });
  const storage = createAccountStorage(user.profile.id);
  const queue = createMessageQueue({ connection, storage, onAcknowledged, ackTimeoutMs: 1000 });
  const queryClient = new QueryClient();
  const queryKey = chatKeys.messages(conversationId);
  const history = new InfiniteQueryObserver(queryClient, {
    ...CURSOR_PAGINATION,
    queryKey,
    queryFn: ({ pageParam }) =>
      user.api.get(`/conversations/${conversationId}/messages`, { params: { cursor: pageParam } }),
  });

  connection.subscribe("message.new", (message) => cacheMessage(queryClient, message));
  connection.subscribe(SOCKET_OPENED, () => refreshQueries(queryClient, queryKey));
  const stopFunctions = [history.subscribe(() => {}), queue.start(), connection.disconnect];
  connection.connect();

  return {
    sendMessage: (body) =>
      queue.enqueueMessage({
        clientId: randomUUID(),
        threadKey: conversationId,
        target: { conversationId },
        body,
      }),
    getUnsentMessages: queue.getMessages,
    getLastSequence: () => flattenPages(history.getCurrentResult().data)[0]?.sequence,
    hasSequenceGap: () => hasSequenceGap(history.getCurrentResult().data),
    /** Scrolls back to the first message, and returns the thread's messages, oldest first. */
    async loadWholeHistory() {
      while (history.getCurrentResult().hasNextPage) await history.fetchNextPage();
      return flattenPages(history.getCurrentResult().data).reverse();
    },
    stop: () => stopFunctions.forEach((stop) => stop()),
  };
}
