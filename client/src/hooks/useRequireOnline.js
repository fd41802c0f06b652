import { onlineManager } from "@tanstack/react-query";
import { useCallback } from "react";
import { useSnackbar } from "../context/SnackbarContext";

/**
 * Returns `requireOnline(action)`, which runs `action` or says why it cannot. It serves controls
 * that have no room for the note that a disabled button needs.
 */
export function useRequireOnline() {
  const showSnackbar = useSnackbar();
  return useCallback(
    (action) => {
      if (onlineManager.isOnline()) {
        action();
      } else {
        showSnackbar("You're offline. Try again once you're back online.");
      }
    },
    [showSnackbar],
  );
}
