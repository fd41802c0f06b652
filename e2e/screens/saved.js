const { verifyListing } = require("../support/listings");
const { createLongListing } = require("../support/seedListings");

const openSpaces = ({ app }) => app.open("/saved");
const openSearches = ({ app }) => app.open("/saved?section=searches");

module.exports = [
  { name: "saved", user: "seeker", run: openSpaces },
  {
    name: "saved-note",
    user: "seeker",
    async run({ app }) {
      await openSpaces({ app });
      await app.tap(/^Edit note/);
    },
  },
  {
    name: "saved-long-content-price-dropped",
    user: "new",
    async run({ app, backend, user }) {
      const { listing, provider, moderator } = await createLongListing(backend);
      await user.api.put(`/favourites/${listing.id}`);
      const edit = await provider.api.patch(`/listings/${listing.id}`, { price: 1_190_000 });
      await verifyListing(moderator, edit);
      await openSpaces({ app });
    },
  },
  {
    name: "saved-offline",
    user: "seeker",
    async run({ app }) {
      await openSpaces({ app });
      await app.setOffline(true);
    },
  },
  { name: "saved-empty", user: "new", run: openSpaces },
  { name: "saved-signed-out", user: "guest", run: openSpaces },
  {
    name: "saved-loading",
    user: "seeker",
    async run({ app }) {
      await app.stallRequests("/favourites");
      await openSpaces({ app });
    },
  },
  {
    name: "saved-error",
    user: "seeker",
    async run({ app }) {
      await app.failRequests("/favourites");
      await openSpaces({ app });
      await app.waitForText("Retry");
    },
  },
  { name: "saved-searches", user: "seeker", run: openSearches },
  {
    name: "saved-search-menu",
    user: "seeker",
    async run({ app }) {
      await openSearches({ app });
      await app.tap(/^Options for/);
    },
  },
  {
    name: "saved-search-delete",
    user: "seeker",
    async run({ app }) {
      await openSearches({ app });
      await app.tap(/^Options for/);
      await app.tap("Delete");
    },
  },
  {
    name: "saved-search-create",
    user: "new",
    async run({ app }) {
      await app.open("/");
      await app.tap("Save search");
    },
  },
  { name: "saved-searches-empty", user: "new", run: openSearches },
  { name: "saved-search-not-found", user: "new", run: ({ app }) => app.open("/saved-searches/0") },
];
