import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { buildProfile } from "../../../test/factories/profiles";
import { buildPlace, buildSearchSummary } from "../../../test/factories/search";
import { confirmPicker } from "../../../test/fakeDeviceViews";
import { pressControl } from "../../../test/interactions";
import { getLastQuery, renderBrowse } from "../../../test/renderBrowse";

jest.useFakeTimers();

async function openFilters(options) {
  const { api } = await renderBrowse(options);
  await pressControl(/^Filters/);
  return api;
}

async function enterText(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}

/** Presses the apply button and returns the query of the search that it causes. */
async function applyFilters(api) {
  const listingsRoute = api["GET /listings"].mockClear();
  await pressControl(/^Show /);
  await waitFor(() => expect(listingsRoute).toHaveBeenCalled());
  return getLastQuery(listingsRoute);
}

test("filters by several types", async () => {
  const api = await openFilters();

  await pressControl("Private office", "checkbox");
  await pressControl("Studio", "checkbox");

  expect(await applyFilters(api)).toMatchObject({ types: "private_office,studio" });
});

test("filters by price in the chosen period", async () => {
  const api = await openFilters();

  await pressControl("Price period, Per month");
  await confirmPicker("day");
  await enterText("Maximum price", "$1,200");

  expect(await applyFilters(api)).toMatchObject({ priceMax: 1200, pricePeriod: "day" });
});

test("says that a period alone does not filter", async () => {
  await openFilters();

  await pressControl("Price period, Per month");
  await confirmPicker("day");

  expect(screen.getByText("Enter a price to see only spaces priced by the day.")).toBeOnTheScreen();
});

test("sends a size typed in square feet as square meters", async () => {
  const api = await openFilters({ profile: buildProfile({ units: "imperial" }) });

  await enterText("Minimum size", "1000");

  expect(await applyFilters(api)).toMatchObject({ sizeMin: 92.9 });
});

test("filters for unfurnished spaces", async () => {
  const api = await openFilters();

  await pressControl("No", "radio");

  expect(await applyFilters(api)).toMatchObject({ furnished: false });
});

test("filters by availability date", async () => {
  const api = await openFilters();

  await pressControl("Available by, Any date");
  await confirmPicker("2027-03-01");

  expect(await applyFilters(api)).toMatchObject({ availableBy: "2027-03-01" });
});

test("a place and radius replace the city", async () => {
  const place = buildPlace({ kind: "postal_code", label: "04101 Portland, ME" });
  const api = await openFilters({
    filter: { city: "Austin, TX" },
    api: { "GET /places": { items: [place] } },
  });

  await enterText("ZIP code or place", "04101");
  await pressControl(/^04101 Portland/);
  await enterText("Radius in km", "12");

  expect(await applyFilters(api)).toEqual({
    centerLat: place.lat,
    centerLng: place.lng,
    radiusKm: 12,
    sort: "distance",
    cursor: null,
  });
});

test("removing a place restores the city that it replaced", async () => {
  const api = await openFilters({
    filter: { city: "Austin, TX" },
    api: { "GET /places": { items: [buildPlace()] } },
  });
  await pressControl("Studio", "checkbox");
  await enterText("ZIP code or place", "Portland");
  await pressControl(/^Portland/);

  await pressControl("Remove place");

  expect(await applyFilters(api)).toMatchObject({ city: "Austin, TX", sort: "newest" });
});

test("a radius in miles stays within 50 km", async () => {
  const api = await openFilters({
    profile: buildProfile({ units: "imperial" }),
    filter: { centerLat: 40, centerLng: -74, radiusKm: 5 },
  });

  await enterText("Radius in mi", "50");

  expect((await applyFilters(api)).radiusKm).toBeCloseTo(49.89);
});

test("the apply button counts the draft's matches", async () => {
  const getSummary = ({ query }) =>
    buildSearchSummary({ listingCount: query.capacityMin ? 74 : 128 });
  await openFilters({ api: { "GET /listings/summary": getSummary } });

  await enterText("People, at least", "8");

  expect(await screen.findByRole("button", { name: "Show 74 spaces" })).toBeOnTheScreen();
});

test("describes the price histogram to screen readers", async () => {
  const buckets = [
    { priceMin: 0, priceMax: 500, listingCount: 1 },
    { priceMin: 500, priceMax: null, listingCount: 9 },
  ];
  const summary = buildSearchSummary({ priceHistogram: { pricePeriod: "month", buckets } });

  await openFilters({ api: { "GET /listings/summary": summary } });

  expect(await screen.findByLabelText(/most common prices start at \$500/)).toBeOnTheScreen();
});

test("a reversed range is explained and cannot be applied", async () => {
  await openFilters({ filter: { priceMin: 5000 } });

  await enterText("Maximum price", "2000");

  expect(await screen.findByText("The minimum can't be above the maximum.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Apply" })).toBeDisabled();
});

test("closing the sheet discards the draft", async () => {
  await openFilters();
  await pressControl("Studio", "checkbox");

  await pressControl("Close");
  await pressControl("Filters");

  expect(await screen.findByRole("checkbox", { name: "Studio" })).not.toBeChecked();
});

test("Reset clears every filter but the city", async () => {
  const api = await openFilters({
    filter: { city: "Austin, TX", capacityMin: 8, furnished: true },
  });

  await pressControl("Reset");

  expect(await applyFilters(api)).toEqual({ city: "Austin, TX", sort: "newest", cursor: null });
});

test("Reset keeps the keyword, which the sheet does not show", async () => {
  const api = await openFilters({ filter: { q: "loft", capacityMin: 8 } });

  await pressControl("Reset");

  expect(await applyFilters(api)).toEqual({ q: "loft", sort: "newest", cursor: null });
});

test("Reset in a chip's sheet clears only that filter", async () => {
  const { api } = await renderBrowse({ filter: { capacityMin: 8, furnished: true } });

  await pressControl("8+ people");
  await pressControl("Reset");

  expect(await applyFilters(api)).toEqual({ furnished: true, sort: "newest", cursor: null });
});
