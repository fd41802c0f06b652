import { ViewingRequestScreen } from "../../components/viewings/detail/ViewingRequestScreen";
import { ViewingRequestFormScreen } from "../../components/viewings/form/ViewingRequestFormScreen";
import { ViewingsScreen } from "../../components/viewings/list/ViewingsScreen";
import { useUnansweredCount, useViewingUpdates } from "../../hooks/useViewings";

function ViewingUpdateListener() {
  useViewingUpdates();
  return null;
}

/** @type {import("../routes").Feature} */
export const viewingsFeature = {
  tab: {
    name: "Viewings",
    component: ViewingsScreen,
    icon: "calendar",
    path: "viewings",
    useBadgeCount: useUnansweredCount,
  },
  screens: [
    {
      name: "ViewingRequest",
      component: ViewingRequestScreen,
      path: "viewings/:requestId",
      getId: ({ params }) => params.requestId,
    },
    {
      name: "ViewingRequestForm",
      component: ViewingRequestFormScreen,
      isModal: true,
      getId: ({ params }) => params.listingId,
    },
  ],
  Overlay: ViewingUpdateListener,
};
