import { CommonActions, useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useAuth } from "../context/AuthContext";

function getRoutesAfterExit(routes) {
  const welcomeIndex = routes.findIndex((route) => route.name === "Welcome");
  if (welcomeIndex > 0) return routes.slice(0, welcomeIndex);
  // A signed-in member who resets a password came from the tabs, which keep their state.
  return [routes.find((route) => route.name === "Tabs") ?? { name: "Tabs" }];
}

/** Removes Welcome and every route above it; when nothing is below, the tabs replace them. */
function createExitAction(state) {
  const routes = getRoutesAfterExit(state.routes);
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
