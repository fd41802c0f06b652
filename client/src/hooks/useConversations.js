import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useAuth } from "../context/AuthContext";
import {
  fetchConversations,
  fetchInboxListings,
  fetchInboxSummary,
  fetchThread,
} from "../services/api/chatApi";
import { chatKeys } from "../services/realtime/chatCache";
import { CURSOR_PAGINATION } from "../utils/pagination";

/** @param {{unread?: boolean, listingId?: string}} filter */
export function useConversations(filter) {
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: [...chatKeys.inboxLists, filter],
    queryFn: ({ pageParam }) => fetchConversations({ ...filter, cursor: pageParam }),
    meta: { persist: true },
  });
}

export function useUnreadConversationCount() {
  const { isSignedIn } = useAuth();
  const { data } = useQuery({
    queryKey: chatKeys.inboxSummary,
    queryFn: fetchInboxSummary,
    enabled: isSignedIn,
    meta: { persist: true },
  });
  return data?.unreadConversationCount ?? 0;
}

/** The account's own listings that have conversations. */
export function useInboxListings() {
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: chatKeys.listings,
    queryFn: ({ pageParam }) => fetchInboxListings({ cursor: pageParam }),
  });
}

/** @param {{conversationId?: string, listingId?: string, viewingRequestId?: string}} target */
export function useThread(target) {
  return useQuery({
    queryKey: chatKeys.thread(target),
    queryFn: () => fetchThread(target),
    // The cached data may be only the preview that `useOpenThread` stored.
    staleTime: 0,
    meta: { persist: true },
  });
}
