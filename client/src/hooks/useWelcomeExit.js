import { CommonActions, useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { useAuth } from "../context/AuthContext";

// A link opened over Welcome can lead to a second Welcome, and its screen must survive the sign-in.
function getRoutesAfterExit(routes) {
  const welcomeIndex = routes.findLastIndex(({ name }) => name === "Welcome");
  const tabsRoute = routes.find(({ name }) => name === "Tabs") ?? { name: "Tabs" };
  const lowerRoutes = routes.slice(0, Math.max(welcomeIndex, 0));
  return [tabsRoute, ...lowerRoutes.filter(({ name }) => name !== "Tabs" && name !== "Welcome")];
}

/** Removes Welcome and every route above it, and leaves the tabs at the bottom. */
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
