const { createVerifiedListing } = require("./listings");

const LONG_CONTENT = {
  title: "Entire landmark headquarters floor with wraparound terraces and private elevator",
  district: "Financial District and Battery Park City",
  // A city without seed listings, so that other scenarios do not show this one.
  postalCode: "94043",
  price: 1_250_000,
  deposit: 3_750_000,
  minimumTermMonths: 120,
  sizeSqm: 18_500,
  capacity: 1000,
  availableFrom: "2030-11-30",
};

/** Returns the card of the newest verified listing that matches a keyword search. */
async function findSeedListing(backend, keywords) {
  const { items } = await backend.api.get("/listings", { params: { q: keywords } });
  if (items.length === 0) {
    throw new Error(`No verified listing matches "${keywords}"`);
  }
  return items[0];
}

/** Publishes a listing with the longest title and very large numbers. */
async function createLongListing(backend) {
  const provider = await backend.signUp({ displayName: "Maximiliana-Konstantina Reyes" });
  const moderator = await backend.signUpModerator();
  const listing = await createVerifiedListing({ provider, moderator }, LONG_CONTENT);
  return { listing, provider, moderator };
}

module.exports = { createLongListing, findSeedListing };
