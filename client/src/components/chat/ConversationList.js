import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import { StyleSheet } from "react-native";
import { useConversations } from "../../hooks/useConversations";
import { useOpenThread } from "../../hooks/useOpenThread";
import { sizes, spacing } from "../../theme/theme";
import { getCalendarDate } from "../../utils/dates";
import { flattenPages } from "../../utils/pagination";
import { Divider } from "../shared/Divider";
import { EmptyState } from "../shared/EmptyState";
import { PaginatedList } from "../shared/PaginatedList";
import { ConversationRow } from "./ConversationRow";
import { buildInboxRows } from "./inboxRows";
import { InboxSkeleton } from "./InboxSkeleton";

export function ConversationList({ filter, unsentMessages, onClearFilter }) {
  const query = useConversations({ unread: filter.isUnreadOnly, listingId: filter.listing?.id });
  const openThread = useOpenThread();
  const today = getCalendarDate();
  const isFiltered = filter.isUnreadOnly || filter.listing !== null;
  const rows = buildInboxRows({
    conversations: flattenPages(query.data),
    unsentMessages,
    includesNewThreads: !isFiltered,
  });
  const renderRow = useCallback(
    ({ item }) => <ConversationRow row={item} today={today} onOpen={openThread} />,
    [today, openThread],
  );

  return (
    <PaginatedList
      query={query}
      items={rows}
      renderItem={renderRow}
      ItemSeparatorComponent={RowSeparator}
      contentStyle={styles.content}
      skeleton={<InboxSkeleton />}
      empty={isFiltered ? <NoUnreadChats onClearFilter={onClearFilter} /> : <NoChats />}
    />
  );
}

function NoChats() {
  const navigation = useNavigation();

  return (
    <EmptyState
      icon="message-circle"
      title="No chats yet"
      message="Tap Chat on any space to ask a question."
      actionLabel="Browse spaces"
      onAction={() => navigation.navigate("Browse")}
    />
  );
}

// The listing filter offers only listings that have chats, so it alone never empties the list.
function NoUnreadChats({ onClearFilter }) {
  return (
    <EmptyState
      icon="check-circle"
      title="You're all caught up"
      message="There are no unread messages here."
      actionLabel="Show all chats"
      onAction={onClearFilter}
    />
  );
}

function RowSeparator() {
  return <Divider style={styles.separator} />;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 0, paddingTop: spacing.xs },
  separator: { marginLeft: spacing.gutter + sizes.thumbnail + spacing.lg },
});
