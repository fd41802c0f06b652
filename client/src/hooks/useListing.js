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

/** Loads several listings as one query, whose `data` omits those that were withdrawn. */
export function useListingsByIds(listingIds) {
  return useQueries({ queries: listingIds.map(createListingQuery), combine: combineQueries });
}

/** Whether the listing was withdrawn, which also outdates data that the query still holds. */
export function isListingGone(query) {
  // A truncated link has an invalid id, which the server answers with 400.
  return [400, 404].includes(query.error?.status);
}

function combineQueries(allQueries) {
  const queries = allQueries.filter((query) => !isListingGone(query));
  const failedQueries = queries.filter((query) => query.isError);
  const listings = queries.map((query) => query.data);
  return {
    data: listings.includes(undefined) ? undefined : listings,
    isPaused: queries.some((query) => query.isPaused),
    isError: failedQueries.length > 0,
    error: failedQueries[0]?.error,
    refetch: () => Promise.all(failedQueries.map((query) => query.refetch())),
  };
}
