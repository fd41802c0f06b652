import { addPriceBasis } from "../../src/services/listingPricing";
import { compareListings } from "../../src/utils/comparison";
import { createFormatters } from "../../src/utils/formatters";
import { buildListing } from "../../test/factories/listings";

const NOW = new Date(2027, 0, 9, 12);

/** Returns the cell texts by row label. An asterisk marks a best value. */
function compareSpaces(listingOverrides, units = "metric") {
  const listings = listingOverrides.map((overrides) => addPriceBasis(buildListing(overrides)));
  const formatters = createFormatters({ locale: "en-US", currency: "USD", units });
  const describeCell = ({ text, isBest }) => (isBest ? `${text}*` : text);
  const rows = compareListings(listings, formatters, NOW);
  return Object.fromEntries(rows.map(({ label, cells }) => [label, cells.map(describeCell)]));
}

test("marks the lowest price in each price row", () => {
  const table = compareSpaces([
    { price: 5000, capacity: 10, sizeSqm: 100 },
    { price: 3000, capacity: 5, sizeSqm: 50 },
  ]);

  expect(table).toMatchObject({
    "Price per month": ["$5,000", "$3,000*"],
    "Per person": ["$500*", "$600"],
    "Per m²": ["$50*", "$60"],
  });
});

test("marks no price when the periods differ", () => {
  const table = compareSpaces([{ price: 5000 }, { price: 300, pricePeriod: "day" }]);

  expect(table.Price).toEqual(["$5,000 / month", "$300 / day"]);
});

test("marks no price when one is per person and one for the whole space", () => {
  const table = compareSpaces([{ price: 5000 }, { type: "coworking", price: 400 }]);

  expect(table).toMatchObject({
    "Price per month": ["$5,000", "$400"],
    "Price covers": ["Whole space", "One person"],
    "Per person": ["$500", "$400"],
  });
});

test("gives no price per area for seats", () => {
  expect(compareSpaces([{ type: "desk" }, { type: "coworking" }])["Per m²"]).toBeUndefined();
});

test("uses square feet with imperial units", () => {
  const table = compareSpaces(
    [
      { price: 5380, sizeSqm: 100 },
      { price: 5380, sizeSqm: 50 },
    ],
    "imperial",
  );

  expect(table).toMatchObject({ Size: ["1,076 sq ft*", "538 sq ft"], "Per sq ft": ["$5*", "$10"] });
});

test("marks every listing that shares the best value", () => {
  const table = compareSpaces([{ capacity: 10 }, { capacity: 8 }, { capacity: 10 }]);

  expect(table.People).toEqual(["10*", "8", "10*"]);
});

test("marks the earliest availability", () => {
  const table = compareSpaces([{ availableFrom: "2027-03-01" }, { availableFrom: "2026-12-01" }]);

  expect(table.Available).toEqual(["Mar 1", "Now*"]);
});

test("treats all past availability dates as equal", () => {
  const table = compareSpaces([{ availableFrom: "2026-01-01" }, { availableFrom: "2026-12-01" }]);

  expect(table.Available).toEqual(["Now", "Now"]);
});

test("does not rank a term that is not stated", () => {
  const table = compareSpaces([
    { minimumTermMonths: 12 },
    { minimumTermMonths: null },
    { minimumTermMonths: 1 },
  ]);

  expect(table["Minimum term"]).toEqual(["12 months", "Not stated", "1 month*"]);
});

test("treats a zero deposit as the best", () => {
  expect(compareSpaces([{ deposit: 900 }, { deposit: 0 }]).Deposit).toEqual(["$900", "None*"]);
});

test("lists only the amenities that differ", () => {
  const table = compareSpaces([{ amenities: ["wifi", "showers"] }, { amenities: ["wifi"] }]);

  expect(table.Showers).toEqual(["Yes*", "No"]);
  expect(table["Wi-Fi"]).toBeUndefined();
});
