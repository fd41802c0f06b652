import { useInfiniteQuery, useMutation, useQuery } from "@tanstack/react-query";
import { useAuth } from "../context/AuthContext";
import {
  fetchQueue,
  fetchQueueCounts,
  fetchReview,
  fetchSuspendedAccounts,
  rejectItem,
  resolveReport,
  restoreAccount,
  suspendAccount,
  takeDownListing,
  verifyItem,
} from "../services/api/moderationApi";
import { CURSOR_PAGINATION } from "../utils/pagination";
import { useInvalidateListings } from "./useMyListings";

const REQUESTS_BY_ACTION = {
  verify: verifyItem,
  reject: rejectItem,
  take_down: takeDownListing,
  resolve: resolveReport,
  suspend: suspendAccount,
  restore: restoreAccount,
};

export function useIsModerator() {
  return useAuth().profile?.role === "moderator";
}

// Providers and other moderators change these data all the time.
function useModeratorQueryOptions() {
  return { enabled: useIsModerator(), staleTime: 0 };
}

/** The item count of each queue, and their `total`. Without the moderator role it has no data. */
export function useModerationCounts() {
  return useQuery({
    ...useModeratorQueryOptions(),
    queryKey: ["moderation", "counts"],
    queryFn: fetchQueueCounts,
  });
}

export function useModerationQueue(itemType) {
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    ...useModeratorQueryOptions(),
    queryKey: ["moderation", "queue", itemType],
    queryFn: ({ pageParam }) => fetchQueue({ itemType, cursor: pageParam }),
  });
}

export function useReview(itemType, id) {
  return useQuery({
    ...useModeratorQueryOptions(),
    queryKey: ["moderation", "review", itemType, id],
    queryFn: () => fetchReview(itemType, id),
    // A review must not open with a cached revision.
    gcTime: 0,
  });
}

export function useSuspendedAccounts() {
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    ...useModeratorQueryOptions(),
    queryKey: ["moderation", "suspendedAccounts"],
    queryFn: ({ pageParam }) => fetchSuspendedAccounts(pageParam),
  });
}

/**
 * A failure refreshes the data too, since its usual cause is an edit or another decision.
 *
 * @param {keyof typeof REQUESTS_BY_ACTION} action
 */
export function useModerationAction(action) {
  const invalidateListings = useInvalidateListings();
  return useMutation({ mutationFn: REQUESTS_BY_ACTION[action], onSettled: invalidateListings });
}
