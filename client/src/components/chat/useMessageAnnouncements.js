import { AccessibilityInfo } from "react-native";
import { useSocketEvent } from "../../context/SocketContext";

/** Has the screen reader speak the other party's new messages. */
export function useMessageAnnouncements({ conversationId, otherParty }) {
  useSocketEvent("message.new", (message) => {
    if (message.conversationId === conversationId && message.senderId === otherParty.id) {
      AccessibilityInfo.announceForAccessibility(`${otherParty.firstName}: ${message.body}`);
    }
  });
}
