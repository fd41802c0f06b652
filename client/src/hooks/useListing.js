import { useQueries, useQuery } from "@tanstack/react-query";
import { fetchListing } from "../services/api/listingDetailApi";

// A truncated link has an invalid id, which the server answers with 400.
const isGoneError = (error) => [400, 404].includes(error?.status);

async function loadListing(queryClient, listingId) {
  try {
    return await fetchListing(listingId);
  } catch (error) {
    // The cached results that led to a withdrawn listing still offer it.
    if (isGoneError(error)) {
      queryClient.invalidateQueries({ queryKey: ["listings"] });
      queryClient.invalidateQueries({ queryKey: ["favourites"] });
    }
    throw error;
  }
}

function createListingQuery(listingId) {
  return {
    queryKey: ["listing", listingId],
    queryFn: ({ client }) => loadListing(client, listingId),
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
  return isGoneError(query.error);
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
