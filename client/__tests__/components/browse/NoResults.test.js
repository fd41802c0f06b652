import { screen, waitFor } from "@testing-library/react-native";
import { buildCity, buildSearchSummary } from "../../../test/factories/search";
import { pressControl } from "../../../test/interactions";
import { getLastQuery, renderBrowse } from "../../../test/renderBrowse";

jest.useFakeTimers();

const FILTER = { city: "Hoboken, NJ", priceMax: 900, amenities: ["pet_friendly"] };

function buildEmptySummary(overrides) {
  return buildSearchSummary({ listingCount: 0, bounds: null, ...overrides });
}

async function renderNoResults({ filter = FILTER, summary }) {
  const listingsRoute = jest.fn(() => ({ items: [], nextCursor: null }));
  const cities = [buildCity(), buildCity({ city: "Hoboken, NJ", listingCount: 0 })];
  await renderBrowse({
    filter,
    api: {
      "GET /listings": listingsRoute,
      "GET /listings/summary": summary,
      "GET /cities": { items: cities },
    },
  });
  return listingsRoute;
}

test("Clear filters searches the same city without them", async () => {
  const listingsRoute = await renderNoResults({ summary: buildEmptySummary() });
  await screen.findByText("No spaces match these filters");

  await pressControl("Clear filters");

  await waitFor(() =>
    expect(getLastQuery(listingsRoute)).toEqual({
      city: "Hoboken, NJ",
      sort: "newest",
      cursor: null,
    }),
  );
});

test("a relaxation removes only its own filter", async () => {
  const relaxations = [{ filter: "amenity", amenity: "pet_friendly", listingCount: 5 }];
  const listingsRoute = await renderNoResults({ summary: buildEmptySummary({ relaxations }) });

  await pressControl("Without Pet friendly, 5 spaces");

  await waitFor(() => expect(getLastQuery(listingsRoute)).not.toHaveProperty("amenities"));
  expect(getLastQuery(listingsRoute).priceMax).toBe(900);
});

test("a city without listings has its own wording", async () => {
  await renderNoResults({ summary: buildEmptySummary({ isAreaEmpty: true }) });

  expect(await screen.findByText("No spaces in Hoboken, NJ yet")).toBeOnTheScreen();
});

test("a city without listings offers the spaces around it", async () => {
  const buildSummary = ({ query }) =>
    query.radiusKm
      ? buildSearchSummary({ listingCount: 40 })
      : buildEmptySummary({ isAreaEmpty: true });
  const listingsRoute = await renderNoResults({ summary: buildSummary });

  await pressControl("Within 50 km, 40 spaces");

  await waitFor(() => expect(getLastQuery(listingsRoute).radiusKm).toBe(50));
});

test("an empty marketplace does not blame the filters", async () => {
  await renderNoResults({ filter: {}, summary: buildEmptySummary({ isAreaEmpty: true }) });

  expect(await screen.findByText("No spaces listed yet")).toBeOnTheScreen();
});
