import { useCallback, useEffect, useEffectEvent, useState } from "react";
import { useSnackbar } from "../context/SnackbarContext";
import { LIMITS } from "../services/api/constants";
import { getErrorMessage } from "../utils/errorMessages/getErrorMessage";
import { useAndroidBack } from "./useAndroidBack";
import { useLoadListingSelection } from "./useMyListings";

/**
 * Multi-select over the listings that match `filter`. Android's back button ends it.
 *
 * @param {import("../services/api/myListingsApi").MyListingsFilter} filter
 * @param {string[]} [initialIds] The matches that are selected on mount.
 */
export function useListingSelection(filter, initialIds) {
  const showSnackbar = useSnackbar();
  const loadMutation = useLoadListingSelection();
  const [listingsById, setListingsById] = useState(initialIds ? new Map() : null);
  const isSelecting = listingsById !== null;

  const endSelection = () => setListingsById(null);

  const toggleListing = useCallback((listing) => {
    setListingsById((current) => {
      const next = new Map(current);
      const wasSelected = next.delete(listing.id);
      const isFull = next.size >= LIMITS.ListingBatchIds.maxItems;
      return wasSelected || isFull ? next : next.set(listing.id, listing);
    });
  }, []);

  function selectMatches(isIncluded) {
    loadMutation.mutate(filter, {
      onSuccess(matches) {
        const entries = matches.filter(isIncluded).map((listing) => [listing.id, listing]);
        // The user may have ended the selection while it loaded.
        setListingsById((current) => current && new Map(entries));
      },
      onError: (error) => showSnackbar(getErrorMessage(error)),
    });
  }

  const selectInitialListings = useEffectEvent(() => {
    if (initialIds) selectMatches((listing) => initialIds.includes(listing.id));
  });

  useEffect(() => selectInitialListings(), []);
  useAndroidBack(isSelecting, endSelection);

  return {
    isSelecting,
    isLoading: loadMutation.isPending,
    listings: [...(listingsById?.values() ?? [])],
    isSelected: (listing) => listingsById?.has(listing.id) ?? false,
    selectNone: () => setListingsById(new Map()),
    selectAllMatches: () => selectMatches(() => true),
    toggleListing,
    endSelection,
  };
}
