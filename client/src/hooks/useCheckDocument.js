import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useMemo } from "react";
import { useAuth } from "../context/AuthContext";
import { useDevice } from "../context/DeviceContext";
import { fetchCheckDocument, getCheckDocumentUrl } from "../services/api/moderationApi";

/**
 * A moderator's access to a check's document: an `imageSource` to display, and a `sharing` mutation
 * that hands the file to another app. Each access adds an event to the check's history.
 */
export function useCheckDocument({ id, documentType }) {
  const { token } = useAuth();
  const { shareFile } = useDevice();
  const queryClient = useQueryClient();

  // A new source object would load the image again, which the server records as another access.
  const imageSource = useMemo(
    () => ({ uri: getCheckDocumentUrl(id), headers: { Authorization: `Bearer ${token}` } }),
    [id, token],
  );

  function refreshHistory() {
    queryClient.invalidateQueries({ queryKey: ["moderation", "review", "check", id] });
  }

  async function shareDocument() {
    const content = await fetchCheckDocument(id);
    refreshHistory();
    const [, extension] = documentType.split("/");
    await shareFile({ name: `document.${extension}`, mimeType: documentType, content });
  }

  return { imageSource, refreshHistory, sharing: useMutation({ mutationFn: shareDocument }) };
}
