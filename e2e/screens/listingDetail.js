const { createLongListing, findSeedListing } = require("../support/seedListings");

const LISTING_PATH = /^\/listings\/[0-9a-f-]{36}$/;
const UNKNOWN_ID = "00000000-0000-4000-8000-000000000000";

async function openLoft({ app, backend }) {
  const { id } = await findSeedListing(backend, "Corner loft with windows on two sides");
  await app.open(`/listings/${id}`);
}

module.exports = [
  { name: "listing-detail", user: "guest", run: openLoft },
  {
    name: "listing-detail-scrolled",
    user: "seeker",
    async run({ app, backend }) {
      await openLoft({ app, backend });
      await app.scrollToText("Report listing");
    },
  },
  {
    name: "listing-detail-gallery",
    user: "guest",
    async run({ app, backend }) {
      await openLoft({ app, backend });
      await app.tap(/^Photo 1 of/);
      await app.tap("Show photo 2");
    },
  },
  {
    name: "listing-detail-gallery-zoomed",
    user: "guest",
    async run({ app, page, backend }) {
      await openLoft({ app, backend });
      await app.tap(/^Photo 1 of/);
      await page.mouse.dblclick(195, 400);
    },
  },
  { name: "listing-detail-own", user: "provider", run: openLoft },
  {
    name: "listing-detail-from-card",
    user: "seeker",
    async run({ app }) {
      await app.open("/saved");
      await app.stallRequests(LISTING_PATH);
      await app.tap(/Corner loft/);
    },
  },
  {
    name: "listing-detail-offline",
    user: "seeker",
    async run({ app }) {
      await app.open("/saved");
      await app.setOffline(true);
      await app.tap(/Corner loft/);
    },
  },
  {
    name: "listing-detail-long-content",
    user: "guest",
    async run({ app, backend }) {
      const { listing } = await createLongListing(backend);
      await app.open(`/listings/${listing.id}`);
    },
  },
  {
    name: "listing-detail-loading",
    user: "guest",
    async run({ app }) {
      await app.stallRequests(LISTING_PATH);
      await app.open(`/listings/${UNKNOWN_ID}`);
    },
  },
  {
    name: "listing-detail-error",
    user: "guest",
    async run({ app }) {
      await app.failRequests(LISTING_PATH);
      await app.open(`/listings/${UNKNOWN_ID}`);
      await app.waitForText("Retry");
    },
  },
  {
    name: "listing-detail-unavailable",
    user: "guest",
    run: ({ app }) => app.open(`/listings/${UNKNOWN_ID}`),
  },
];
