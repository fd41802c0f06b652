import { keepPreviousData, useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { fetchListingMap, fetchSearchSummary, searchListings } from "../services/api/searchApi";
import { MINUTE_MS } from "../utils/dates";
import { CURSOR_PAGINATION } from "../utils/pagination";

// For queries whose key changes with every keystroke or map movement.
const TRANSIENT_QUERY_OPTIONS = { gcTime: 5 * MINUTE_MS, placeholderData: keepPreviousData };

/** The pages of Browse's list, persisted for offline use. */
export function useListingSearch({ filter, sort }) {
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: ["listings", "search", filter, sort],
    queryFn: ({ pageParam, signal }) => searchListings({ filter, sort, cursor: pageParam }, signal),
    meta: { persist: true },
  });
}

/** The count, extent and relaxations of the applied filter. */
export function useSearchSummary(filter) {
  return useQuery({
    queryKey: ["listings", "summary", filter],
    queryFn: ({ signal }) => fetchSearchSummary({ filter }, signal),
    meta: { persist: true },
  });
}

/** The count and price histogram of a filter that is being edited. */
export function useFilterPreview(filter, { enabled }) {
  return useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: ["listings", "preview", filter],
    queryFn: ({ signal }) => fetchSearchSummary({ filter, includeHistogram: true }, signal),
    enabled,
  });
}

/** The pins and clusters of `filter` inside `bounds`. */
export function useListingMap(filter, bounds) {
  const boundedFilter = { ...filter, bounds };
  return useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: ["listings", "map", boundedFilter],
    queryFn: ({ signal }) => fetchListingMap(boundedFilter, signal),
  });
}

/** The cards behind one map marker, lowest price first. */
export function useMarkerListings(filter, bounds) {
  const boundedFilter = { ...filter, bounds };
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: ["listings", "marker", boundedFilter],
    queryFn: ({ pageParam, signal }) =>
      searchListings({ filter: boundedFilter, sort: "price", cursor: pageParam }, signal),
    gcTime: TRANSIENT_QUERY_OPTIONS.gcTime,
  });
}
