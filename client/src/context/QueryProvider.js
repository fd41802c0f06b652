import { focusManager, onlineManager, QueryClientProvider } from "@tanstack/react-query";
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from "@tanstack/react-query-persist-client";
import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { createQueryClient } from "../services/api/queryClient";
import { createQueryPersister } from "../services/storage/queryPersister";
import { useAccountStorage } from "./AuthContext";
import { useDevice } from "./DeviceContext";

// Increment when the shape of a persisted response changes.
const CACHE_VERSION = "1";
const CACHE_MAX_AGE_MS = 30 * 24 * 60 * 60 * 1000;

const DEHYDRATE_OPTIONS = {
  shouldDehydrateQuery: (query) => query.meta?.persist === true && query.state.data !== undefined,
  shouldDehydrateMutation: () => false,
};

/** Provides one session's query cache, once its `meta: {persist: true}` queries are restored. */
export function QueryProvider({ children }) {
  const storage = useAccountStorage();
  const [initialStorage] = useState(storage);
  const [queryClient] = useState(createQueryClient);
  const [isRestored, setIsRestored] = useState(false);
  useDeviceStatusForwarding();

  useEffect(() => {
    const persister = createQueryPersister(initialStorage);
    const markRestored = () => setIsRestored(true);
    // A failed restore discards the stored cache, and the app starts with an empty one.
    persistQueryClientRestore({
      queryClient,
      persister,
      buster: CACHE_VERSION,
      maxAge: CACHE_MAX_AGE_MS,
    }).then(markRestored, markRestored);
  }, [queryClient, initialStorage]);

  useEffect(() => {
    if (!isRestored) return undefined;
    const persister = createQueryPersister(storage);
    const unsubscribe = persistQueryClientSubscribe({
      queryClient,
      persister,
      buster: CACHE_VERSION,
      dehydrateOptions: DEHYDRATE_OPTIONS,
    });
    return () => {
      unsubscribe();
      persister.cancelPendingWrite();
    };
  }, [queryClient, storage, isRestored]);

  // Deferred until the children have unsubscribed, which starts their garbage collection timers.
  useEffect(() => () => queueMicrotask(() => destroyQueryClient(queryClient)), [queryClient]);

  if (!isRestored) return null;
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

function destroyQueryClient(queryClient) {
  queryClient
    .getMutationCache()
    .getAll()
    .forEach((mutation) => mutation.destroy());
  queryClient.clear();
}

/** Makes queries pause while offline, and refetch on reconnect and on return to the foreground. */
function useDeviceStatusForwarding() {
  const device = useDevice();

  useEffect(
    () => device.subscribeToConnectivity((isOnline) => onlineManager.setOnline(isOnline)),
    [device],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (status) => {
      focusManager.setFocused(status === "active");
    });
    return () => subscription.remove();
  }, []);
}
