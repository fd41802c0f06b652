const assert = require("node:assert/strict");
const { test } = require("node:test");
const { startEnvironment } = require("../support/environment");
const { createVerifiedListing } = require("../support/listings");

test("a guest who taps Save signs in and returns to the saved listing", async (context) => {
  const { backend, createApp, stop } = await startEnvironment();
  context.after(stop);
  const provider = await backend.signUp();
  const moderator = await backend.signUpModerator();
  const seeker = await backend.signUp();
  const listing = await createVerifiedListing({ provider, moderator });
  const app = await createApp();
  await app.open(`/listings/${listing.id}`);

  await app.tap("Save");
  await app.fill("Email", seeker.email);
  await app.fill("Password", seeker.password);
  await app.tap("Sign in");

  await app.page.getByRole("button", { name: "Remove from Saved" }).waitFor();
  await app.waitUntilIdle();
  assert.deepEqual(await seeker.api.get("/favourites/ids"), { listingIds: [listing.id] });
});
