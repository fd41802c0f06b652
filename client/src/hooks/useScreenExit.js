import { CommonActions, StackActions, useNavigation } from "@react-navigation/native";

/**
 * Closes or replaces the calling screen after a slow request. `navigation.goBack` and `replace` act
 * on the top screen instead, which by then can be one that a banner or a link opened.
 */
export function useScreenExit() {
  const navigation = useNavigation();
  const dispatchToOwnRoute = (action) =>
    navigation.dispatch((state) => ({ ...action, target: state.key }));
  return {
    closeScreen: () => dispatchToOwnRoute(CommonActions.goBack()),
    replaceScreen: (name, params) => dispatchToOwnRoute(StackActions.replace(name, params)),
  };
}
