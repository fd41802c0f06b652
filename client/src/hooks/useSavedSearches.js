import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useAuth } from "../context/AuthContext";
import { useSocketEvent } from "../context/SocketContext";
import {
  createSavedSearch,
  deleteSavedSearch,
  fetchSavedSearches,
  markSavedSearchOpened,
  updateSavedSearch,
} from "../services/api/savedSearchesApi";
import { refreshQueries } from "../services/realtime/queryRefresh";

const SAVED_SEARCHES_KEY = ["savedSearches"];

export function useSavedSearches() {
  const { isSignedIn } = useAuth();
  return useQuery({
    queryKey: SAVED_SEARCHES_KEY,
    queryFn: fetchSavedSearches,
    enabled: isSignedIn,
    meta: { persist: true },
  });
}

/** Counts the unmuted searches that have new matches. */
export function useUpdatedSearchCount() {
  const { data: savedSearches = [] } = useSavedSearches();
  return savedSearches.filter(({ muted, newMatchCount }) => !muted && newMatchCount > 0).length;
}

/** Refreshes the counts of new matches when an alert arrives. */
export function useSavedSearchAlerts() {
  const queryClient = useQueryClient();
  useSocketEvent("notification.new", ({ category }) => {
    if (category === "savedSearches") refreshQueries(queryClient, SAVED_SEARCHES_KEY);
  });
}

export const useCreateSavedSearch = () => useSavedSearchMutation(createSavedSearch);
export const useUpdateSavedSearch = () => useSavedSearchMutation(updateSavedSearch);
export const useDeleteSavedSearch = () => useSavedSearchMutation(deleteSavedSearch);
export const useMarkSavedSearchOpened = () => useSavedSearchMutation(markSavedSearchOpened);

function useSavedSearchMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: SAVED_SEARCHES_KEY }),
  });
}
