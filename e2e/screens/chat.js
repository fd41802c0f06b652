const { connectChatSocket } = require("../support/chatSocket");
const { createLongListing, findSeedListing } = require("../support/seedListings");

const LONG_PRESS_DURATION_MS = 800;
const LONG_MESSAGE =
  "Here is the floor plan: https://example.com/plans/entire-landmark-headquarters-floor-2027.pdf\n\n" +
  "The terraces wrap around three sides, and the elevator opens straight into reception. 🏙️";

async function openSeedThread(app) {
  await app.open("/inbox");
  await app.tap(/Corner loft/);
}

/** Creates a chat between `seeker` and a new provider, with long content on both sides. */
async function createLongChat(backend, seeker) {
  const { listing, provider } = await createLongListing(backend);
  const seekerSocket = await connectChatSocket(backend, seeker);
  const providerSocket = await connectChatSocket(backend, provider);
  const { conversationId } = await seekerSocket.sendMessage({ listingId: listing.id }, "Hi!");
  await seekerSocket.sendMessage({ conversationId }, "Could you send a floor plan?");
  await providerSocket.sendMessage({ conversationId }, LONG_MESSAGE);
  return { provider, providerSocket, conversationId, path: `/conversations/${conversationId}` };
}

async function openNewThread(app, listing) {
  await app.open(`/listings/${listing.id}`);
  await app.tap("Chat");
}

async function sendMessage(app, body) {
  await app.fill("Message", body);
  await app.tap("Send");
}

/** Sends a first message after the provider has archived the listing. */
async function sendRejectedMessage({ app, backend }) {
  const { listing, provider } = await createLongListing(backend);
  await openNewThread(app, listing);
  await provider.api.post(`/listings/${listing.id}/archive`, {});
  await sendMessage(app, "Is this space still available?");
  await app.waitForText(/Not sent/);
}

const inboxScenarios = [
  { name: "inbox", user: "seeker", run: ({ app }) => app.open("/inbox") },
  { name: "inbox-signed-out", user: "guest", run: ({ app }) => app.open("/inbox") },
  { name: "inbox-empty", user: "new", run: ({ app }) => app.open("/inbox") },
  {
    name: "inbox-listing-filter",
    user: "provider",
    async run({ app }) {
      await app.open("/inbox");
      await app.tap("By listing");
    },
  },
  {
    name: "inbox-no-unread",
    user: "provider",
    async run({ app }) {
      await app.open("/inbox");
      await app.tap("By listing");
      await app.tap(/Corner loft/);
      await app.tap("Unread");
    },
  },
  {
    name: "inbox-loading",
    user: "seeker",
    async run({ app }) {
      await app.stallRequests("/conversations");
      await app.open("/inbox");
    },
  },
  {
    name: "inbox-error",
    user: "seeker",
    async run({ app }) {
      await app.failRequests("/conversations");
      await app.open("/inbox");
      await app.waitForText("Retry");
    },
  },
  {
    name: "inbox-offline-unsent",
    user: "seeker",
    async run({ app, backend }) {
      await sendRejectedMessage({ app, backend });
      await app.open("/inbox");
      await app.setOffline(true);
    },
  },
];

const threadScenarios = [
  { name: "thread", user: "seeker", run: ({ app }) => openSeedThread(app) },
  {
    name: "thread-offline",
    user: "seeker",
    async run({ app }) {
      await openSeedThread(app);
      await app.setOffline(true);
      await sendMessage(app, "Perfect, see you then.");
    },
  },
  {
    name: "thread-new",
    user: "new",
    run: async ({ app, backend }) =>
      openNewThread(app, await findSeedListing(backend, "Corner loft")),
  },
  { name: "thread-failed-message", user: "new", run: sendRejectedMessage },
  {
    name: "thread-menu",
    user: "seeker",
    async run({ app }) {
      await openSeedThread(app);
      await app.tap("More options");
    },
  },
  {
    name: "thread-message-menu",
    user: "seeker",
    async run({ app, page }) {
      await openSeedThread(app);
      await page
        .getByLabel(/^Daniel: /)
        .first()
        .click({ delay: LONG_PRESS_DURATION_MS });
    },
  },
  {
    name: "thread-long-content",
    user: "new",
    async run({ app, backend, user }) {
      await app.open((await createLongChat(backend, user)).path);
      await app.fill("Message", "We are a team of eight designers. ".repeat(60));
    },
  },
  {
    name: "thread-blocked",
    user: "new",
    async run({ app, backend, user }) {
      const { provider, path } = await createLongChat(backend, user);
      await user.api.put(`/blocked-users/${provider.profile.id}`);
      await app.open(path);
    },
  },
  {
    name: "thread-deleted-user",
    user: "new",
    async run({ app, backend, user }) {
      const { provider, path } = await createLongChat(backend, user);
      await provider.api.delete("/account");
      await app.open(path);
    },
  },
  {
    name: "thread-loading",
    user: "seeker",
    async run({ app }) {
      await app.stallRequests(/\/messages$/);
      await openSeedThread(app);
    },
  },
  {
    name: "thread-error",
    user: "seeker",
    async run({ app }) {
      await app.failRequests(/\/messages$/);
      await openSeedThread(app);
      await app.waitForText("Retry");
    },
  },
  {
    name: "message-banner",
    user: "new",
    async run({ app, backend, user }) {
      const { providerSocket, conversationId } = await createLongChat(backend, user);
      await app.open();
      await providerSocket.sendMessage({ conversationId }, "Would Thursday work for a visit?");
      await app.waitForText("Would Thursday work");
    },
  },
];

module.exports = [...inboxScenarios, ...threadScenarios];
