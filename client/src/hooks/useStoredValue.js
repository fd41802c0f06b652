import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";
import { useAccountStorage } from "../context/AuthContext";

/**
 * State that is kept in the account's storage and shared by every caller with the same `key`.
 * The value is undefined until it has been read. A guest's value carries over at sign-in.
 */
export function useStoredValue(key, defaultValue) {
  const storage = useAccountStorage();
  const queryClient = useQueryClient();

  const { data: value } = useQuery({
    queryKey: ["storedValue", key],
    async queryFn({ queryKey }) {
      const storedValue = await storage.readItem(key);
      // A value that was set during the read is newer.
      return queryClient.getQueryData(queryKey) ?? storedValue ?? defaultValue;
    },
    staleTime: "static",
    networkMode: "always",
  });

  const setValue = useCallback(
    (nextValue) => {
      queryClient.setQueryData(["storedValue", key], nextValue);
      // If the write fails, the value still applies until the app closes.
      storage.writeItem(key, nextValue).catch(() => {});
    },
    [key, queryClient, storage],
  );

  return [value, setValue];
}
