import { useRef } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useSocketEvent } from "../../context/SocketContext";
import { useMessages, useReadReceipts, useSendMessage } from "../../hooks/useMessages";
import { useMessageDraft } from "../../hooks/useMessageDraft";
import { spacing } from "../../theme/theme";
import { flattenPages } from "../../utils/pagination";
import { QueryContent } from "../shared/QueryContent";
import { ChatOfflineBanner } from "./ChatOfflineBanner";
import { Composer } from "./Composer";
import { MessageList } from "./MessageList";
import { NewThreadState } from "./NewThreadState";
import { buildThreadRows } from "./threadRows";
import { ThreadSkeleton } from "./ThreadSkeleton";

/** A loaded thread's messages and composer, kept above the keyboard. */
export function ThreadContent({ target, thread, unsentMessages }) {
  const insets = useSafeAreaInsets();
  const listRef = useRef(null);
  const [draft, setDraft] = useMessageDraft(thread);
  const sendMessage = useSendMessage(target, thread);
  const historyQuery = useMessages(thread.conversationId);
  const messages = flattenPages(historyQuery.data);
  const rows = buildThreadRows({
    thread,
    messages,
    unsentMessages,
    hasOlderMessages: historyQuery.hasNextPage,
  });
  useReadReceipts(thread, messages);
  useMessageAnnouncements(thread);

  const appendToDraft = (text) => setDraft(`${draft} ${text}`.trim());

  function sendDraft() {
    sendMessage(draft.trim());
    setDraft("");
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function renderMessages() {
    const list = (
      <MessageList listRef={listRef} thread={thread} rows={rows} historyQuery={historyQuery} />
    );
    if (unsentMessages.length > 0) return list;
    if (thread.conversationId === null) {
      return rows.length > 0 ? (
        list
      ) : (
        <NewThreadState thread={thread} onSelectQuestion={appendToDraft} />
      );
    }
    return (
      <QueryContent query={historyQuery} skeleton={<ThreadSkeleton />}>
        {() => list}
      </QueryContent>
    );
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The open keyboard covers the bottom inset, so the composer's inset padding goes behind it.
      keyboardVerticalOffset={Math.min(0, spacing.md - insets.bottom)}
      style={styles.fill}
    >
      <ChatOfflineBanner unsentMessages={unsentMessages} />
      <View style={styles.fill}>{renderMessages()}</View>
      <Composer thread={thread} value={draft} onChange={setDraft} onSend={sendDraft} />
    </KeyboardAvoidingView>
  );
}

function useMessageAnnouncements({ conversationId, otherParty }) {
  useSocketEvent("message.new", (message) => {
    if (message.conversationId === conversationId && message.senderId === otherParty.id) {
      AccessibilityInfo.announceForAccessibility(`${otherParty.firstName}: ${message.body}`);
    }
  });
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
