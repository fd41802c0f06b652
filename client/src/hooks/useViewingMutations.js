import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useDevice } from "../context/DeviceContext";
import { useSnackbar } from "../context/SnackbarContext";
import {
  createViewing,
  rateViewing,
  requestCheck,
  updateViewing,
} from "../services/api/viewingsApi";
import { getErrorMessage } from "../utils/errorMessages/getErrorMessage";
import { getOtherParty } from "../utils/viewingLabels";
import { refreshViewingQueries, viewingKeys } from "./useViewings";

function storeViewing(queryClient, viewing) {
  const replaceInPage = (page) => ({
    ...page,
    items: page.items.map((item) => (item.id === viewing.id ? viewing : item)),
  });
  queryClient.setQueryData(viewingKeys.detail(viewing.id), viewing);
  queryClient.setQueryData(
    viewingKeys.list(viewing.role),
    (data) => data && { ...data, pages: data.pages.map(replaceInPage) },
  );
}

/**
 * Reports the outcome in a snackbar, because a change of status replaces the card that started it.
 * `showsErrorInline` is for a form, which shows every failure that leaves the form mounted.
 */
function useViewingMutation(mutationFn, { successMessage, showsErrorInline = false } = {}) {
  const queryClient = useQueryClient();
  const showSnackbar = useSnackbar();
  const { playHaptic } = useDevice();

  const mutation = useMutation({
    mutationFn,
    onSuccess(viewing) {
      storeViewing(queryClient, viewing);
      playHaptic("success");
      if (successMessage) showSnackbar(successMessage);
    },
    onError(error, variables) {
      if (showsErrorInline && error.status !== 409) return;
      const retryAction = { actionLabel: "Retry", onAction: () => mutation.mutate(variables) };
      showSnackbar(getErrorMessage(error), error.isTransient ? retryAction : undefined);
    },
    onSettled: () => refreshViewingQueries(queryClient),
  });
  return mutation;
}

export function useCreateViewing(listingId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (values) => createViewing({ ...values, listingId }),
    onSuccess({ viewing }) {
      const openViewingRequest = { id: viewing.id, status: viewing.status };
      queryClient.setQueryData(
        ["listing", listingId],
        (listing) => listing && { ...listing, openViewingRequest },
      );
      storeViewing(queryClient, viewing);
      refreshViewingQueries(queryClient);
    },
  });
}

export function useAcceptViewing({ id, seeker }) {
  return useViewingMutation((chosenSlot) => updateViewing(id, { status: "accepted", chosenSlot }), {
    successMessage: `Accepted. We've told ${seeker.firstName}.`,
  });
}

export function useDeclineViewing({ id, seeker }) {
  return useViewingMutation(
    (declineReason) => updateViewing(id, { status: "declined", declineReason }),
    { successMessage: `Declined. We've told ${seeker.firstName}.`, showsErrorInline: true },
  );
}

export function useCancelViewing(viewing, { showsErrorInline } = {}) {
  return useViewingMutation(
    (cancelReason) => updateViewing(viewing.id, { status: "cancelled", cancelReason }),
    {
      successMessage: `Cancelled. We've told ${getOtherParty(viewing).firstName}.`,
      showsErrorInline,
    },
  );
}

export function useChangeConsent({ id }) {
  return useViewingMutation((shareScreening) => updateViewing(id, { shareScreening }));
}

export function useRequestCheck({ id, seeker }) {
  return useViewingMutation(() => requestCheck(id), {
    successMessage: `We've asked ${seeker.firstName} for a background check.`,
  });
}

export function useRateViewing({ id }) {
  return useViewingMutation((rating) => rateViewing(id, rating), {
    successMessage: "Thanks for your rating.",
  });
}
