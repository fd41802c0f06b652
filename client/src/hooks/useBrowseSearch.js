import { useQueryClient } from "@tanstack/react-query";
import { createAccountStorage } from "../services/storage/accountStorage";
import { DEFAULT_SEARCH } from "../utils/searchFilter/searchState";
import { useStoredValue } from "./useStoredValue";

/** Returns `[search, setSearch]` for Browse. `search` is undefined until restored. */
export function useBrowseSearch() {
  return useStoredValue("browseSearch", DEFAULT_SEARCH);
}

/** Returns the function that gives an account the guest's search, but not the guest's history. */
export function useTransferGuestSearch() {
  const queryClient = useQueryClient();

  return function transferGuestSearch(accountId) {
    const search = queryClient.getQueryData(["storedValue", "browseSearch"]);
    // If the write fails, the search still applies until the app closes.
    if (search) {
      createAccountStorage(accountId)
        .writeItem("browseSearch", search)
        .catch(() => {});
    }
    queryClient.removeQueries({ queryKey: ["storedValue", "recentSearches"] });
  };
}
