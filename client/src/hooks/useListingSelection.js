import { useCallback, useState } from "react";
import { useSnackbar } from "../context/SnackbarContext";
import { LIMITS } from "../services/api/constants";
import { getErrorMessage } from "../utils/errorMessages/getErrorMessage";
import { useAndroidBack } from "./useAndroidBack";
import { useLoadListingSelection } from "./useMyListings";

/** Multi-select over the listings that match `filter`. Android's back button ends it. */
export function useListingSelection(filter) {
  const showSnackbar = useSnackbar();
  const loading = useLoadListingSelection();
  const [listingsById, setListingsById] = useState(null);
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

  function selectAllMatches() {
    loading.mutate(filter, {
      onSuccess(listings) {
        const matchesById = new Map(listings.map((listing) => [listing.id, listing]));
        // The user may have ended the selection while it loaded.
        setListingsById((current) => current && matchesById);
      },
      onError: (error) => showSnackbar(getErrorMessage(error)),
    });
  }

  useAndroidBack(isSelecting, endSelection);

  return {
    isSelecting,
    isLoading: loading.isPending,
    listings: [...(listingsById?.values() ?? [])],
    isSelected: (listing) => listingsById?.has(listing.id) ?? false,
    selectNone: () => setListingsById(new Map()),
    selectAllMatches,
    toggleListing,
    endSelection,
  };
}
