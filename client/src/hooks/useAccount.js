import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { useAuth } from "../context/AuthContext";
import { useSnackbar } from "../context/SnackbarContext";
import {
  changePassword,
  confirmEmail,
  correctEmail,
  deleteAccount,
  fetchAccount,
  updateAccount,
} from "../services/api/accountApi";
import { getErrorMessage } from "../utils/errorMessages/getErrorMessage";

const QUERY_KEY = ["account"];
const OVERVIEW_RESOURCES = ["account", "myListings", "screening", "moderation", "notifications"];

/** Updates the session's stored profile from the server, at launch and whenever it is stale. */
export function useProfileRefresh() {
  const { isSignedIn, updateProfile } = useAuth();
  const { data } = useQuery({ queryKey: QUERY_KEY, queryFn: fetchAccount, enabled: isSignedIn });

  useEffect(() => {
    if (data) updateProfile(data);
  }, [data, updateProfile]);
}

/** Returns a function that refetches everything that the Account tab shows. */
export function useRefreshAccountOverview() {
  const queryClient = useQueryClient();
  const predicate = ({ queryKey }) => OVERVIEW_RESOURCES.includes(queryKey[0]);
  return () => queryClient.invalidateQueries({ predicate });
}

function useProfileMutation(mutationFn, options) {
  const queryClient = useQueryClient();
  const { updateProfile } = useAuth();

  return useMutation({
    mutationFn,
    // Each response is the whole profile, so an earlier one must not arrive after a later one.
    scope: { id: "account" },
    async onSuccess(profile) {
      await queryClient.cancelQueries({ queryKey: QUERY_KEY });
      queryClient.setQueryData(QUERY_KEY, profile);
      await updateProfile(profile);
    },
    ...options,
  });
}

export function useUpdateAccount() {
  return useProfileMutation(updateAccount);
}

/**
 * A profile setting that shows a new value at once, and returns to `savedValue` if saving fails.
 *
 * @template Value
 * @param {Value} savedValue
 * @param {(value: Value) => object} buildChanges Returns the body for PATCH /account.
 * @returns {[Value, (value: Value) => void]}
 */
export function useProfileSetting(savedValue, buildChanges) {
  const showSnackbar = useSnackbar();
  const mutation = useProfileMutation((value) => updateAccount(buildChanges(value)), {
    onError: (error) => showSnackbar(`Not saved. ${getErrorMessage(error)}`),
  });
  return [mutation.isPending ? mutation.variables : savedValue, mutation.mutate];
}

export function useChangePassword() {
  return useProfileMutation(changePassword);
}

export function useCorrectEmail() {
  return useProfileMutation(correctEmail);
}

export function useConfirmEmail() {
  return useProfileMutation(confirmEmail);
}

export function useDeleteAccount() {
  const { endSession } = useAuth();
  return useMutation({ mutationFn: deleteAccount, onSuccess: () => endSession("deleted") });
}
