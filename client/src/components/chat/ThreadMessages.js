import { memo } from "react";
import { useMessages, useReadReceipts } from "../../hooks/useMessages";
import { flattenPages } from "../../utils/pagination";
import { QueryContent } from "../shared/QueryContent";
import { MessageList } from "./MessageList";
import { buildThreadRows } from "./threadRows";
import { ThreadSkeleton } from "./ThreadSkeleton";

/** A thread's history and `unsentMessages`. Memoized, so that typing does not rebuild its rows. */
export const ThreadMessages = memo(function ThreadMessages({ listRef, thread, unsentMessages }) {
  const historyQuery = useMessages(thread.conversationId);
  useReadReceipts(thread, historyQuery.data);

  const rows = buildThreadRows({
    thread,
    messages: flattenPages(historyQuery.data),
    unsentMessages,
    hasOlderMessages: historyQuery.hasNextPage,
  });
  const isHistoryMissing = thread.conversationId !== null && historyQuery.data === undefined;

  if (isHistoryMissing && unsentMessages.length === 0) {
    return <QueryContent query={historyQuery} skeleton={<ThreadSkeleton />} />;
  }
  return <MessageList listRef={listRef} thread={thread} rows={rows} historyQuery={historyQuery} />;
});
