import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import { useAuth } from "../context/AuthContext";

/**
 * Returns `requireSignIn(action?)`. For a member it runs `action` at once. For a guest it opens
 * Welcome, and runs `action` after the sign-in has returned to the calling screen. The closure is
 * then the guest's, so it must not depend on viewer-specific data.
 */
export function useRequireSignIn() {
  const navigation = useNavigation();
  const { isSignedIn, setPendingAction } = useAuth();

  return useCallback(
    (action = null) => {
      if (isSignedIn) {
        action?.();
        return;
      }
      setPendingAction(action);
      navigation.navigate("Welcome");
    },
    [isSignedIn, navigation, setPendingAction],
  );
}
