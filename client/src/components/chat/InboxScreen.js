import { useState } from "react";
import { StyleSheet } from "react-native";
import { useAuth } from "../../context/AuthContext";
import { useUnsentMessages } from "../../context/MessageQueueContext";
import { colors, spacing } from "../../theme/theme";
import { Screen } from "../shared/Screen";
import { ScreenHeader } from "../shared/ScreenHeader";
import { SignedOutState } from "../shared/SignedOutState";
import { ChatOfflineBanner } from "./ChatOfflineBanner";
import { ConversationList } from "./ConversationList";
import { InboxFilters, NO_INBOX_FILTER } from "./InboxFilters";

export function InboxScreen() {
  const { isSignedIn } = useAuth();
  const unsentMessages = useUnsentMessages();
  const [filter, setFilter] = useState(NO_INBOX_FILTER);

  if (!isSignedIn) {
    return (
      <Screen>
        <ScreenHeader title="Inbox" variant="tab" />
        <SignedOutState
          icon="message-circle"
          title="Chat with providers"
          message="Sign in to ask about a space and keep every reply in one place."
        />
      </Screen>
    );
  }

  return (
    <Screen backgroundColor={colors.card}>
      <ScreenHeader title="Inbox" variant="tab" contentStyle={styles.filters}>
        <InboxFilters filter={filter} onChange={setFilter} />
      </ScreenHeader>
      <ChatOfflineBanner unsentMessages={unsentMessages} />
      <ConversationList
        filter={filter}
        unsentMessages={unsentMessages}
        onClearFilter={() => setFilter(NO_INBOX_FILTER)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: 0, paddingBottom: spacing.sm },
});
