import { useNavigation } from "@react-navigation/native";
import { useChatEvents } from "../../hooks/useChatEvents";
import { useThread } from "../../hooks/useConversations";
import { useOffscreenMessage } from "../../hooks/useOffscreenMessage";
import { NotificationBanner } from "../notifications/NotificationBanner";

/** Applies chat events on every screen, and shows a banner for a message that is not in view. */
export function ChatOverlay() {
  const [message, dismissMessage] = useOffscreenMessage();
  useChatEvents();

  return message && <MessageBanner message={message} onDismiss={dismissMessage} />;
}

function MessageBanner({ message: { conversationId, body }, onDismiss }) {
  const navigation = useNavigation();
  const { data: thread } = useThread({ conversationId });
  if (!thread) return null;

  function openThread() {
    onDismiss();
    navigation.navigate("ChatThread", { conversationId }, { pop: true });
  }

  const notification = {
    title: thread.otherParty.firstName,
    body,
    target: { type: "conversation" },
  };
  return (
    <NotificationBanner notification={notification} onOpen={openThread} onDismiss={onDismiss} />
  );
}
