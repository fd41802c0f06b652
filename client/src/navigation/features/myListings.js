import { BatchPhotosScreen } from "../../components/myListings/BatchPhotosScreen";
import { MyListingsScreen } from "../../components/myListings/MyListingsScreen";

/** @type {import("../routes").Feature} */
export const myListingsFeature = {
  screens: [
    { name: "MyListings", component: MyListingsScreen, path: "my-listings" },
    { name: "ListingBatchPhotos", component: BatchPhotosScreen, isModal: true },
  ],
};
