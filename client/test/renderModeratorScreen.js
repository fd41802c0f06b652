import { moderationFeature } from "../src/navigation/features/moderation";
import { buildProfile } from "./factories/profiles";
import { renderScreen } from "./renderScreen";

const SCREENS = Object.fromEntries(
  moderationFeature.screens.map(({ name, component }) => [name, component]),
);

/** `renderScreen` for a moderator, with every moderation route registered. */
export function renderModeratorScreen(routeName, options) {
  const profile = buildProfile({ role: "moderator" });
  return renderScreen(SCREENS[routeName], { profile, screens: SCREENS, ...options });
}
