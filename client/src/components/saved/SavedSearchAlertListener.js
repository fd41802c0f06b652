import { useSavedSearchAlerts } from "../../hooks/useSavedSearches";

/** Stays mounted, so that the tab badge is current while another tab is open. */
export function SavedSearchAlertListener() {
  useSavedSearchAlerts();
  return null;
}
