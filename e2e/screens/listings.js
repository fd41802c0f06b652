const { PHOTO_PATH } = require("../support/fixtures");
const { createPendingListing } = require("../support/listings");

const LOFT_TITLE = "Corner loft with windows on two sides";
const LONG_TITLE =
  "Whole sixteenth floor with terraces, boardrooms and a view of two harbor bridges";
const LISTING_PATH = /^\/listings\/[\w-]{36}$/;
const UPLOAD_PATH = /\/photos$/;

/** Opens the editor on one of the user's listings, and then its section `sectionName`. */
async function openEditor({ app, user }, title, sectionName) {
  const { items } = await user.api.get("/account/listings", { params: { q: title } });
  await app.open(`/listing-editor/${items[0].id}`);
  if (sectionName) await app.tap(new RegExp(`^${sectionName}`));
}

async function openListingMenu({ app }, title) {
  await app.open("/my-listings");
  await app.tap(`More actions for ${title}`);
}

function defineScenarios(namePrefix, user, runsByName) {
  return Object.entries(runsByName).map(([name, run]) => ({
    name: `${namePrefix}-${name}`,
    user,
    run,
  }));
}

const myListingsScenarios = defineScenarios("my-listings", "provider", {
  all: ({ app }) => app.open("/my-listings"),
  rejected: ({ app }) => app.open("/my-listings?status=rejected"),
  verified: ({ app }) => app.open("/my-listings?status=verified"),
  archived: ({ app }) => app.open("/my-listings?status=archived"),
  menu: (context) => openListingMenu(context, "Room 3C"),
  async archive(context) {
    await openListingMenu(context, "Glass office beside the lounge");
    await context.app.tap("Archive");
  },
  async "same-photos"({ app }) {
    await app.open("/my-listings");
    await app.tap("Select");
    await app.tap("Select all");
    await app.tap("Photos");
  },
  async "no-match"({ app, page }) {
    await app.open("/my-listings");
    await page.getByRole("searchbox").last().fill("warehouse");
    await app.waitForText("No listings match");
  },
  async loading({ app }) {
    await app.stallRequests(/^\/account\/listings/);
    await app.open("/my-listings");
  },
  async error({ app }) {
    await app.failRequests(/^\/account\/listings/);
    await app.open("/my-listings");
    await app.waitForText("Retry");
  },
  async offline({ app }) {
    await app.open("/my-listings");
    await app.setOffline(true);
    await app.tap("Select");
  },
});

const newProviderScenarios = defineScenarios("my-listings", "new", {
  empty: ({ app }) => app.open("/my-listings"),
  async "long-content"({ app, user }) {
    await user.api.post("/listings", {});
    await createPendingListing(user, {
      title: LONG_TITLE,
      price: 1_250_000,
      externalId: "TOWER-16",
    });
    await app.open("/my-listings");
  },
});

const editorScenarios = defineScenarios("editor", "provider", {
  new: ({ app }) => app.open("/listing-editor"),
  location: (context) => openEditor(context, LOFT_TITLE, "Location"),
  terms: (context) => openEditor(context, LOFT_TITLE, "Price"),
  photos: (context) => openEditor(context, LOFT_TITLE, "Photos"),
  review: (context) => openEditor(context, LOFT_TITLE),
  rejected: (context) => openEditor(context, "Empty studio, 2B"),
  incomplete: (context) => openEditor(context, "Room 3C"),
  async preview(context) {
    await openEditor(context, LOFT_TITLE);
    await context.app.scrollToText(LOFT_TITLE);
  },
  async "field-errors"({ app }) {
    await app.open("/listing-editor");
    await app.fill("Title", "Loft");
    await app.tap("Next");
  },
  async "distant-pin"(context) {
    await openEditor(context, LOFT_TITLE, "Location");
    await context.app.fill("ZIP code", "60601");
    await context.app.tap("Use my current location");
    await context.app.scrollToText("Is the pin in the right place?");
  },
  async uploads(context) {
    const { app } = context;
    await openEditor(context, "Room 3C", "Photos");
    await app.failRequests(UPLOAD_PATH);
    await app.tap("Add photos");
    await app.pickFiles("Choose from library", [PHOTO_PATH]);
    await app.waitForText("Upload failed");
    await app.stallRequests(UPLOAD_PATH);
    await app.tap("Add photos");
    await app.pickFiles("Choose from library", [PHOTO_PATH]);
  },
  async "photo-menu"(context) {
    await openEditor(context, LOFT_TITLE, "Photos");
    await context.app.tap("Photo 2");
  },
  async "copy-photos"(context) {
    await openEditor(context, "Room 3C", "Photos");
    await context.app.tap("Add photos");
    await context.app.tap("Copy from a listing");
    await context.app.waitForText("Already added");
  },
  async "re-review"(context) {
    await openEditor(context, LOFT_TITLE, "Price");
    await context.app.fill("Price", "4900");
    await context.app.tap("Save");
  },
  async "unsaved-changes"({ app }) {
    await app.open("/listing-editor");
    await app.fill("Title", "Sunny studio");
    await app.tap("Close");
  },
  async "save-error"(context) {
    await openEditor(context, "Empty studio, 2B");
    await context.app.failRequests(LISTING_PATH);
    await context.app.tap("Submit for review");
    await context.app.waitForText("Retry");
  },
  async offline(context) {
    await openEditor(context, "Empty studio, 2B");
    await context.app.setOffline(true);
  },
  async loading(context) {
    await context.app.stallRequests(LISTING_PATH);
    await openEditor(context, LOFT_TITLE);
  },
});

const photoPermissionScenario = {
  name: "editor-photo-permission",
  user: "new",
  async run(context) {
    await context.user.api.post("/listings", { title: "Sunny studio" });
    await context.app.denyPhotoPermission();
    await openEditor(context, "Sunny studio", "Photos");
    await context.app.tap("Choose from library");
  },
};

module.exports = [
  ...myListingsScenarios,
  ...newProviderScenarios,
  { name: "my-listings-signed-out", user: "guest", run: ({ app }) => app.open("/my-listings") },
  ...editorScenarios,
  photoPermissionScenario,
];
