import { ListingDetailScreen } from "../../components/listingDetail/ListingDetailScreen";

/** @type {import("../routes").Feature} */
export const listingDetailFeature = {
  screens: [
    {
      name: "ListingDetail",
      component: ListingDetailScreen,
      path: "listings/:listingId",
      getId: ({ params }) => params.listingId,
    },
  ],
};
