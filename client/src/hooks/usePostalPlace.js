import { useQuery } from "@tanstack/react-query";
import { searchPlaces } from "../services/api/placesApi";

const normalizeCode = (text) => text.toUpperCase().replace(/[^A-Z0-9]/g, "");

// The search also suggests longer codes for a prefix, and `text` may carry a ZIP+4 suffix.
async function findPostalPlace(text, signal) {
  const places = await searchPlaces(text, signal);
  const isMatch = ({ kind, postalCode }) =>
    kind === "postal_code" && normalizeCode(text).startsWith(normalizeCode(postalCode));
  return places.find(isMatch) ?? null;
}

/** Returns the place of a postal code, null if there is none, or undefined while not known. */
export function usePostalPlace(postalCode) {
  const text = postalCode.trim();
  const query = useQuery({
    queryKey: ["places", "postalCode", text],
    queryFn: ({ signal }) => findPostalPlace(text, signal),
    enabled: text !== "",
    staleTime: Infinity,
  });
  return query.data;
}
