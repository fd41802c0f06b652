import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import { createSearch } from "../utils/searchFilter/searchState";
import { useBrowseSearch } from "./useBrowseSearch";

/** Returns a function that replaces Browse's search with `{filter, placeLabel}` and opens the tab. */
export function useOpenBrowse() {
  const navigation = useNavigation();
  const [, setSearch] = useBrowseSearch();

  return useCallback(
    ({ filter, placeLabel }) => {
      setSearch(createSearch({ filter, placeLabel }));
      navigation.navigate("Tabs", { screen: "Browse" }, { pop: true });
    },
    [navigation, setSearch],
  );
}
