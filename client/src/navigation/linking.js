import { Linking } from "react-native";
import { STACK_ROUTES, TAB_ROUTES } from "./routes";

function getPathsByName(routes) {
  return Object.fromEntries(
    routes.filter((route) => route.path).map((route) => [route.name, route.path]),
  );
}

export const linking = {
  prefixes: ["floorlark://"],
  // The default times out after 150 ms, which drops the link on a slow cold start.
  getInitialURL: () => Linking.getInitialURL(),
  config: {
    // Puts the tabs below a deep-linked screen, so that Back works after a cold start.
    initialRouteName: "Tabs",
    screens: { Tabs: { screens: getPathsByName(TAB_ROUTES) }, ...getPathsByName(STACK_ROUTES) },
  },
};
