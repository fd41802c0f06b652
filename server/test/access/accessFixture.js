const { createConversation } = require("../factories/chat");
const { createListing } = require("../factories/listings");
const { createUserReport } = require("../factories/moderation");
const { notifyMember } = require("../factories/notifications");
const { createMember, createModerator } = require("../factories/profiles");
const { buildScreeningInput, createCheck, createSeeker } = require("../factories/screening");
const { saveSearch } = require("../factories/search");
const { createViewing } = require("../factories/viewings");

/** Every private text of the fixture contains this marker. */
const PRIVATE_MARKER = "confidential";

const OWNER_RECORD_NAMES = [
  "owner",
  "listing",
  "draft",
  "favourite",
  "savedSearch",
  "notification",
  "check",
  "viewing",
  "completedViewing",
];

async function createAccounts(context) {
  const suspendedAt = context.clock.now();
  return {
    owner: await createMember(context, { email: `${PRIVATE_MARKER}@example.com` }),
    seeker: await createMember(context),
    moderator: await createModerator(context),
    unrelatedMember: await createSeeker(context),
    // Its token still exists, so only the suspension itself can refuse it.
    suspendedMember: await createSeeker(context, { suspendedAt }),
  };
}

async function createOwnerRecords(context, owner) {
  const userId = owner.id;
  const savedListing = await createListing(context);
  const favourite = await context.models.Favourite.create({
    userId,
    listingId: savedListing.id,
    note: PRIVATE_MARKER,
    savedPrice: savedListing.price,
    savedPricePeriod: savedListing.pricePeriod,
    savedType: savedListing.type,
    createdAt: context.clock.now(),
  });
  return {
    savedListing,
    favourite,
    notification: await notifyMember(context, owner, { body: PRIVATE_MARKER }),
    listing: await createListing(context, { providerId: userId, externalId: PRIVATE_MARKER }),
    draft: await createListing(context, {
      providerId: userId,
      status: "draft",
      title: PRIVATE_MARKER,
    }),
    savedSearch: await saveSearch(context, owner, { name: PRIVATE_MARKER }),
    check: await createCheck(context, { userId }),
  };
}

async function createSharedRecords(context, { owner, seeker }, listing) {
  await context.models.ScreeningProfile.create({
    ...buildScreeningInput({ companyName: PRIVATE_MARKER }),
    userId: seeker.id,
    updatedAt: context.clock.now(),
  });
  const viewing = { listing, seeker, message: PRIVATE_MARKER, shareScreening: true };
  return {
    viewing: await createViewing(context, viewing),
    completedViewing: await createViewing(context, { seeker: owner, status: "completed" }),
    conversation: await createConversation(context, { listing, seeker, body: PRIVATE_MARKER }),
    pendingListing: await createListing(context, { status: "pending", title: PRIVATE_MARKER }),
    report: await createUserReport(context, { details: PRIVATE_MARKER }),
  };
}

/** Creates one account for each kind of caller, and one record of each kind for `owner`. */
async function createAccessFixture(context) {
  const accounts = await createAccounts(context);
  const ownerRecords = await createOwnerRecords(context, accounts.owner);
  const sharedRecords = await createSharedRecords(context, accounts, ownerRecords.listing);
  return { context, ...accounts, ...ownerRecords, ...sharedRecords };
}

/** Returns the stored state of the records that belong to `owner`, as text to compare. */
async function readOwnerRecords(fixture) {
  const records = await Promise.all(OWNER_RECORD_NAMES.map((name) => fixture[name].reload()));
  const photos = await fixture.context.models.ListingPhoto.findAll({
    where: { listingId: [fixture.listing.id, fixture.draft.id] },
    order: ["id"],
  });
  return JSON.stringify([records, photos]);
}

module.exports = { PRIVATE_MARKER, createAccessFixture, readOwnerRecords };
