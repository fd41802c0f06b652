import { useQuery } from "@tanstack/react-query";
import { useEffect, useId, useRef } from "react";
import { useAccountStorage } from "../context/AuthContext";
import { fetchListing } from "../services/api/listingDetailApi";

/** @typedef {{changes: object, stepHistory: string[]}} EditorBackup */

const getStorageKey = (listingId) => `listingEditor:${listingId ?? "new"}`;

// A failed backup must not interrupt editing, since the values are still in the form.
const ignoreStorageError = () => {};

/**
 * Loads what one editor starts from: the listing as the server has it now (null for a new one),
 * and the unsaved input of an editor that was open when the app closed.
 */
export function useEditorStart(listingId) {
  const storage = useAccountStorage();
  const editorId = useId();
  return useQuery({
    queryKey: ["listingEditor", editorId, listingId],
    queryFn: async () => ({
      listing: listingId ? await fetchListing(listingId) : null,
      backup: await storage.readItem(getStorageKey(listingId)),
    }),
    networkMode: listingId ? "online" : "always",
    staleTime: "static",
    gcTime: 0,
  });
}

/**
 * Keeps `backup` in the account's storage. Returns the function that deletes it.
 *
 * @param {string | undefined} listingId Changes once, when a new listing gets its draft.
 * @param {EditorBackup | null} backup Null while nothing is unsaved.
 */
export function useEditorBackup(listingId, backup) {
  const storage = useAccountStorage();
  const storageKey = getStorageKey(listingId);
  const storageKeyRef = useRef(storageKey);
  const backupJson = JSON.stringify(backup);

  useEffect(() => {
    const value = JSON.parse(backupJson);
    if (value) storage.writeItem(storageKey, value).catch(ignoreStorageError);
    if (!value || storageKeyRef.current !== storageKey) {
      storage.removeItem(storageKeyRef.current).catch(ignoreStorageError);
    }
    storageKeyRef.current = storageKey;
  }, [storage, storageKey, backupJson]);

  return () => storage.removeItem(storageKeyRef.current).catch(ignoreStorageError);
}
