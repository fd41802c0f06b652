import { ChatOverlay } from "../../components/chat/ChatOverlay";
import { ChatThreadScreen } from "../../components/chat/ChatThreadScreen";
import { InboxScreen } from "../../components/chat/InboxScreen";
import { useUnreadConversationCount } from "../../hooks/useConversations";

/** @type {import("../routes").Feature} */
export const chatFeature = {
  tab: {
    name: "Inbox",
    component: InboxScreen,
    icon: "message-circle",
    path: "inbox",
    useBadgeCount: useUnreadConversationCount,
  },
  screens: [
    {
      name: "ChatThread",
      component: ChatThreadScreen,
      path: "conversations/:conversationId",
      getId: ({ params }) => params.conversationId ?? params.listingId ?? params.viewingRequestId,
    },
  ],
  Overlay: ChatOverlay,
};
