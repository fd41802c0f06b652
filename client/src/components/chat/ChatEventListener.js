import { useChatEvents } from "../../hooks/useChatEvents";

export function ChatEventListener() {
  useChatEvents();
  return null;
}
