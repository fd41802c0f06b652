import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useAuth } from "../context/AuthContext";
import { useDevice } from "../context/DeviceContext";
import { useSocketEvent } from "../context/SocketContext";
import {
  fetchScreeningProfile,
  saveScreeningProfile,
  submitCheck,
} from "../services/api/screeningApi";
import { refreshQueries } from "../services/realtime/queryRefresh";

const SCREENING_KEY = ["screening"];

/** The viewer's screening profile and latest check. It is never persisted on the device. */
export function useScreeningProfile() {
  const { isSignedIn } = useAuth();
  return useQuery({ queryKey: SCREENING_KEY, queryFn: fetchScreeningProfile, enabled: isSignedIn });
}

export function useSaveScreeningProfile() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: saveScreeningProfile,
    onSuccess: (screening) => queryClient.setQueryData(SCREENING_KEY, screening),
  });
}

export function useSubmitCheck() {
  const { createUploadPart } = useDevice();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async ({ document, consent }) =>
      submitCheck({ documentPart: await createUploadPart(document), consent }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: SCREENING_KEY }),
    onError() {
      // The document may have been stored although its response was lost.
      refreshQueries(queryClient, SCREENING_KEY);
    },
  });
}

/** Refetches the check when a moderator decides it. */
export function useCheckUpdates() {
  const queryClient = useQueryClient();
  useSocketEvent("notification.new", ({ target }) => {
    if (target.type === "screening") refreshQueries(queryClient, SCREENING_KEY);
  });
}
