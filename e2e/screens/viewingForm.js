const { buildSlot } = require("../support/viewings");

/** Opens the form for a listing on which the user has no request. */
async function openForm({ app, user }) {
  const query = { city: "New York, NY", types: "team_office", sort: "size" };
  const { items } = await user.api.get("/listings", { params: query });
  await app.open(`/listings/${items[0].id}`);
  await app.tap("Request viewing");
}

async function addSlot(app, { dayCount, time }) {
  await app.tap(/Choose a time|Add another time/);
  await app.confirmPicker(
    `${buildSlot(dayCount * 24)
      .toISOString()
      .slice(0, 10)}T${time}`,
  );
}

async function fillForm(context) {
  const { app } = context;
  await openForm(context);
  await addSlot(app, { dayCount: 3, time: "10:00" });
  await addSlot(app, { dayCount: 4, time: "14:30" });
  await app.fill("Message", "We are eight designers and one calm dog. Moving in next month.");
  await app.tap(/^Share my screening profile/);
}

module.exports = [
  { name: "request-form-blocked", user: "new", run: openForm },
  { name: "request-form", user: "seeker", run: fillForm },
  {
    name: "request-form-invalid",
    user: "seeker",
    async run(context) {
      await openForm(context);
      await context.app.tap("Send request");
    },
  },
  {
    name: "request-form-failed",
    user: "seeker",
    async run(context) {
      await fillForm(context);
      await context.app.failRequests("/viewings");
      await context.app.tap("Send request");
      await context.app.waitForText("Retry");
    },
  },
];
