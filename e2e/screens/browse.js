const NEW_YORK = { city: "New York, NY" };
const TEAM_WITH_DOG = { ...NEW_YORK, capacityMin: 8, amenities: ["pet_friendly"] };

/** Launches Browse with `filter` stored as the last search. */
async function openBrowse({ app, page, user }, filter = NEW_YORK) {
  const storageKey = `account:${user?.profile.id ?? "guest"}:browseSearch`;
  const search = JSON.stringify({ filter, placeLabel: null, sort: "newest" });
  await page.addInitScript((entry) => localStorage.setItem(...entry), [storageKey, search]);
  await app.open("/browse");
}

/** A scenario that opens Browse with `filter` and taps the named controls in turn. */
function createTapScenario(name, filter, ...controlNames) {
  async function run(context) {
    await openBrowse(context, filter);
    for (const controlName of controlNames) await context.app.tap(controlName);
  }
  return { name, user: "seeker", run };
}

async function openFiltersAt(context, sectionTitle) {
  await openBrowse(context, TEAM_WITH_DOG);
  await context.app.tap(/^Filters/);
  await context.app.scrollToText(sectionTitle);
}

const listScenarios = [
  createTapScenario("browse-list", NEW_YORK),
  createTapScenario("browse-list-filtered", TEAM_WITH_DOG),
  createTapScenario("browse-near-me", NEW_YORK, "Near me"),
  createTapScenario("browse-sort", NEW_YORK, /^Sort by/),
  createTapScenario("browse-no-match", { ...TEAM_WITH_DOG, types: ["team_office"], priceMax: 900 }),
  createTapScenario("browse-empty-city", { city: "Hoboken, NJ" }),
  {
    name: "browse-empty-marketplace",
    user: "guest",
    async run(context) {
      const summary = { listingCount: 0, bounds: null, isAreaEmpty: true, relaxations: [] };
      await context.app.stubRequests("/listings", { items: [], nextCursor: null });
      await context.app.stubRequests("/listings/summary", summary);
      await openBrowse(context, {});
    },
  },
  {
    name: "browse-loading",
    user: "seeker",
    async run(context) {
      await context.app.stallRequests("/listings");
      await openBrowse(context, TEAM_WITH_DOG);
    },
  },
  {
    name: "browse-error",
    user: "seeker",
    async run(context) {
      await context.app.failRequests("/listings");
      await openBrowse(context);
      await context.app.waitForText("Retry");
    },
  },
  {
    name: "browse-offline",
    user: "seeker",
    async run(context) {
      await openBrowse(context);
      await context.app.setOffline(true);
    },
  },
  {
    name: "browse-offline-uncached",
    user: "seeker",
    async run(context) {
      await openBrowse(context, { ...NEW_YORK, q: "loft" });
      await context.app.setOffline(true);
      await context.app.tap("Clear keyword");
    },
  },
  {
    name: "browse-long-content",
    user: "guest",
    async run(context) {
      const { items } = await context.backend.api.get("/listings?types=team_office");
      const title =
        "Entire penthouse floor with a wraparound terrace, boardroom and private elevator";
      const card = {
        ...items[0],
        title,
        price: 1_250_000,
        pricePerPerson: 1250,
        capacity: 1000,
        sizeSqm: 100_000,
        isNew: true,
      };
      await context.app.stubRequests("/listings", { items: [card], nextCursor: null });
      await context.app.stubRequests("/listings/summary", {
        listingCount: 128_000,
        relaxations: [],
      });
      await openBrowse(context, {
        city: "Rancho Santa Margarita, CA",
        q: "penthouse with a wraparound terrace",
      });
    },
  },
];

const mapScenarios = [
  createTapScenario("browse-map", NEW_YORK, "Map"),
  createTapScenario("browse-map-country", {}, "Map"),
  createTapScenario("browse-map-selected", TEAM_WITH_DOG, "Map", /^\$/),
  {
    name: "browse-map-colocated",
    user: "seeker",
    async run(context) {
      const { app, backend } = context;
      const firstPage = await backend.api.get("/listings", { params: NEW_YORK });
      const { lat, lng } = firstPage.items[0];
      const cluster = { lat, lng, listingCount: 60, bounds: [lng, lat, lng, lat] };
      await app.stubRequests("/listings", { ...firstPage, nextCursor: null });
      await app.stubRequests("/listings/map", { pins: [], clusters: [cluster] });
      await openBrowse(context);
      await app.tap("Map");
      await app.tap(/^60/);
    },
  },
  {
    name: "browse-map-unavailable",
    user: "seeker",
    async run(context) {
      await openBrowse(context);
      await context.app.tap("Map");
      await context.app.setOffline(true);
      await context.app.waitForText("The map can't load");
    },
  },
];

const sheetScenarios = [
  createTapScenario(
    "filters",
    { ...NEW_YORK, types: ["private_office", "team_office"], priceMin: 2000, priceMax: 7000 },
    /^Filters/,
  ),
  createTapScenario("filter-price", NEW_YORK, "Price"),
  createTapScenario("filter-people", TEAM_WITH_DOG, "8+ people"),
  createTapScenario("filter-furnished", NEW_YORK, "Furnishing"),
  createTapScenario("filter-amenities", TEAM_WITH_DOG, "Pet friendly"),
  createTapScenario("filter-radius", NEW_YORK, "Near me", /^Within/),
  createTapScenario("city-picker", NEW_YORK, /^Change city/),
  createTapScenario("search-start", NEW_YORK, /^Search,/),
  {
    name: "search-suggestions",
    user: "seeker",
    async run(context) {
      await openBrowse(context);
      await context.app.tap(/^Search,/);
      await context.page.getByRole("searchbox").fill("brook");
    },
  },
  {
    name: "filters-place-lookup",
    user: "seeker",
    async run(context) {
      await openFiltersAt(context, "Near a place");
      await context.app.fill("ZIP code or place", "1120");
      await context.app.waitUntilIdle();
      await context.app.scrollToText("Available by");
    },
  },
  {
    name: "filters-reversed-range",
    user: "seeker",
    async run(context) {
      await openFiltersAt(context, /^Price$/);
      await context.app.fill("Minimum price", "5,000");
      await context.app.fill("Maximum price", "2000");
    },
  },
];

module.exports = [...listScenarios, ...mapScenarios, ...sheetScenarios];
