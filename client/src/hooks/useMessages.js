import { useIsFocused } from "@react-navigation/native";
import { focusManager, useInfiniteQuery } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useEffect } from "react";
import { useMessageQueue } from "../context/MessageQueueContext";
import { useSocketConnection } from "../context/SocketContext";
import { fetchMessages } from "../services/api/chatApi";
import { chatKeys } from "../services/realtime/chatCache";
import { hasSequenceGap } from "../services/realtime/messageHistory";
import { SOCKET_OPENED } from "../services/realtime/socketConnection";
import { CURSOR_PAGINATION, flattenPages } from "../utils/pagination";
import { getThreadKey } from "../utils/threads";

const REFETCH_RETRY_DELAY_MS = 5000;

/** A cached history shows no error state, so a failed refetch would hide the missed messages. */
function getRefetchInterval({ state }) {
  return state.data !== undefined && state.error?.isTransient ? REFETCH_RETRY_DELAY_MS : false;
}

/**
 * A conversation's history, newest first. The query is active while the screen is focused and
 * `conversationId` is not null.
 */
export function useMessages(conversationId) {
  const isScreenFocused = useIsFocused();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: chatKeys.messages(conversationId),
    queryFn: ({ pageParam }) => fetchMessages({ conversationId, cursor: pageParam }),
    enabled: conversationId !== null,
    subscribed: isScreenFocused,
    refetchInterval: getRefetchInterval,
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

/** Returns null for a history with a gap, because a receipt also covers all earlier messages. */
function findLastUnreadSequence(history, senderId) {
  if (history === undefined || hasSequenceGap(history)) return null;
  const lastMessage = flattenPages(history).find((message) => message.senderId === senderId);
  return lastMessage?.readAt === null ? lastMessage.sequence : null;
}

/** Reports the other party's messages in `history` as read while the user can see them. */
export function useReadReceipts({ conversationId, otherParty }, history) {
  const connection = useSocketConnection();
  const isScreenFocused = useIsFocused();
  const sequence = findLastUnreadSequence(history, otherParty.id);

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
