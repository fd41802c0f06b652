import { useState } from "react";
import { useFormatters } from "../../context/FormattersContext";
import { useSnackbar } from "../../context/SnackbarContext";
import { useArchiveListingBatch, useArchivePreview } from "../../hooks/useMyListings";
import { ConfirmDialog } from "../shared/ConfirmDialog";
import { ErrorNotice } from "../shared/ErrorNotice";
import { Notice } from "../shared/Notice";
import { SwitchRow } from "../shared/SwitchRow";

/** Confirms archiving with the number of requests and viewings affected. Mount it to open it. */
export function ArchiveDialog({ listingIds, onClose, onArchived = onClose }) {
  const { formatCount } = useFormatters();
  const showSnackbar = useSnackbar();
  const previewQuery = useArchivePreview(listingIds);
  const archiveMutation = useArchiveListingBatch();
  const [cancelAcceptedViewings, setCancelAcceptedViewings] = useState(false);
  const { pendingRequestCount = 0, acceptedViewingCount = 0 } = previewQuery.data ?? {};
  const isSingle = listingIds.length === 1;
  const subject = isSingle ? "listing" : formatCount(listingIds.length, "listing");

  function archiveListings() {
    function onSuccess({ succeededIds }) {
      showSnackbar(`${formatCount(succeededIds.length, "listing")} archived`);
      onArchived();
    }
    archiveMutation.mutate({ listingIds, cancelAcceptedViewings }, { onSuccess });
  }

  return (
    <ConfirmDialog
      visible
      destructive
      title={isSingle ? "Archive this listing?" : `Archive ${subject}?`}
      message={`${isSingle ? "It" : "They"} won't appear in Browse. You can relist later.`}
      confirmLabel={`Archive ${subject}`}
      busy={previewQuery.isLoading || archiveMutation.isPending}
      // Nothing is archived until the user has seen what it cancels.
      onConfirm={previewQuery.data ? archiveListings : () => previewQuery.refetch()}
      onCancel={onClose}
    >
      {pendingRequestCount > 0 && (
        <Notice
          tone="warning"
          icon="alert-triangle"
          message={`${formatCount(pendingRequestCount, "pending request")} will be cancelled.`}
        />
      )}
      {acceptedViewingCount > 0 && (
        <SwitchRow
          label={`Also cancel ${formatCount(acceptedViewingCount, "accepted viewing")}`}
          hint="Otherwise, accepted viewings go ahead."
          value={cancelAcceptedViewings}
          onChange={setCancelAcceptedViewings}
        />
      )}
      <ErrorNotice error={archiveMutation.error ?? previewQuery.error} />
    </ConfirmDialog>
  );
}
