import { keepPreviousData, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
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

/** A mutation from a text to the place that it names, or to null. */
export function useNamedPlaceLookup() {
  const queryClient = useQueryClient();

  return useMutation({
    async mutationFn(text) {
      const query = { ...createPlacesQuery(text), networkMode: "always" };
      return findNamedPlace(await queryClient.fetchQuery(query), text);
    },
  });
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
