const fc = require("fast-check");
const { createListings } = require("../../test/factories/search");
const {
  filterListings,
  getSortValue,
  listingArbitrary,
  queryArbitrary,
} = require("../../test/searchModel");
const { findAllCards, getMap, getSummary } = require("../../test/searchRequests");
const { useTestServer } = require("../../test/testServer");

const SEED = Number(process.env.PROPERTY_SEED ?? 20270109);
// Enough for an unfiltered map to return clusters.
const LISTING_COUNT = 450;
const RUN_COUNT = 200;

jest.setTimeout(300_000);

const server = useTestServer();

const listSortedIds = (items) => items.map((item) => item.id).sort();

/** Calls `assertResult` with random queries, and with the listings that each must match. */
async function checkRandomQueries(assertResult) {
  const overridesList = fc.sample(listingArbitrary, { seed: SEED, numRuns: LISTING_COUNT });
  const listings = await createListings(server.context, overridesList);
  const property = fc.asyncProperty(queryArbitrary, (query) =>
    assertResult(query, filterListings(listings, query)),
  );
  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
}

test("the pages hold each match exactly once, in the order of the sort", () =>
  checkRandomQueries(async (query, matches) => {
    const cards = await findAllCards(server, query);

    expect(listSortedIds(cards)).toEqual(listSortedIds(matches));
    const valuesById = new Map(
      matches.map((listing) => [listing.id, getSortValue(listing, query)]),
    );
    const sortValues = cards.map((card) => valuesById.get(card.id));
    expect(sortValues).toEqual(sortValues.toSorted((first, second) => first - second));
  }));

test("the summary counts the matches", () =>
  checkRandomQueries(async ({ sort, limit, ...filter }, matches) => {
    const { listingCount } = await getSummary(server, filter);

    expect(listingCount).toBe(matches.length);
  }));

test("the map's pins and clusters add up to the matches", () =>
  checkRandomQueries(async ({ sort, limit, ...filter }, matches) => {
    const { pins, clusters } = await getMap(server, { bounds: [-180, -90, 180, 90], ...filter });

    const pinIds = listSortedIds(pins);
    const clusteredCount = clusters.reduce((sum, cluster) => sum + cluster.listingCount, 0);
    expect(pinIds).toEqual(listSortedIds(matches).filter((id) => pinIds.includes(id)));
    expect(pins.length + clusteredCount).toBe(matches.length);
  }));
