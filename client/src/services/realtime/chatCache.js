import { flattenPages } from "../../utils/pagination";
import { getThreadKey } from "../../utils/threads";
import { applyReadReceipt, EMPTY_HISTORY, hasSequenceGap, insertMessage } from "./messageHistory";
import { refreshQueries, updateQueryData } from "./queryRefresh";

export const chatKeys = {
  conversations: ["conversations"],
  inbox: ["conversations", "inbox"],
  inboxLists: ["conversations", "inbox", "list"],
  inboxSummary: ["conversations", "inbox", "summary"],
  listings: ["conversations", "listings"],
  threads: ["conversations", "thread"],
  thread: (target) => ["conversations", "thread", target],
  messages: (conversationId) => ["messages", conversationId],
};

const THREAD_DEFAULTS = {
  phone: null,
  viewingRequest: null,
  restriction: null,
  blockedByCaller: false,
};

function findConversationId(queryClient, threadKey) {
  const conversation = queryClient
    .getQueriesData({ queryKey: chatKeys.inboxLists })
    .flatMap(([, data]) => flattenPages(data))
    .find((candidate) => getThreadKey(candidate) === threadKey);
  return conversation?.id ?? null;
}

/** Caches a partial thread, with at least `listing` and `otherParty`, unless one is cached. */
export function cacheThreadPreview(queryClient, target, preview) {
  const conversationId =
    preview.conversationId ?? findConversationId(queryClient, getThreadKey(preview));
  queryClient.setQueryData(chatKeys.thread(target), (thread) => ({
    ...THREAD_DEFAULTS,
    ...preview,
    ...thread,
    conversationId: thread?.conversationId ?? conversationId,
  }));
}

/** Adds a message to its cached history, and refetches that history if it lacks earlier ones. */
export async function cacheMessage(queryClient, message) {
  const queryKey = chatKeys.messages(message.conversationId);
  await updateQueryData(queryClient, queryKey, (history) => insertMessage(history, message));
  const history = queryClient.getQueryData(queryKey);
  if (history === undefined || hasSequenceGap(history)) await refreshQueries(queryClient, queryKey);
}

/**
 * Caches an acknowledged message, and the conversation that it may have created for its thread. The
 * message is leaving the queue, so it is cached even if its history has not loaded.
 */
export function cacheSentMessage(queryClient, threadKey, message) {
  const { conversationId } = message;
  queryClient.setQueriesData({ queryKey: chatKeys.threads }, (thread) =>
    thread && getThreadKey(thread) === threadKey ? { ...thread, conversationId } : undefined,
  );
  queryClient.setQueryData(
    chatKeys.messages(conversationId),
    (history) => history ?? EMPTY_HISTORY,
  );
  return cacheMessage(queryClient, message);
}

/** Takes the payload of `message.read`. */
export function cacheReadReceipt(queryClient, receipt) {
  return updateQueryData(queryClient, chatKeys.messages(receipt.conversationId), (history) =>
    applyReadReceipt(history, receipt),
  );
}
