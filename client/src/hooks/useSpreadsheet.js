import { useMutation } from "@tanstack/react-query";
import { useDevice } from "../context/DeviceContext";
import { ApiError } from "../services/api/ApiError";
import { LIMITS } from "../services/api/constants";
import { exportListings, importListings } from "../services/api/spreadsheetApi";
import { useInvalidateListings } from "./useMyListings";

// Android reports a CSV file under any of the first four, depending on the app that provides it.
const SPREADSHEET_MIME_TYPES = [
  "text/csv",
  "text/comma-separated-values",
  "text/plain",
  "application/vnd.ms-excel",
  "text/tab-separated-values",
  "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
];

// Fails as the server would, without the upload.
function assertWithinSizeLimit({ sizeBytes }) {
  const { maxBytes } = LIMITS.ImportUpload;
  if (sizeBytes > maxBytes) {
    const message = `file has ${sizeBytes} bytes, and the maximum is ${maxBytes}`;
    throw new ApiError({ status: 413, code: "payload_too_large", message });
  }
}

/** Opens the document picker. The result is the file with its preview, or null if cancelled. */
export function usePreviewImport() {
  const { pickDocument, createUploadPart } = useDevice();
  return useMutation({
    async mutationFn() {
      const file = await pickDocument({ mimeTypes: SPREADSHEET_MIME_TYPES });
      if (!file) return null;
      assertWithinSizeLimit(file);
      return { file, ...(await importListings(await createUploadPart(file), { dryRun: true })) };
    },
  });
}

export function useImportListings() {
  const { createUploadPart } = useDevice();
  const invalidateListings = useInvalidateListings();
  return useMutation({
    mutationFn: async (file) => importListings(await createUploadPart(file), { dryRun: false }),
    // The server may have stored the rows although the response was lost.
    onSettled: invalidateListings,
  });
}

export function useExportListings() {
  const { shareFile } = useDevice();
  return useMutation({
    mutationFn: async () =>
      shareFile({
        name: "floorlark-listings.csv",
        mimeType: "text/csv",
        content: await exportListings(),
      }),
  });
}
