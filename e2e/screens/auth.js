const { randomUUID } = require("node:crypto");

function createEmail() {
  return `sam.${randomUUID().slice(0, 4)}@example.com`;
}

async function openCodeScreen(app, email, buttonName = "Email me a code") {
  await app.open();
  await app.fill("Email", email);
  await app.tap(buttonName);
  await app.waitForText("Check your email");
}

async function enterMailedCode({ app, backend }, email) {
  const mail = await backend.waitForMail(
    ({ to, subject }) => to === email && subject === "Your Floorlark code",
  );
  await app.fill("Code", mail.text.match(/\b\d{6}\b/)[0]);
}

async function submitPassword(app, email) {
  await app.open();
  await app.fill("Email", email);
  await app.fill("Password", "a wrong password");
  await app.tap("Sign in");
}

module.exports = [
  { name: "welcome", run: ({ app }) => app.open() },
  {
    name: "welcome-wrong-password",
    async run({ app }) {
      await submitPassword(app, createEmail());
      await app.waitForText("don't match");
    },
  },
  {
    name: "welcome-server-error",
    async run({ app }) {
      await app.failRequests("/auth/login");
      await submitPassword(app, "maya@example.com");
      await app.waitForText("Retry");
    },
  },
  {
    name: "welcome-offline",
    user: "guest",
    async run({ app }) {
      await app.open("/account");
      await app.tap("Sign in");
      await app.setOffline(true);
    },
  },
  {
    name: "welcome-session-expired",
    user: "new",
    async run({ app, user }) {
      await user.api.post("/auth/logout");
      await app.open();
      await app.waitForText("You were signed out");
    },
  },
  {
    name: "sign-up-errors",
    async run({ app }) {
      await app.open();
      await app.tap("Create account");
      await app.fill("Name", "Sam Okafor");
      await app.fill("Email", "sam@example");
      await app.tap("Create account");
    },
  },
  {
    name: "sign-up-complete",
    async run({ app }) {
      await app.open();
      await app.tap("Create account");
      await app.fill("Name", "Sam Okafor");
      await app.fill("Email", createEmail());
      await app.fill("Password", "a long password");
      await app.tap("Create account");
      await app.waitForText("Enter code");
    },
  },
  {
    name: "code-entry",
    async run({ app }) {
      await openCodeScreen(app, createEmail());
      await app.fill("Code", "482");
    },
  },
  {
    name: "code-incorrect",
    async run({ app }) {
      await openCodeScreen(app, createEmail());
      await app.fill("Code", "482913");
      await app.waitForText("That code isn't right");
    },
  },
  {
    name: "name-setup",
    async run(context) {
      const email = createEmail();
      await openCodeScreen(context.app, email);
      await enterMailedCode(context, email);
      await context.app.waitForText("What's your name?");
    },
  },
  {
    name: "password-setup",
    async run(context) {
      const { email } = await context.backend.signUp();
      await openCodeScreen(context.app, email);
      await enterMailedCode(context, email);
      await context.app.waitForText("We secured your account");
    },
  },
  {
    name: "password-reset",
    run: ({ app }) => openCodeScreen(app, createEmail(), "Forgot password?"),
  },
  {
    name: "password-reset-unconfirmed",
    async run(context) {
      const { email } = await context.backend.signUp();
      await openCodeScreen(context.app, email, "Forgot password?");
      await enterMailedCode(context, email);
      await context.app.fill("New password", "a long password");
      await context.app.tap("Save password");
      await context.app.waitForText("We secured your account");
    },
  },
  {
    name: "confirm-email",
    user: "new",
    async run({ app }) {
      await app.open("/account");
      await app.tap("Confirm");
    },
  },
  {
    name: "correct-email",
    user: "new",
    async run({ app }) {
      await app.open("/account");
      await app.tap("Confirm");
      await app.tap("Fix a mistyped email");
      await app.fill("Email", "maya@example.com");
      await app.tap("Save and send code");
    },
  },
];
