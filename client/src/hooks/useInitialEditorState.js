import { useQuery } from "@tanstack/react-query";
import { useId } from "react";
import { useAccountStorage } from "../context/AuthContext";
import { fetchListing } from "../services/api/listingDetailApi";
import { getBackupKey } from "./useEditorBackup";

/**
 * Loads the listing as the server has it now (null for a new one), and the backup of any input that
 * an earlier editor left unsaved.
 */
export function useInitialEditorState(listingId) {
  const storage = useAccountStorage();
  const editorId = useId();
  return useQuery({
    queryKey: ["listingEditor", editorId, listingId],
    queryFn: async () => ({
      listing: listingId ? await fetchListing(listingId) : null,
      backup: await storage.readItem(getBackupKey(listingId)),
    }),
    networkMode: listingId ? "online" : "always",
    staleTime: "static",
    gcTime: 0,
  });
}
