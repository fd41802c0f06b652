import { ListingEditorScreen } from "../../components/listingEditor/ListingEditorScreen";

/** @type {import("../routes").Feature} */
export const listingEditorFeature = {
  screens: [
    {
      name: "ListingEditor",
      component: ListingEditorScreen,
      path: "listing-editor/:listingId?",
      isModal: true,
      getId: ({ params }) => params?.listingId,
    },
  ],
};
