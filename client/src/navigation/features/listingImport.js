import { ListingImportScreen } from "../../components/listingImport/ListingImportScreen";

/** @type {import("../routes").Feature} */
export const listingImportFeature = {
  screens: [{ name: "ListingImport", component: ListingImportScreen }],
};
