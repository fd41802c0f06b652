const { readFile } = require("node:fs/promises");
const { PHOTO_PATH } = require("../support/fixtures");
const { createPendingListing, createVerifiedListing } = require("../support/listings");

const REVIEW_PATH = /^\/moderation\/listings\//;
const LONG_TITLE =
  "Entire penthouse floor with wraparound terrace, boardroom and a private elevator";

function defineScenario(name, run) {
  return { name, user: "moderator", run };
}

async function findQueueItem(moderator, itemType, isMatch = () => true) {
  const { items } = await moderator.api.get("/moderation/queue", { params: { itemType } });
  return items.find(isMatch);
}

async function openNewListing({ app, user }) {
  const { id } = await findQueueItem(user, "listing", ({ edited }) => !edited);
  await app.open(`/moderation/listings/${id}`);
}

async function openMessageReport({ app, user }) {
  const { id } = await findQueueItem(user, "report", ({ targetType }) => targetType === "message");
  await app.open(`/moderation/reports/${id}`);
}

function buildForm(fields) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  return form;
}

const buildJpegFile = (content) => new File([content], "photo.jpg", { type: "image/jpeg" });

// An edit that lowers the price, asks for money and adds a photo of another provider's listing.
async function openSuspiciousEdit({ app, backend, user: moderator }) {
  const provider = await backend.signUp();
  const { id, description } = await createVerifiedListing(
    { provider, moderator },
    { title: "Furnished suite near Madison Square", price: 6400 },
  );
  const { items } = await backend.api.get("/listings", { params: { city: "New York, NY" } });
  const { photos } = await backend.api.get(`/listings/${items.at(-1).id}`);
  const copiedPhoto = await (await fetch(backend.url + photos[0].url)).arrayBuffer();

  await provider.api.post(
    `/listings/${id}/photos`,
    buildForm({ photo: buildJpegFile(copiedPhoto) }),
  );
  await provider.api.patch(`/listings/${id}`, {
    price: 1400,
    description: `${description} Wire the deposit today to hold it.`,
  });
  await app.open(`/moderation/listings/${id}`);
}

async function createSuspendedUser({ backend, user: moderator }) {
  const { profile } = await backend.signUp({ displayName: "Victor Hale" });
  const reason = "The account was used to deceive other members.";
  await moderator.api.post(`/moderation/users/${profile.id}/suspend`, { reason });
  return profile;
}

module.exports = [
  defineScenario("queue-listings", ({ app }) => app.open("/moderation")),
  defineScenario("queue-checks", async ({ app }) => {
    await app.open("/moderation");
    await app.tap(/^Checks/);
  }),
  defineScenario("queue-reports", async ({ app }) => {
    await app.open("/moderation");
    await app.tap(/^Reports/);
  }),
  defineScenario("queue-empty", async ({ app }) => {
    await app.stubRequests("/moderation/queue", { items: [], nextCursor: null });
    await app.stubRequests("/moderation/counts", { listing: 0, check: 0, report: 0, total: 0 });
    await app.open("/moderation");
  }),
  defineScenario("listing-new", openNewListing),
  defineScenario("listing-edited", openSuspiciousEdit),
  defineScenario("listing-risks", async (scenario) => {
    await openSuspiciousEdit(scenario);
    await scenario.app.scrollToText("on another account");
  }),
  defineScenario("listing-details", async (scenario) => {
    await openNewListing(scenario);
    await scenario.app.scrollToText("Price and terms");
  }),
  defineScenario("listing-reject", async (scenario) => {
    await openNewListing(scenario);
    await scenario.app.tap("Reject");
    await scenario.app.tap("Pin");
  }),
  defineScenario("listing-long-content", async ({ app, backend, user }) => {
    const provider = await backend.signUp();
    const input = { title: LONG_TITLE, price: 1250000, lat: 42.36, lng: -71.06 };
    const { id, revision } = await createPendingListing(provider, input);
    const reason = "The pin is not at this address. Move it to the building.";
    await user.api.post(`/moderation/${id}/reject`, { revision, reason });
    await provider.api.post(`/listings/${id}/submit`);
    await app.open(`/moderation/listings/${id}`);
  }),
  defineScenario("listing-verified", async ({ app, backend }) => {
    const { items } = await backend.api.get("/listings", { params: { city: "New York, NY" } });
    await app.open(`/moderation/listings/${items[0].id}`);
  }),
  defineScenario("listing-offline", async (scenario) => {
    await openNewListing(scenario);
    await scenario.app.setOffline(true);
  }),
  defineScenario("listing-loading", async (scenario) => {
    await scenario.app.stallRequests(REVIEW_PATH);
    await openNewListing(scenario);
  }),
  defineScenario("listing-error", async (scenario) => {
    await scenario.app.failRequests(REVIEW_PATH);
    await openNewListing(scenario);
    await scenario.app.waitForText("Retry");
  }),
  defineScenario("check", async ({ app, backend }) => {
    const member = await backend.signUp();
    const document = buildJpegFile(await readFile(PHOTO_PATH));
    const { id } = await member.api.post("/checks", buildForm({ consent: "true", document }));
    await app.open(`/moderation/checks/${id}`);
    await app.tap("Open document");
    await app.waitForText("Document opened by");
  }),
  defineScenario("report-message", openMessageReport),
  defineScenario("report-uphold", async ({ app, backend }) => {
    const reporter = await backend.signUp();
    const { items } = await backend.api.get("/listings", { params: { city: "New York, NY" } });
    const { id } = await reporter.api.post("/reports", {
      targetType: "listing",
      targetId: items.at(-1).id,
      reason: "inaccurate",
      details: "We toured it, and the room is half the size that the listing says.",
    });
    await app.open(`/moderation/reports/${id}`);
    await app.tap("Uphold");
  }),
  defineScenario("account-suspended", async (scenario) => {
    const { id } = await createSuspendedUser(scenario);
    await scenario.app.open(`/moderation/users/${id}`);
  }),
  defineScenario("suspended-accounts", async (scenario) => {
    await createSuspendedUser(scenario);
    await scenario.app.open("/moderation");
    await scenario.app.tap("Suspended accounts");
  }),
  { name: "signed-out", user: "guest", run: ({ app }) => app.open("/moderation") },
];
