/** Returns a scenario's `run` that opens the Account tab and taps the named controls in order. */
function openFromAccount(...controlNames) {
  return async ({ app }) => {
    await app.open("/account");
    for (const controlName of controlNames) await app.tap(controlName);
  };
}

module.exports = [
  { name: "account", user: "provider", run: openFromAccount() },
  { name: "account-moderator", user: "moderator", run: openFromAccount() },
  { name: "account-signed-out", user: "guest", run: openFromAccount() },
  {
    name: "account-unconfirmed-long-name",
    user: "new",
    async run({ app, user }) {
      await user.api.patch("/account", { displayName: "Maximiliana Featherstonehaugh-Oyelaran" });
      await app.open("/account");
    },
  },
  {
    name: "account-offline",
    user: "provider",
    async run({ app }) {
      await app.open("/account");
      await app.setOffline(true);
    },
  },
  { name: "account-units", user: "seeker", run: openFromAccount(/^Units/) },
  { name: "account-sign-out", user: "seeker", run: openFromAccount("Sign out") },
  { name: "edit-profile", user: "provider", run: openFromAccount("Edit profile") },
  {
    name: "edit-profile-invalid-phone",
    user: "new",
    async run({ app }) {
      await app.open("/account");
      await app.tap("Add a phone number");
      await app.fill("Phone (optional)", "555-0142");
      await app.tap("Save");
    },
  },
  { name: "notification-settings", user: "seeker", run: openFromAccount("Notification settings") },
  { name: "security", user: "seeker", run: openFromAccount("Password and devices") },
  {
    name: "change-password",
    user: "seeker",
    run: openFromAccount("Password and devices", /^Change password/),
  },
  { name: "help", user: "guest", run: openFromAccount("Help and legal") },
  { name: "delete-account", user: "new", run: openFromAccount("Delete account") },
  {
    name: "delete-account-confirmation",
    user: "new",
    run: openFromAccount("Delete account", "Delete my account"),
  },
  { name: "privacy-page", run: ({ page, backend }) => page.goto(`${backend.url}/privacy`) },
  { name: "terms-page", run: ({ page, backend }) => page.goto(`${backend.url}/terms`) },
  { name: "deletion-page", run: ({ page, backend }) => page.goto(`${backend.url}/delete-account`) },
];
