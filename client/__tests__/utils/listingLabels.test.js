import { ENUMS } from "../../src/services/api/constants";
import { AMENITIES, LISTING_TYPE_LABELS, PRICE_PERIOD_LABELS } from "../../src/utils/listingLabels";

test.each([
  ["ListingType", LISTING_TYPE_LABELS],
  ["PricePeriod", PRICE_PERIOD_LABELS],
  ["Amenity", AMENITIES],
])("labels every %s of the contract", (enumName, labels) => {
  expect(new Set(Object.keys(labels))).toEqual(new Set(ENUMS[enumName]));
});
