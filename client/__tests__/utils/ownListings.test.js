import { describeMissingFields, listMissingFields } from "../../src/utils/ownListings";

test.each([
  ["Needs photos", { photos: "required" }],
  ["Needs a longer title and price", { price: "required", title: "too_short" }],
  ["Needs size, price and photos", { sizeSqm: "required", price: "required", photos: "required" }],
  [
    "Needs type, title and 2 more",
    { type: "required", title: "required", price: "required", photos: "required" },
  ],
])("describes missing fields as %s", (expectedText, submitErrors) => {
  expect(describeMissingFields(submitErrors)).toBe(expectedText);
});

test("lists once each field that any of several listings lacks", () => {
  const submitErrorsByListing = [{ photos: "required" }, { price: "required", photos: "required" }];

  expect(listMissingFields(submitErrorsByListing)).toBe("price and photos");
});
