import { getThreadKey } from "../../utils/threads";
import { refreshQueries, updateQueryData } from "./queryRefresh";

export const chatKeys = {
  conversations: ["conversations"],
  inbox: ["conversations", "inbox"],
  threads: ["conversations", "thread"],
  thread: (target) => ["conversations", "thread", target],
  messages: (conversationId) => ["messages", conversationId],
};

const EMPTY_HISTORY = { pages: [{ items: [], nextCursor: null }], pageParams: [null] };

function getLastSequence(history) {
  return history.pages[0].items[0]?.sequence ?? 0;
}

/** Accepts only the next message in sequence, so that a history has no gap and no duplicate. */
function prependMessage(history, message) {
  if (message.sequence !== getLastSequence(history) + 1) return history;
  const [firstPage, ...olderPages] = history.pages;
  return {
    ...history,
    pages: [{ ...firstPage, items: [message, ...firstPage.items] }, ...olderPages],
  };
}

/** Adds a message to its cached history, or refetches a history that lacks earlier messages. */
export async function cacheMessage(queryClient, message) {
  const queryKey = chatKeys.messages(message.conversationId);
  await updateQueryData(queryClient, queryKey, (history) => prependMessage(history, message));
  const history = queryClient.getQueryData(queryKey) ?? EMPTY_HISTORY;
  if (getLastSequence(history) < message.sequence) await refreshQueries(queryClient, queryKey);
}

/** Caches an acknowledged message, and the conversation that it may have created for its thread. */
export function cacheSentMessage(queryClient, threadKey, message) {
  const { conversationId, sequence } = message;
  queryClient.setQueriesData({ queryKey: chatKeys.threads }, (thread) =>
    thread && getThreadKey(thread) === threadKey ? { ...thread, conversationId } : undefined,
  );
  if (sequence === 1) {
    queryClient.setQueryData(
      chatKeys.messages(conversationId),
      (history = EMPTY_HISTORY) => history,
    );
  }
  return cacheMessage(queryClient, message);
}

/** Applies the payload of `message.read` to the cached history. */
export function cacheReadReceipt(queryClient, { conversationId, readerId, sequence, readAt }) {
  const markRead = (message) =>
    message.readAt === null && message.senderId !== readerId && message.sequence <= sequence
      ? { ...message, readAt }
      : message;

  return updateQueryData(queryClient, chatKeys.messages(conversationId), (history) => ({
    ...history,
    pages: history.pages.map((page) => ({ ...page, items: page.items.map(markRead) })),
  }));
}
