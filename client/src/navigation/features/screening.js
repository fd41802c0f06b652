import { BackgroundCheckScreen } from "../../components/screening/BackgroundCheckScreen";
import { ScreeningProfileScreen } from "../../components/screening/ScreeningProfileScreen";
import { useCheckUpdates } from "../../hooks/useScreening";

function CheckUpdateListener() {
  useCheckUpdates();
  return null;
}

/** @type {import("../routes").Feature} */
export const screeningFeature = {
  screens: [
    { name: "ScreeningProfile", component: ScreeningProfileScreen, path: "screening" },
    { name: "BackgroundCheck", component: BackgroundCheckScreen },
  ],
  Overlay: CheckUpdateListener,
};
