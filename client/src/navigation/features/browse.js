import { BrowseScreen } from "../../components/browse/BrowseScreen";

/** @type {import("../routes").Feature} */
export const browseFeature = {
  tab: { name: "Browse", component: BrowseScreen, icon: "search", path: "browse" },
  screens: [],
};
