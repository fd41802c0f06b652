const { createPendingListing } = require("../support/listings");

async function openNotifications({ app }) {
  await app.open("/account");
  await app.tap(/^Notifications/);
}

module.exports = [
  { name: "notifications", user: "seeker", run: openNotifications },
  { name: "notifications-empty", user: "new", run: openNotifications },
  { name: "notifications-signed-out", user: "guest", run: ({ app }) => app.open("/notifications") },
  {
    name: "notifications-loading",
    user: "new",
    async run({ app }) {
      await app.stallRequests("/notifications");
      await openNotifications({ app });
    },
  },
  {
    name: "notifications-error",
    user: "new",
    async run({ app }) {
      await app.failRequests("/notifications");
      await openNotifications({ app });
      await app.waitForText("Retry");
    },
  },
  {
    name: "notifications-offline",
    user: "provider",
    async run({ app }) {
      await openNotifications({ app });
      await app.setOffline(true);
    },
  },
  {
    name: "notification-banner",
    user: "new",
    async run({ app, backend, user }) {
      const moderator = await backend.signUpModerator();
      const { id, revision } = await createPendingListing(user);
      await app.open("/account");
      const reason = "The pin is not at this address.";
      await moderator.api.post(`/moderation/${id}/reject`, { revision, reason });
      await app.waitForText(reason);
    },
  },
];
