import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useDevice } from "../../context/DeviceContext";
import { useFormatters } from "../../context/FormattersContext";
import { useSnackbar } from "../../context/SnackbarContext";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useSubmitListingBatch } from "../../hooks/useMyListings";
import { canSubmitListing, listMissingFields } from "../../utils/ownListings";
import { Button } from "../shared/Button";
import { ButtonRow } from "../shared/ButtonRow";
import { ErrorNotice } from "../shared/ErrorNotice";
import { Footer } from "../shared/Footer";
import { ArchiveDialog } from "./ArchiveDialog";

const getIds = (listings) => listings.map((listing) => listing.id);

const canArchiveListing = (listing) => listing.allowedActions.includes("archive");

function describeSubmission({ succeededIds, failures }, formatCount) {
  const outcome = `${formatCount(succeededIds.length, "listing")} submitted for review`;
  const fieldErrors = failures.map((failure) => failure.fields).filter(Boolean);
  if (fieldErrors.length === 0) return outcome;

  const subject = formatCount(fieldErrors.length, "listing still needs", "listings still need");
  const reason = `${subject} ${listMissingFields(fieldErrors)}.`;
  return succeededIds.length > 0 ? `${outcome}. ${reason}` : reason;
}

/** The actions on the selected `listings`. Each applies to those whose status allows it. */
export function SelectionFooter({ listings, onSubmitted, onArchived }) {
  const navigation = useNavigation();
  const { formatCount, formatNumber } = useFormatters();
  const { playHaptic } = useDevice();
  const showSnackbar = useSnackbar();
  const isOnline = useIsOnline();
  const submitMutation = useSubmitListingBatch();
  const [isArchiving, setIsArchiving] = useState(false);
  const submittableIds = getIds(listings.filter(canSubmitListing));
  const archivableIds = getIds(listings.filter(canArchiveListing));

  function openPhotos() {
    const verifiedCount = listings.filter((listing) => listing.status === "verified").length;
    navigation.navigate("ListingBatchPhotos", { listingIds: getIds(listings), verifiedCount });
  }

  function submitListings() {
    function onSuccess(result) {
      const hasSubmittedAny = result.succeededIds.length > 0;
      playHaptic(hasSubmittedAny ? "success" : "error");
      showSnackbar(describeSubmission(result, formatCount));
      if (hasSubmittedAny) onSubmitted(result);
    }
    submitMutation.mutate(submittableIds, { onSuccess });
  }

  return (
    <Footer note={!isOnline && "You can change listings once you're back online."}>
      <ErrorNotice error={submitMutation.error} onRetry={submitListings} />
      <ButtonRow grow="last">
        <Button
          compact
          variant="secondary"
          label="Archive"
          disabled={!isOnline || archivableIds.length === 0}
          onPress={() => setIsArchiving(true)}
        />
        <Button
          compact
          variant="secondary"
          label="Photos"
          disabled={!isOnline || listings.length === 0}
          onPress={openPhotos}
        />
        <Button
          compact
          label={
            submittableIds.length > 0 ? `Submit ${formatNumber(submittableIds.length)}` : "Submit"
          }
          disabled={!isOnline || submittableIds.length === 0}
          busy={submitMutation.isPending}
          onPress={submitListings}
        />
      </ButtonRow>
      {isArchiving && (
        <ArchiveDialog
          listingIds={archivableIds}
          onClose={() => setIsArchiving(false)}
          onArchived={onArchived}
        />
      )}
    </Footer>
  );
}
