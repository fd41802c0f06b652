import { keepPreviousData, useQuery, useQueryClient } from "@tanstack/react-query";
import { fetchCities, searchPlaces } from "../services/api/placesApi";
import { MINUTE_MS } from "../utils/dates";
import { findNamedPlace } from "../utils/searchFilter/areas";
import { useDebouncedValue } from "./useDebouncedValue";

const LOOKUP_DELAY_MS = 150;
const LOOKUP_GARBAGE_COLLECTION_TIME_MS = 5 * MINUTE_MS;

function createPlacesQuery(text) {
  return {
    queryKey: ["places", text],
    queryFn: ({ signal }) => searchPlaces(text, signal),
    gcTime: LOOKUP_GARBAGE_COLLECTION_TIME_MS,
  };
}

/** Places that match `text` as it is typed. The previous matches remain until the next arrive. */
export function usePlaceSuggestions(text) {
  const debouncedText = useDebouncedValue(text.trim(), LOOKUP_DELAY_MS);
  const hasText = debouncedText !== "";
  return useQuery({
    ...createPlacesQuery(debouncedText),
    enabled: hasText,
    placeholderData: hasText ? keepPreviousData : undefined,
  });
}

/** Returns a function that resolves to the place that a text names in full, if there is one. */
export function useNamedPlaceLookup() {
  const queryClient = useQueryClient();

  return async (text) => {
    // A failed lookup counts as no match, so that the caller can search for the keyword instead.
    const places = await queryClient
      .fetchQuery({ ...createPlacesQuery(text), networkMode: "always" })
      .catch(() => []);
    return findNamedPlace(places, text);
  };
}

/** Cities that match `text`, those with listings first. */
export function useCities(text = "") {
  const debouncedText = useDebouncedValue(text.trim(), LOOKUP_DELAY_MS);
  return useQuery({
    queryKey: ["cities", debouncedText],
    queryFn: ({ signal }) => fetchCities(debouncedText, signal),
    gcTime: LOOKUP_GARBAGE_COLLECTION_TIME_MS,
    placeholderData: keepPreviousData,
  });
}
