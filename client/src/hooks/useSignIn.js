import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useAuth } from "../context/AuthContext";
import { useSnackbar } from "../context/SnackbarContext";
import { changePassword, updateAccount } from "../services/api/accountApi";
import {
  requestCode,
  resetPassword,
  signInWithCode,
  signInWithPassword,
  signUp,
} from "../services/api/authApi";
import { useTransferGuestSearch } from "./useBrowseSearch";
import { useWelcomeExit } from "./useWelcomeExit";

/** Returns the function that starts a session and leaves the sign-in screens. */
export function useCompleteSignIn() {
  const navigation = useNavigation();
  const { startSession } = useAuth();
  const { finishSignIn } = useWelcomeExit();
  const transferGuestSearch = useTransferGuestSearch();
  const showSnackbar = useSnackbar();

  return async function completeSignIn({ token, profile }) {
    await startSession({ token, profile });
    transferGuestSearch(profile.id);
    finishSignIn();
    if (!profile.emailConfirmed) {
      showSnackbar("Check your inbox to confirm your email.", {
        actionLabel: "Enter code",
        onAction: () => navigation.navigate("ConfirmEmail"),
      });
    }
  };
}

/**
 * A mutation that obtains a session and starts it. A session that first needs `AccountSetup` is
 * returned as `setupSession` instead, so the app never runs with an account that has no name.
 */
function useSessionMutation(requestSession) {
  const completeSignIn = useCompleteSignIn();
  const mutation = useMutation({
    async mutationFn(values) {
      const session = await requestSession(values);
      if (session.profile.displayName === null || session.credentialsRevoked) return session;
      await completeSignIn(session);
      return null;
    },
  });
  return { ...mutation, setupSession: mutation.data };
}

export function useSignUp() {
  return useSessionMutation(signUp);
}

export function usePasswordSignIn() {
  return useSessionMutation(signInWithPassword);
}

export function useCodeSignIn() {
  return useSessionMutation(signInWithCode);
}

export function usePasswordReset() {
  const showSnackbar = useSnackbar();
  return useSessionMutation(async (values) => {
    const session = await resetPassword(values);
    // After a revocation, RevocationNoticeScreen confirms the new password.
    if (!session.credentialsRevoked) showSnackbar("Password saved.");
    return session;
  });
}

export function useNameSetup({ token }) {
  return useSessionMutation(async (values) => ({
    token,
    profile: await updateAccount(values, { token }),
  }));
}

export function usePasswordSetup({ token }) {
  return useSessionMutation(async (values) => ({
    token,
    profile: await changePassword(values, { token }),
  }));
}

export function useCodeRequest() {
  return useMutation({ mutationFn: requestCode });
}
