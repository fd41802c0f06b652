async function openReportForm({ app, backend }) {
  const { items } = await backend.api.get("/listings", { params: { city: "New York, NY" } });
  await app.open(`/listings/${items.at(-1).id}`);
  await app.tap(/^Report/);
}

module.exports = [
  {
    name: "report-form",
    user: "new",
    async run(scenario) {
      await openReportForm(scenario);
      await scenario.app.tap(/^Scam or fraud/);
    },
  },
  {
    name: "report-sent",
    user: "new",
    async run(scenario) {
      await openReportForm(scenario);
      await scenario.app.tap(/^Spam/);
      await scenario.app.tap("Send report");
    },
  },
  {
    name: "blocked-people",
    user: "new",
    async run({ app, backend, user }) {
      for (const displayName of ["Victor Hale", "Maximiliana-Josephine Oyelaran"]) {
        const { profile } = await backend.signUp({ displayName });
        await user.api.put(`/blocked-users/${profile.id}`);
      }
      await app.open("/blocked-people");
    },
  },
  { name: "blocked-people-empty", user: "new", run: ({ app }) => app.open("/blocked-people") },
];
