import { useNavigation } from "@react-navigation/native";
import { useConfirm } from "../context/ConfirmContext";
import { useSnackbar } from "../context/SnackbarContext";
import { getErrorMessage } from "../utils/errorMessages/getErrorMessage";
import { getListingTitle, isListingComplete } from "../utils/ownListings";
import { useDeleteListing, useDuplicateListing, useSubmitListing } from "./useMyListings";

/** The provider's actions on one listing, with their confirmations and outcome messages. */
export function useOwnListingActions() {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const submitMutation = useSubmitListing();
  const duplicateMutation = useDuplicateListing();
  const deleteMutation = useDeleteListing();
  const onError = (error) => showSnackbar(getErrorMessage(error));

  function openEditor({ id }) {
    navigation.navigate("ListingEditor", { listingId: id });
  }

  function openDetail({ id }) {
    navigation.navigate("ListingDetail", { listingId: id });
  }

  /** Opens an incomplete listing in the editor, which shows what it lacks. */
  function submitListing(listing) {
    if (!isListingComplete(listing)) {
      openEditor(listing);
      return;
    }
    const onSuccess = () => showSnackbar("Submitted for review");
    submitMutation.mutate(listing.id, { onSuccess, onError });
  }

  function duplicateListing({ id }) {
    function onSuccess(draft) {
      showSnackbar("Copied to a new draft");
      openEditor(draft);
    }
    duplicateMutation.mutate(id, { onSuccess, onError });
  }

  async function deleteDraft(listing) {
    const isConfirmed = await confirm({
      title: "Delete this draft?",
      message: `“${getListingTitle(listing)}” and its photos will be deleted for good.`,
      confirmLabel: "Delete",
      destructive: true,
    });
    if (!isConfirmed) return;
    deleteMutation.mutate(listing.id, { onSuccess: () => showSnackbar("Draft deleted"), onError });
  }

  return {
    openEditor,
    openDetail,
    submitListing,
    duplicateListing,
    deleteDraft,
    isSubmitting: ({ id }) => submitMutation.isPending && submitMutation.variables === id,
  };
}
