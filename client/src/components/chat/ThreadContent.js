import { useRef } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useMessageDraft } from "../../hooks/useMessageDraft";
import { useSendMessage } from "../../hooks/useMessages";
import { spacing } from "../../theme/theme";
import { ChatOfflineBanner } from "./ChatOfflineBanner";
import { Composer } from "./Composer";
import { NewThreadState } from "./NewThreadState";
import { ThreadMessages } from "./ThreadMessages";
import { useMessageAnnouncements } from "./useMessageAnnouncements";

/** A loaded thread's messages and composer, kept above the keyboard. */
export function ThreadContent({ target, thread, unsentMessages }) {
  const insets = useSafeAreaInsets();
  const listRef = useRef(null);
  const [draft, setDraft] = useMessageDraft(thread);
  const sendMessage = useSendMessage(target, thread);
  useMessageAnnouncements(thread);
  const isEmpty =
    thread.conversationId === null && thread.viewingRequest === null && unsentMessages.length === 0;

  const appendToDraft = (text) => setDraft(`${draft} ${text}`.trim());

  function sendDraft() {
    sendMessage(draft.trim());
    setDraft("");
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The open keyboard covers the bottom inset, so the composer's inset padding goes behind it.
      keyboardVerticalOffset={Math.min(0, spacing.md - insets.bottom)}
      style={styles.fill}
    >
      <ChatOfflineBanner unsentMessages={unsentMessages} />
      <View style={styles.fill}>
        {isEmpty && thread.restriction === null ? (
          <NewThreadState thread={thread} onSelectQuestion={appendToDraft} />
        ) : (
          <ThreadMessages listRef={listRef} thread={thread} unsentMessages={unsentMessages} />
        )}
      </View>
      <Composer thread={thread} value={draft} onChange={setDraft} onSend={sendDraft} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
