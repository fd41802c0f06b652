import { useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useConfirm } from "../context/ConfirmContext";
import { useFormatters } from "../context/FormattersContext";
import { fetchListing } from "../services/api/listingDetailApi";
import { createListing, submitListing, updateListing } from "../services/api/myListingsApi";
import { toFormValues, toListingInput } from "../services/listingForm/formValues";
import { canSubmitListing } from "../utils/ownListings";
import { useDeleteListing, useInvalidateListings } from "./useMyListings";

const RE_REVIEW_DIALOG = {
  title: "Send back to review?",
  message:
    "These changes take your listing out of Browse until a moderator verifies it again. Your chats and viewings continue.",
  confirmLabel: "Save and send to review",
  cancelLabel: "Keep editing",
};

// The status is fetched again because a moderator can verify the listing during the edit.
async function wouldLeaveBrowse(listing, input) {
  if (canSubmitListing(listing)) return false;
  const [current, edited] = await Promise.all([
    fetchListing(listing.id),
    updateListing(listing.id, input, { dryRun: true }),
  ]);
  return current.status === "verified" && edited.status !== "verified";
}

/**
 * The server's side of one editor: the stored listing, its form values, and the writes to it.
 *
 * @param {object | null} initialListing Null for a new listing.
 */
export function useEditedListing(initialListing) {
  const confirm = useConfirm();
  const formatters = useFormatters();
  const invalidateListings = useInvalidateListings();
  const deleteMutation = useDeleteListing();
  const [creationKey] = useState(() => randomUUID());
  const [listing, setListing] = useState(initialListing);
  const [savedValues, setSavedValues] = useState(() => toFormValues(initialListing, formatters));
  const [wasEverSaved, setWasEverSaved] = useState(initialListing !== null);

  /** A new listing gets its draft with the first photo or save. The key makes repeats harmless. */
  async function ensureListing({ type, title }) {
    if (listing) return listing;
    const draft = await createListing({ type, title }, creationKey);
    setListing(draft);
    invalidateListings();
    return draft;
  }

  /** Resolves to the saved listing, or to null if the user declined the re-review. */
  async function saveValues({ values, shouldSubmit }) {
    const target = await ensureListing(values);
    const input = toListingInput(savedValues, values, formatters);
    if ((await wouldLeaveBrowse(target, input)) && !(await confirm(RE_REVIEW_DIALOG))) return null;

    const savedListing = await updateListing(target.id, input);
    setSavedValues(values);
    setWasEverSaved(true);
    // After a lost response, a retry finds the listing already in review.
    return shouldSubmit && canSubmitListing(savedListing) ? submitListing(target.id) : savedListing;
  }

  /** Deletes a draft that exists only because a photo was uploaded. */
  function discardUnsavedDraft() {
    if (listing && !wasEverSaved) deleteMutation.mutate(listing.id);
  }

  const saveMutation = useMutation({ mutationFn: saveValues, onSettled: invalidateListings });
  return { listing, savedValues, saveMutation, ensureListing, discardUnsavedDraft };
}
