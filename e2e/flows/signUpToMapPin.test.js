const assert = require("node:assert/strict");
const { test } = require("node:test");
const { startEnvironment } = require("../support/environment");
const { PHOTO_PATH } = require("../support/fixtures");

const TITLE = "Office with a window";

async function signUp(app) {
  await app.open();
  await app.tap("Create account");
  await app.fill("Name", "Daniel Reyes");
  await app.fill("Email", "daniel@example.com");
  await app.fill("Password", "a long password");
  await app.tap("Create account");
  await app.waitForText("No spaces listed yet");
}

async function submitListing(app) {
  await app.tap(/^Account/);
  await app.tap(/^My listings/);
  await app.tap("New listing");

  await app.tap("Private office");
  await app.fill("Title", TITLE);
  await app.fill("Description", "A lockable office with a window, next to the shared kitchen.");
  await app.fill("Size", "18");
  await app.fill("Capacity", "3");
  await app.tap("Next");

  await app.fill("Street address", "24 W 21st St");
  await app.fill("ZIP code", "10010");
  await app.page.getByLabel("Location of the space").waitFor();
  await app.tap("Next");

  await app.fill("Price", "2,400");
  await app.tap("Next");

  await app.pickFiles("Choose from library", [PHOTO_PATH]);
  await app.tap("Review listing");
  await app.tap("Submit for review");
  await app.waitForText(/^Pending$/);
}

async function verifyListing(app) {
  await app.open("/account");
  await app.tap(/^Moderation queue/);
  await app.tap(new RegExp(TITLE));
  await app.tap("Verify");
  await app.waitForText("No listings to review");
}

test("a new provider's listing reaches a guest's map once it is verified", async (context) => {
  const { backend, createApp, stop } = await startEnvironment();
  context.after(stop);

  const providerApp = await createApp();
  await signUp(providerApp);
  await submitListing(providerApp);

  const moderatorApp = await createApp();
  await moderatorApp.signInAs(await backend.signUpModerator());
  await verifyListing(moderatorApp);

  const guestApp = await createApp();
  await guestApp.open();
  await guestApp.tap("Browse without an account");
  await guestApp.tap("Map");
  await guestApp.tap("$2,400");
  await guestApp.tap(new RegExp(TITLE));

  await guestApp.waitForText("A lockable office with a window");
  assert.deepEqual([...providerApp.errors, ...moderatorApp.errors, ...guestApp.errors], []);
});
