import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";
import { useCallback } from "react";
import {
  archiveListingBatch,
  deleteListing,
  duplicateListing,
  fetchArchivePreview,
  fetchListingSelection,
  fetchMyListingCounts,
  fetchMyListings,
  replaceBatchPhotos,
  submitListing,
  submitListingBatch,
} from "../services/api/myListingsApi";
import { CURSOR_PAGINATION, flattenPages } from "../utils/pagination";

/** Every resource that shows a listing's content or status. */
const LISTING_RESOURCES = [
  "myListings",
  "listing",
  "listings",
  "favourites",
  "viewings",
  "conversations",
  "moderation",
];

/** @param {import("../services/api/myListingsApi").MyListingsFilter} filter */
export function useMyListings(filter) {
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: ["myListings", "list", filter],
    queryFn: ({ pageParam }) => fetchMyListings({ ...filter, cursor: pageParam }),
    // Moderators and seekers change what this list shows.
    staleTime: 0,
  });
}

export function useHasListingPhotos() {
  const { data } = useMyListings({ hasPhotos: true });
  return flattenPages(data).length > 0;
}

/** The number of the user's listings in each status, optionally among the matches of `q`. */
export function useMyListingCounts(q) {
  return useQuery({
    queryKey: ["myListings", "counts", { q }],
    queryFn: () => fetchMyListingCounts(q),
    placeholderData: keepPreviousData,
    staleTime: 0,
  });
}

export function useArchivePreview(listingIds) {
  return useQuery({
    queryKey: ["myListings", "archivePreview", listingIds],
    queryFn: () => fetchArchivePreview(listingIds),
    // The confirmation must not show an earlier count, nor wait silently while offline.
    gcTime: 0,
    networkMode: "always",
  });
}

/** Returns the function to call after any change to the user's listings. */
export function useInvalidateListings() {
  const queryClient = useQueryClient();
  return useCallback(() => {
    for (const resource of LISTING_RESOURCES) {
      queryClient.invalidateQueries({ queryKey: [resource] });
    }
  }, [queryClient]);
}

// A failure refreshes the lists too, since its usual cause is a status that changed elsewhere.
function useListingMutation(mutationFn) {
  const invalidateListings = useInvalidateListings();
  return useMutation({ mutationFn, onSettled: invalidateListings });
}

export function useSubmitListing() {
  return useListingMutation(submitListing);
}

export function useDuplicateListing() {
  return useListingMutation(duplicateListing);
}

export function useDeleteListing() {
  return useListingMutation(deleteListing);
}

export function useSubmitListingBatch() {
  return useListingMutation(submitListingBatch);
}

export function useArchiveListingBatch() {
  return useListingMutation(archiveListingBatch);
}

export function useReplaceBatchPhotos() {
  return useListingMutation(replaceBatchPhotos);
}

/** Loads every listing that matches a filter, including those on pages not yet loaded. */
export function useLoadListingSelection() {
  return useMutation({ mutationFn: fetchListingSelection });
}
