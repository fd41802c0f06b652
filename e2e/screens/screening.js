const { PHOTO_PATH } = require("../support/fixtures");

async function openCheckForm({ app }) {
  await app.open("/screening");
  await app.tap("Start background check");
}

module.exports = [
  { name: "screening-empty", user: "new", run: ({ app }) => app.open("/screening") },
  { name: "screening-complete", user: "seeker", run: ({ app }) => app.open("/screening") },
  {
    name: "screening-check-failed",
    user: "seeker",
    async run({ app, user }) {
      const screening = await user.api.get("/screening");
      const check = {
        ...screening.check,
        status: "failed",
        note: "The photo is too dark to read.",
      };
      await app.stubRequests("/screening", { ...screening, check, checkStatus: check.status });
      await app.open("/screening");
    },
  },
  {
    name: "screening-loading",
    user: "seeker",
    async run({ app }) {
      await app.stallRequests("/screening");
      await app.open("/screening");
    },
  },
  { name: "check-form", user: "new", run: openCheckForm },
  {
    name: "check-form-no-consent",
    user: "new",
    async run({ app }) {
      await openCheckForm({ app });
      await app.pickFiles(/Choose a document/, [PHOTO_PATH]);
      await app.tap("Send for review");
    },
  },
  {
    name: "check-submitted",
    user: "new",
    async run({ app }) {
      await openCheckForm({ app });
      await app.pickFiles(/Choose a document/, [PHOTO_PATH]);
      await app.tap(/^I consent/);
      await app.tap("Send for review");
      await app.waitForText("In review");
    },
  },
  { name: "screening-signed-out", user: "guest", run: ({ app }) => app.open("/screening") },
];
