import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";
import { useAuth } from "../context/AuthContext";
import { useSocketEvent } from "../context/SocketContext";
import {
  fetchOverlappingSlots,
  fetchViewing,
  fetchViewings,
  fetchViewingSummary,
} from "../services/api/viewingsApi";
import { refreshQueries } from "../services/realtime/queryRefresh";
import { CURSOR_PAGINATION, flattenPages } from "../utils/pagination";
import { calculateRefetchDelay, isViewingOpen } from "../utils/viewingTiming";

export const viewingKeys = {
  summary: ["viewings", "summary"],
  lists: ["viewings", "list"],
  list: (role) => ["viewings", "list", role],
  detail: (id) => ["viewings", "detail", id],
  overlaps: (slots) => ["viewings", "overlaps", slots],
};

// Each is refreshed on its own, so that a slow request for one does not delay the others.
const DEPENDENT_QUERY_KEYS = [
  viewingKeys.summary,
  viewingKeys.lists,
  ["viewings", "detail"],
  ["viewings", "overlaps"],
  ["listing"],
  ["myListings"],
];

function listClosingTimes(viewings) {
  return viewings.filter(isViewingOpen).map((viewing) => viewing.closesAt);
}

export function useViewingList(role) {
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: viewingKeys.list(role),
    queryFn: ({ pageParam }) => fetchViewings({ role, cursor: pageParam }),
    refetchInterval: ({ state }) =>
      calculateRefetchDelay(listClosingTimes(flattenPages(state.data))),
  });
}

/** One request. It shows at once, and offline, if a list has loaded it. */
export function useViewing(id) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: viewingKeys.detail(id),
    queryFn: () => fetchViewing(id),
    placeholderData: () =>
      queryClient
        .getQueriesData({ queryKey: viewingKeys.lists })
        .flatMap(([, data]) => flattenPages(data))
        .find((viewing) => viewing.id === id),
    refetchInterval: ({ state }) =>
      calculateRefetchDelay(listClosingTimes(state.data ? [state.data] : [])),
  });
}

/** The number of requests that wait for the viewer's answer. */
export function useUnansweredCount() {
  const { isSignedIn } = useAuth();
  const { data } = useQuery({
    queryKey: viewingKeys.summary,
    queryFn: fetchViewingSummary,
    enabled: isSignedIn,
    refetchInterval: ({ state }) =>
      calculateRefetchDelay([state.data?.nextExpiryAt].filter(Boolean)),
  });
  return data?.unansweredCount ?? 0;
}

/** Those of `slots` that overlap one of the viewer's accepted viewings. */
export function useOverlappingSlots(slots) {
  const { data } = useQuery({
    queryKey: viewingKeys.overlaps(slots),
    queryFn: () => fetchOverlappingSlots(slots),
    enabled: slots.length > 0,
    placeholderData: keepPreviousData,
  });
  return data ?? [];
}

/** Refetches everything that shows a request, its status or a count of requests. */
export function refreshViewingQueries(queryClient) {
  for (const queryKey of DEPENDENT_QUERY_KEYS) refreshQueries(queryClient, queryKey);
}

export function useViewingUpdates() {
  const queryClient = useQueryClient();
  useSocketEvent("request.updated", () => refreshViewingQueries(queryClient));
}
