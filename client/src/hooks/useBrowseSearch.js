import { DEFAULT_SEARCH } from "../utils/searchFilter/searchState";
import { useStoredValue } from "./useStoredValue";

/** Returns `[search, setSearch]` for Browse. `search` is undefined until restored. */
export function useBrowseSearch() {
  return useStoredValue("browseSearch", DEFAULT_SEARCH);
}
