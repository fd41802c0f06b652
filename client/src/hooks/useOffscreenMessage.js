import { NavigationContainerRefContext } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useContext, useEffect, useState } from "react";
import { useAuth } from "../context/AuthContext";
import { useSocketEvent } from "../context/SocketContext";
import { chatKeys } from "../services/realtime/chatCache";

const DISPLAY_DURATION_MS = 6000;

/**
 * Returns `[message, dismissMessage]`. For a few seconds, `message` is the last one that arrived
 * while neither the Inbox nor its thread was in view; otherwise it is null.
 */
export function useOffscreenMessage() {
  const navigationContainer = useContext(NavigationContainerRefContext);
  const queryClient = useQueryClient();
  const { profile } = useAuth();
  const [message, setMessage] = useState(null);

  useSocketEvent("message.new", (newMessage) => {
    const queryKey = chatKeys.messages(newMessage.conversationId);
    const isThreadOpen = queryClient.getQueryCache().find({ queryKey })?.isActive();
    const isInboxOpen = navigationContainer.getCurrentRoute()?.name === "Inbox";
    if (newMessage.senderId !== profile.id && !isThreadOpen && !isInboxOpen) setMessage(newMessage);
  });

  useEffect(() => {
    if (message === null) return undefined;
    const timer = setTimeout(() => setMessage(null), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  return [message, () => setMessage(null)];
}
