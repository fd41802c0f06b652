import { useStoredValue } from "./useStoredValue";

const MAX_RECENT_SEARCH_COUNT = 5;

/**
 * The latest choices in the search box, newest first. Each is `{label, area}` for a place, or
 * `{label, keyword}`.
 */
export function useRecentSearches() {
  const [recentSearches = [], setRecentSearches] = useStoredValue("recentSearches", []);

  function addRecentSearch(choice) {
    const otherSearches = recentSearches.filter(({ label }) => label !== choice.label);
    setRecentSearches([choice, ...otherSearches].slice(0, MAX_RECENT_SEARCH_COUNT));
  }

  return { recentSearches, addRecentSearch, clearRecentSearches: () => setRecentSearches([]) };
}
