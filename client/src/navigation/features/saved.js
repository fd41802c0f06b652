import { CompareScreen } from "../../components/compare/CompareScreen";
import { SavedDataLoader } from "../../components/saved/SavedDataLoader";
import { SavedScreen } from "../../components/saved/SavedScreen";
import { SavedSearchLinkScreen } from "../../components/saved/SavedSearchLinkScreen";
import { useUpdatedSearchCount } from "../../hooks/useSavedSearches";

/** @type {import("../routes").Feature} */
export const savedFeature = {
  tab: {
    name: "Saved",
    component: SavedScreen,
    icon: "heart",
    path: "saved",
    useBadgeCount: useUpdatedSearchCount,
  },
  screens: [
    { name: "Compare", component: CompareScreen },
    {
      name: "SavedSearch",
      component: SavedSearchLinkScreen,
      path: "saved-searches/:savedSearchId",
    },
  ],
  Overlay: SavedDataLoader,
};
