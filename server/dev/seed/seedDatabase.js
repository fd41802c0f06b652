const savedSearchAlertsJob = require("../../services/cron/savedSearchAlertsJob");
const unreadReminderJob = require("../../services/cron/unreadReminderJob");
const { updateListing } = require("../../services/listings/listingEditing");
const { archiveListing } = require("../../services/listings/listingLifecycle");
const { addFavourite, setFavouriteNote } = require("../../services/saved/favourites");
const { createSavedSearch } = require("../../services/saved/savedSearches");
const { seedAccounts } = require("./accounts");
const { backdateContext } = require("./backdating");
const { seedConversations } = require("./conversations");
const { seedListings } = require("./listings");
const { seedScreening } = require("./screening");
const { seedViewings } = require("./viewings");

const ACCOUNT_AGE_HOURS = 24 * 120;

async function seedSavedItems(context, { maya }, { featured }) {
  for (const name of ["quietRoom", "unionSquareSuite", "glassOffice", "cornerLoft"]) {
    await addFavourite(context, maya, featured[name]);
  }
  await context.models.Favourite.update(
    { savedPrice: 4100 },
    { where: { listingId: featured.glassOffice } },
  );
  const note = "Best light so far. Ask about a second key for the bike room.";
  await setFavouriteNote(context, maya, { listingId: featured.cornerLoft, note });
  await createSavedSearch(backdateContext(context, 100), maya, {
    name: "Room for the team and the dog",
    filter: { city: "New York, NY", capacityMin: 8, amenities: ["pet_friendly"] },
  });
}

// These come last, so that Saved and Viewings show "Being updated" and "No longer available".
async function withdrawSavedListings(context, { daniel }, { featured }) {
  await archiveListing(backdateContext(context, 48), daniel, { listingId: featured.quietRoom });
  await updateListing(backdateContext(context, 3), daniel, {
    listingId: featured.unionSquareSuite,
    input: { price: 1400 },
  });
}

// The jobs run first. Otherwise their mail about the seed would fill the terminal after the start.
async function discardSeedMail(context) {
  await unreadReminderJob.run(context);
  await savedSearchAlertsJob.run(context);
  await context.models.QueuedMail.truncate();
}

/**
 * Fills an empty database with accounts, listings, viewings and chats.
 * @param {import("../../context").Context} context
 * @param {{photoDirectory?: string}} [options] Photos to use instead of the illustrations.
 */
async function seedDatabase(context, { photoDirectory } = {}) {
  const accounts = await seedAccounts(backdateContext(context, ACCOUNT_AGE_HOURS));
  const listingIds = await seedListings(context, accounts, photoDirectory);
  await seedScreening(context, accounts);
  await seedViewings(context, accounts, listingIds);
  await seedConversations(context, accounts, listingIds);
  await seedSavedItems(context, accounts, listingIds);
  await withdrawSavedListings(context, accounts, listingIds);
  await discardSeedMail(context);
}

module.exports = { seedDatabase };
