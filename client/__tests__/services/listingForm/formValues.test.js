import { toFormValues, toListingInput } from "../../../src/services/listingForm/formValues";
import { createFormatters } from "../../../src/utils/formatters";
import { buildOwnListing } from "../../../test/factories/ownListings";

const formatters = createFormatters({ locale: "en-US", currency: "USD", units: "imperial" });

function buildInputForChanges(changes) {
  const savedValues = toFormValues(buildOwnListing({ lat: 40.74, lng: -73.99 }), formatters);
  return toListingInput(savedValues, { ...savedValues, ...changes }, formatters);
}

test("an untouched form sends no field", () => {
  expect(buildInputForChanges({})).toEqual({});
});

test("a size in square feet is sent in square meters", () => {
  expect(buildInputForChanges({ size: 1200 })).toEqual({ sizeSqm: 111.48 });
});

test("another postal code resets the pin", () => {
  expect(buildInputForChanges({ postalCode: "60601" })).toMatchObject({ lat: null, lng: null });
});

test("a ZIP+4 suffix keeps the pin", () => {
  expect(buildInputForChanges({ postalCode: "10010-1234" })).toMatchObject({ lat: 40.74 });
});
