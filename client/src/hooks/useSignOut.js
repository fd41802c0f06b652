import { focusManager, onlineManager, useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { useAuth } from "../context/AuthContext";
import { useDevice } from "../context/DeviceContext";
import { signOutOtherDevices } from "../services/api/authApi";
import { addSignedOutToken, revokeSignedOutTokens } from "../services/session/signedOutTokens";

/** Ends the session at once. The app then remounts, and `useTokenRevocation` revokes the token. */
export function useSignOut() {
  const device = useDevice();
  const { token, endSession } = useAuth();
  return useMutation({
    mutationFn: () => addSignedOutToken(device, token),
    onSettled: () => endSession("signed_out"),
  });
}

/** Revokes the tokens of earlier sign-outs on mount, on reconnect and in the foreground. */
export function useTokenRevocation() {
  const device = useDevice();

  useEffect(() => {
    function attemptRevocation() {
      // The next event retries after a failure, and the user can do nothing about one.
      if (onlineManager.isOnline()) revokeSignedOutTokens(device).catch(() => {});
    }
    attemptRevocation();
    const unsubscribeFromConnectivity = onlineManager.subscribe(attemptRevocation);
    const unsubscribeFromFocus = focusManager.subscribe(attemptRevocation);
    return () => {
      unsubscribeFromConnectivity();
      unsubscribeFromFocus();
    };
  }, [device]);
}

export function useSignOutOtherDevices() {
  return useMutation({ mutationFn: signOutOtherDevices });
}
