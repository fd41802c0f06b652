import { CommonActions, useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useAuth } from "../context/AuthContext";

/** Removes Welcome and every route above it; when nothing is below, the tabs replace them. */
function createExitAction(state) {
  const welcomeIndex = state.routes.findIndex((route) => route.name === "Welcome");
  const routes = welcomeIndex > 0 ? state.routes.slice(0, welcomeIndex) : [{ name: "Tabs" }];
  return CommonActions.reset({ index: routes.length - 1, routes });
}

/** The two ways out of the sign-in screens. Call `finishSignIn` after `startSession` resolves. */
export function useWelcomeExit() {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { chooseGuest, takePendingAction } = useAuth();

  function finishSignIn() {
    const pendingAction = takePendingAction();
    // The cached responses were serialized for a guest.
    queryClient.invalidateQueries();
    navigation.dispatch(createExitAction);
    pendingAction?.();
  }

  function continueAsGuest() {
    takePendingAction();
    chooseGuest();
    navigation.dispatch(createExitAction);
  }

  return { finishSignIn, continueAsGuest };
}
