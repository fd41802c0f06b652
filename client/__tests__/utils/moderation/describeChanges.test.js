import { createFormatters } from "../../../src/utils/formatters";
import { describeChanges } from "../../../src/utils/moderation/describeChanges";
import { buildListing, buildPhoto } from "../../../test/factories/listings";
import { buildListingChanges } from "../../../test/factories/moderation";

const formatters = createFormatters({ locale: "en-US", currency: "USD", units: "metric" });

function describeEdit(previousValues, values) {
  return describeChanges(buildListing(values), buildListingChanges({ previousValues }), formatters);
}

test.each([
  ["Price", { price: 6400 }, { price: 1400 }, "$6,400", "$1,400 / month"],
  ["Price", { pricePeriod: "day" }, { price: 45 }, "$45 / day", "$45 / month"],
  ["Deposit", { deposit: null }, { deposit: 0 }, "None", "$0"],
  ["Type", { type: "desk_sublet" }, { type: "team_office" }, "Desk sublet", "Team office"],
  ["Furnished", { furnished: false }, { furnished: true }, "No", "Yes"],
  ["Amenities", { amenities: [] }, { amenities: ["access_24_7"] }, "None", "24/7 access"],
])("describes %s from %j to %j", (label, previousValues, values, previousText, text) => {
  expect(describeEdit(previousValues, values)).toMatchObject([{ label, previousText, text }]);
});

test("a moved pin is described by its distance", () => {
  expect(describeEdit({ lat: 40 }, { lat: 41 })).toEqual([{ label: "Pin", text: "Moved 111 km" }]);
});

test("photo changes are counted", () => {
  const changes = buildListingChanges({ addedPhotos: [buildPhoto()], photosReordered: true });

  expect(describeChanges(buildListing(), changes, formatters)).toEqual([
    { label: "Photos", text: "New order, 1 added" },
  ]);
});
