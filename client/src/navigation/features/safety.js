import { BlockedPeopleScreen } from "../../components/safety/BlockedPeopleScreen";
import { ReportScreen } from "../../components/safety/ReportScreen";

/** @type {import("../routes").Feature} */
export const safetyFeature = {
  screens: [
    { name: "Report", component: ReportScreen, isModal: true },
    { name: "BlockedPeople", component: BlockedPeopleScreen, path: "blocked-people" },
  ],
};
