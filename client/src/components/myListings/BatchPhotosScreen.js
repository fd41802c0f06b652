import { useFormatters } from "../../context/FormattersContext";
import { useSnackbar } from "../../context/SnackbarContext";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useReplaceBatchPhotos } from "../../hooks/useMyListings";
import { usePhotoUploads } from "../../hooks/usePhotoUploads";
import { useScreenExit } from "../../hooks/useScreenExit";
import { useUnsavedChangesPrompt } from "../../hooks/useUnsavedChangesPrompt";
import { colors } from "../../theme/theme";
import { getFieldErrorMessage } from "../../utils/errorMessages/getErrorMessage";
import { PhotoEditor } from "../listingEditor/PhotoEditor";
import { AppText } from "../shared/AppText";
import { Button } from "../shared/Button";
import { ErrorNotice } from "../shared/ErrorNotice";
import { FormScreen } from "../shared/FormScreen";
import { Notice } from "../shared/Notice";
import { ScreenHeader } from "../shared/ScreenHeader";

/** Gives the listings in the `listingIds` param the same photos. */
export function BatchPhotosScreen({ route }) {
  const { closeScreen } = useScreenExit();
  const { listingIds, verifiedCount } = route.params;
  const { formatCount } = useFormatters();
  const showSnackbar = useSnackbar();
  const isOnline = useIsOnline();
  const replaceMutation = useReplaceBatchPhotos();
  // Each photo is uploaded once, to any of the listings; the server shares it with the others.
  const photoUploads = usePhotoUploads([], () => listingIds[0]);
  const { photos, unfinishedCount, hasFailedUpload } = photoUploads;
  const allowLeaving = useUnsavedChangesPrompt(photos.length > 0);
  const subject = formatCount(listingIds.length, "listing");

  function getBlockingReason() {
    if (!isOnline) return "You can add photos once you're back online.";
    if (unfinishedCount > 0) return `Uploading ${formatCount(unfinishedCount, "photo")}…`;
    return hasFailedUpload ? getFieldErrorMessage("photos", "upload_failed") : null;
  }

  function applyPhotos() {
    function onSuccess({ succeededIds }) {
      if (succeededIds.length === 0) return;
      showSnackbar(`Photos applied to ${formatCount(succeededIds.length, "listing")}`);
      allowLeaving();
      closeScreen();
    }
    replaceMutation.mutate(
      { listingIds, photoIds: photos.map((photo) => photo.id) },
      { onSuccess },
    );
  }

  const blockingReason = getBlockingReason();
  const error = replaceMutation.error ?? replaceMutation.data?.failures[0];
  const footer = (
    <>
      <ErrorNotice error={error} onRetry={applyPhotos} />
      <Button
        label={`Apply to ${subject}`}
        disabled={photos.length === 0 || blockingReason !== null}
        busy={replaceMutation.isPending}
        onPress={applyPhotos}
      />
    </>
  );

  return (
    <FormScreen
      header={<ScreenHeader variant="close" title="Use the same photos" />}
      footer={footer}
      footerNote={blockingReason}
    >
      <AppText color={colors.textSecondary}>
        These replace any photos on the {subject} you selected.
      </AppText>
      {verifiedCount > 0 && (
        <Notice
          tone="warning"
          icon="alert-triangle"
          message={`${formatCount(verifiedCount, "verified listing")} will leave Browse until a moderator checks the new photos.`}
        />
      )}
      <PhotoEditor photoUploads={photoUploads} />
    </FormScreen>
  );
}
