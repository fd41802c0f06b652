import { useQueries, useQuery } from "@tanstack/react-query";
import { fetchListing } from "../services/api/listingDetailApi";

function createListingQuery(listingId) {
  return {
    queryKey: ["listing", listingId],
    queryFn: () => fetchListing(listingId),
    enabled: Boolean(listingId),
  };
}

export function useListing(listingId) {
  return useQuery(createListingQuery(listingId));
}

/** Returns one query for each id, in the same order. */
export function useListingsByIds(listingIds) {
  return useQueries({ queries: listingIds.map(createListingQuery) });
}

/** Whether the listing was withdrawn, which also outdates data that the query still holds. */
export function isListingGone(query) {
  // A truncated link has an invalid id, which the server answers with 400.
  return [400, 404].includes(query.error?.status);
}
