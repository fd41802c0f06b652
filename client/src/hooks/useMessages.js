import { useIsFocused } from "@react-navigation/native";
import { focusManager, useInfiniteQuery } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useEffect } from "react";
import { useMessageQueue } from "../context/MessageQueueContext";
import { useSocketConnection } from "../context/SocketContext";
import { fetchMessages } from "../services/api/chatApi";
import { chatKeys } from "../services/realtime/chatCache";
import { SOCKET_OPENED } from "../services/realtime/socketConnection";
import { CURSOR_PAGINATION } from "../utils/pagination";
import { getThreadKey } from "../utils/threads";

/** A conversation's history, newest first. Disabled while `conversationId` is null. */
export function useMessages(conversationId) {
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: chatKeys.messages(conversationId),
    queryFn: ({ pageParam }) => fetchMessages({ conversationId, cursor: pageParam }),
    enabled: conversationId !== null,
    // An event marks the cached history as fresh, even if it missed read receipts before that.
    staleTime: 0,
    meta: { persist: true },
  });
}

/** Returns `sendMessage(body)`, which adds a message for `thread` to the queue. */
export function useSendMessage(target, thread) {
  const queue = useMessageQueue();
  const { conversationId, listing, otherParty } = thread;

  return (body) =>
    queue.enqueueMessage({
      clientId: randomUUID(),
      threadKey: getThreadKey(thread),
      target,
      threadPreview: { conversationId, listing, otherParty },
      body,
      queuedAt: new Date().toISOString(),
    });
}

/** Reports the other party's `messages` (newest first) as read while the user can see them. */
export function useReadReceipts({ conversationId, otherParty }, messages) {
  const connection = useSocketConnection();
  const isScreenFocused = useIsFocused();
  const lastReceived = messages.find((message) => message.senderId === otherParty.id);
  const sequence = lastReceived?.readAt === null ? lastReceived.sequence : null;

  useEffect(() => {
    if (sequence === null || !isScreenFocused) return undefined;
    function sendReceipt() {
      if (focusManager.isFocused()) connection.sendEvent("read", { conversationId, sequence });
    }
    sendReceipt();
    const unsubscribeFromSocket = connection.subscribe(SOCKET_OPENED, sendReceipt);
    const unsubscribeFromAppState = focusManager.subscribe(sendReceipt);
    return () => {
      unsubscribeFromSocket();
      unsubscribeFromAppState();
    };
  }, [connection, conversationId, sequence, isScreenFocused]);
}
