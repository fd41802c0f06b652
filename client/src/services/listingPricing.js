import { roundDerivedPrice } from "../utils/roundDerivedPrice";
import { ENUMS } from "./api/constants";

/**
 * Adds the `priceBasis` and `pricePerPerson` that a search result has. They are derived here
 * because the editor also previews listings that the server has not seen yet.
 */
export function addPriceBasis(listing) {
  if (ENUMS.PerPersonListingType.includes(listing.type)) {
    return { ...listing, priceBasis: "per_person", pricePerPerson: listing.price };
  }
  return {
    ...listing,
    priceBasis: "whole_space",
    pricePerPerson: roundDerivedPrice(listing.price / listing.capacity),
  };
}
