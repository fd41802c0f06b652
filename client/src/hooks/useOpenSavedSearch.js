import { useQueryClient } from "@tanstack/react-query";
import { useOpenBrowse } from "./useOpenBrowse";
import { useMarkSavedSearchOpened } from "./useSavedSearches";

/** Returns a function that shows a saved search in Browse and resets its count of new matches. */
export function useOpenSavedSearch() {
  const queryClient = useQueryClient();
  const openBrowse = useOpenBrowse();
  const { mutate: markOpened } = useMarkSavedSearchOpened();

  return function openSavedSearch(savedSearch) {
    // Results cached before the new matches appeared would contradict the count.
    queryClient.invalidateQueries({ queryKey: ["listings"] });
    markOpened(savedSearch.id);
    openBrowse(savedSearch);
  };
}
