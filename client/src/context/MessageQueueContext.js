import { useQueryClient } from "@tanstack/react-query";
import { createContext, useContext, useEffect, useMemo, useSyncExternalStore } from "react";
import { cacheSentMessage } from "../services/realtime/chatCache";
import { createMessageQueue } from "../services/realtime/messageQueue";
import { useAccountStorage, useAuth } from "./AuthContext";
import { useSocketConnection } from "./SocketContext";

const NO_MESSAGES = [];
const GUEST_QUEUE = { subscribe: () => () => {}, getMessages: () => NO_MESSAGES };

const MessageQueueContext = createContext(null);

/** Runs the signed-in account's queue of outgoing messages, whichever screen is open. */
export function MessageQueueProvider({ children }) {
  const connection = useSocketConnection();
  const storage = useAccountStorage();
  const queryClient = useQueryClient();
  const senderId = useAuth().profile?.id;

  const queue = useMemo(() => {
    if (connection === null) return null;
    const onAcknowledged = ({ threadKey, body }, ack) =>
      cacheSentMessage(queryClient, threadKey, { ...ack, senderId, body, readAt: null });
    return createMessageQueue({ connection, storage, onAcknowledged });
  }, [connection, storage, queryClient, senderId]);

  useEffect(() => queue?.start(), [queue]);

  return <MessageQueueContext value={queue}>{children}</MessageQueueContext>;
}

/** Returns the queue of services/realtime/messageQueue.js, or null for a guest. */
export function useMessageQueue() {
  return useContext(MessageQueueContext);
}

/** @returns {import("../services/realtime/messageQueueReducer").QueuedMessage[]} Oldest first. */
export function useUnsentMessages() {
  const queue = useMessageQueue() ?? GUEST_QUEUE;
  return useSyncExternalStore(queue.subscribe, queue.getMessages);
}
