const { createSavedSearch } = require("../../services/saved/savedSearches");
const { createListing } = require("./listings");
const { createMember } = require("./profiles");

/** Creates one listing for each element of `overridesList`, all with the same provider. */
async function createListings(context, overridesList) {
  const { id: providerId } = await createMember(context);
  const listings = [];
  for (const overrides of overridesList) {
    listings.push(await createListing(context, { providerId, ...overrides }));
  }
  return listings;
}

/** Saves a search through the real service. Its default filter matches the default listing. */
async function saveSearch(context, member, overrides = {}) {
  const input = { name: "Offices in New York", filter: { city: "New York, NY" }, ...overrides };
  return (await createSavedSearch(context, member, input)).savedSearch;
}

module.exports = { createListings, saveSearch };
