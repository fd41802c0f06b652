import { useInfiniteQuery, useMutation, useQueryClient } from "@tanstack/react-query";
import { blockUser, createReport, fetchBlockedUsers, unblockUser } from "../services/api/safetyApi";
import { CURSOR_PAGINATION } from "../utils/pagination";

/** Every resource whose allowed actions depend on a block. */
const BLOCK_RESOURCES = ["blockedUsers", "conversations", "viewings", "listing"];

export function useCreateReport() {
  return useMutation({ mutationFn: createReport });
}

export function useBlockedUsers() {
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: ["blockedUsers"],
    queryFn: ({ pageParam }) => fetchBlockedUsers(pageParam),
  });
}

/** Its variables are `{userId, isBlocked}`. */
export function useSetBlocked() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ userId, isBlocked }) => (isBlocked ? blockUser(userId) : unblockUser(userId)),
    onSuccess() {
      for (const resource of BLOCK_RESOURCES) {
        queryClient.invalidateQueries({ queryKey: [resource] });
      }
    },
  });
}
