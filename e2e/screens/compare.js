const { createLongListing, findSeedListing } = require("../support/seedListings");

const LISTING_PATH = /^\/listings\/[0-9a-f-]{36}$/;
const OFFICE_TITLES = ["Glass office beside the lounge", "Corner loft with windows on two sides"];

async function openShortlist({ app, backend, user }, otherListings = []) {
  const offices = await Promise.all(OFFICE_TITLES.map((title) => findSeedListing(backend, title)));
  for (const { id } of [...otherListings, ...offices]) {
    await user.api.put(`/favourites/${id}`);
  }
  await app.open("/saved");
}

async function chooseFourListings({ app, page, backend, user }) {
  const { items: desks } = await backend.api.get("/listings?types=coworking&limit=1");
  const { listing: longListing } = await createLongListing(backend);
  await openShortlist({ app, backend, user }, [longListing, ...desks]);
  await app.tap("Compare spaces");
  for (const checkbox of await page.getByRole("checkbox").all()) {
    await checkbox.click();
  }
}

module.exports = [
  {
    name: "compare",
    user: "new",
    async run(context) {
      await openShortlist(context);
      await context.app.tap("Compare spaces");
    },
  },
  { name: "compare-picker", user: "new", run: chooseFourListings },
  {
    name: "compare-four-long-content",
    user: "new",
    async run(context) {
      await chooseFourListings(context);
      await context.app.tap("Compare 4 spaces");
      await context.app.scrollToText(/^Entire landmark/);
    },
  },
  {
    name: "compare-loading",
    user: "new",
    async run(context) {
      await openShortlist(context);
      await context.app.stallRequests(LISTING_PATH);
      await context.app.tap("Compare spaces");
    },
  },
  {
    name: "compare-offline",
    user: "new",
    async run(context) {
      await openShortlist(context);
      await context.app.setOffline(true);
      await context.app.tap("Compare spaces");
    },
  },
];
