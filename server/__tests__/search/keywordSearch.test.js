const { createListing } = require("../../test/factories/listings");
const { findTitles } = require("../../test/searchRequests");
const { useTestServer } = require("../../test/testServer");

const server = useTestServer();

const TITLE = "Café loft for R&D teams";

beforeEach(() =>
  createListing(server.context, {
    title: TITLE,
    description: "A co-working floor with 24/7 access, 100% daylight and a terrace.",
    district: "Hell's Kitchen",
    address: "630 Ninth Avenue",
  }),
);

test.each([
  ["a word of the title", "LOFT"],
  ["a word of the description", "terrace"],
  ["the district", "hell’s kitchen"],
  ["the address", "630 ninth"],
  ["words in any order", "terrace loft"],
  ["a word without its accent", "cafe"],
  ["the start of the last word", "loft terr"],
  ["a hyphenated word", "co-working"],
  ["a hyphenated word without its hyphen", "coworking"],
  ["a slash", "24/7"],
  ["an ampersand", "R&D"],
  ["a percent sign", "100%"],
  ["a plus sign", "loft+terrace"],
  ["quotes", `"loft" 'terrace'`],
  ["an emoji beside a word", "loft 🐕"],
  ["tsquery operators as plain text", "!loft & (terrace:*) <-> \\"],
  ["blank text", "  "],
  ["empty text", ""],
])("matches %s", async (description, q) => {
  expect(await findTitles(server, { q })).toEqual([TITLE]);
});

test.each([
  ["only some of the words", "loft basement"],
  ["the start of an earlier word", "terr loft"],
  ["| as a disjunction", "loft | basement"],
  ["% as a wildcard", "%"],
  ["an emoji alone", "🐕"],
])("does not match %s", async (description, q) => {
  expect(await findTitles(server, { q })).toEqual([]);
});
