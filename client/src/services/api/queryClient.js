import { QueryClient } from "@tanstack/react-query";

const STALE_TIME_MS = 30_000;
const GARBAGE_COLLECTION_TIME_MS = 24 * 60 * 60 * 1000;

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // apiClient already retries server errors.
        retry: false,
        staleTime: STALE_TIME_MS,
        // A collected query also leaves the persisted cache, and with it the offline copy.
        gcTime: GARBAGE_COLLECTION_TIME_MS,
        refetchOnReconnect: "always",
      },
      // An offline write fails at once, instead of being sent later without the user's knowledge.
      mutations: { networkMode: "always" },
    },
  });
}
