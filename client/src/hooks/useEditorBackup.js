import { useEffect, useRef } from "react";
import { useAccountStorage } from "../context/AuthContext";

/** @typedef {{changes: object, stepHistory: string[]}} EditorBackup */

export const getBackupKey = (listingId) => `listingEditor:${listingId ?? "new"}`;

// A failed backup must not interrupt editing, since the values are still in the form.
const ignoreStorageError = () => {};

/**
 * Keeps `backup` in the account's storage. Returns the function that deletes it.
 *
 * @param {string | undefined} listingId Changes once, when a new listing gets its draft.
 * @param {EditorBackup | null} backup Null while nothing is unsaved.
 */
export function useEditorBackup(listingId, backup) {
  const storage = useAccountStorage();
  const storageKey = getBackupKey(listingId);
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
