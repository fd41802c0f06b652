const assert = require("node:assert/strict");
const { after, before, test } = require("node:test");
const { startEnvironment } = require("../support/environment");

let environment;

before(async () => {
  environment = await startEnvironment({ seed: true });
});
after(() => environment?.stop());

async function openBrowseAsGuest() {
  const app = await environment.createApp();
  await app.browseAsGuest();
  await app.open("/browse");
  return app;
}

const getList = (app) => app.page.getByTestId("browse-list");
const getScrollOffset = (app) => getList(app).evaluate((element) => element.scrollTop);

/** Returns the scroll offset that it reached. */
async function scrollToSecondPage(app) {
  await getList(app).hover();
  // Two steps, because the second page loads only once the end of the first is near.
  for (const distance of [6000, 2200]) {
    await app.page.mouse.wheel(0, distance);
    await app.waitUntilIdle();
  }
  const scrollOffset = await getScrollOffset(app);
  assert.ok(scrollOffset > 8000, `The list stopped at offset ${scrollOffset}`);
  return scrollOffset;
}

test("a search by place, team size and amenity shows the server's matches", async () => {
  const filter = { city: "New York, NY", capacityMin: 8, amenities: "pet_friendly" };
  const { listingCount } = await environment.backend.api.get("/listings/summary", {
    params: filter,
  });
  const app = await openBrowseAsGuest();

  await app.tap(/^Search,/);
  await app.page.getByRole("searchbox").fill("nyc");
  await app.tap("New York, NY, City");
  await app.tap("People");
  await app.fill("People, at least", "8");
  await app.tap(/^Show /);
  await app.tap(/^Filters/);
  await app.tap("Pet friendly");
  await app.tap(`Show ${listingCount} spaces`);

  await app.page.getByRole("heading", { name: `${listingCount} spaces` }).waitFor();
  assert.deepEqual(app.errors, []);
});

test("going back from a result keeps the scroll offset", async () => {
  const app = await openBrowseAsGuest();
  const expectedOffset = await scrollToSecondPage(app);

  await getList(app).click({ position: { x: 100, y: 200 } });
  await app.tap("Back");

  assert.equal(await getScrollOffset(app), expectedOffset);
});

test("returning from the map keeps the scroll offset", async () => {
  const app = await openBrowseAsGuest();
  const expectedOffset = await scrollToSecondPage(app);

  await app.tap("Map");
  await app.tap("List");

  assert.equal(await getScrollOffset(app), expectedOffset);
});
