import { useFavourites } from "../../hooks/useFavourites";
import { useSavedSearchAlerts } from "../../hooks/useSavedSearches";

/** Stays mounted, so that the tab's badge and offline copy are current before it is opened. */
export function SavedDataLoader() {
  useFavourites();
  useSavedSearchAlerts();
  return null;
}
