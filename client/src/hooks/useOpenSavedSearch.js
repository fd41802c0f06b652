import { useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { createSearch } from "../utils/searchFilter/searchState";
import { useBrowseSearch } from "./useBrowseSearch";
import { useMarkSavedSearchOpened } from "./useSavedSearches";

/** Returns a function that shows a saved search in Browse and resets its count of new matches. */
export function useOpenSavedSearch() {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const [, setSearch] = useBrowseSearch();
  const { mutate: markOpened } = useMarkSavedSearchOpened();

  return function openSavedSearch(savedSearch) {
    const search = createSearch(savedSearch);
    // Results cached before the new matches appeared would contradict the count.
    queryClient.invalidateQueries({ queryKey: ["listings"] });
    setSearch(savedSearch.newMatchCount > 0 ? { ...search, sort: "newest" } : search);
    markOpened(savedSearch.id);
    navigation.navigate("Tabs", { screen: "Browse" }, { pop: true });
  };
}
