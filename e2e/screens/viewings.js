const LONG_TITLE =
  "Full floor with a roof terrace, two kitchens and harbor views on all four sides.";

/** A scenario that opens `path` and taps the named controls in turn. */
function createTapScenario(name, user, path, ...controlNames) {
  async function run({ app }) {
    await app.open(path);
    for (const controlName of controlNames) await app.tap(controlName);
  }
  return { name, user, run };
}

/** Shows the user's seeded requests after `changeViewings`, and leaves the database unchanged. */
async function openChangedList({ app, user }, role, changeViewings) {
  const { items } = await user.api.get(`/viewings?role=${role}`);
  await app.stubRequests("/viewings", { items: changeViewings(items), nextCursor: null });
  await app.open(`/viewings?role=${role}`);
}

const SENT_PATH = "/viewings?role=seeker";
const INCOMING_PATH = "/viewings?role=provider";

const listScenarios = [
  createTapScenario("viewings-mine", "seeker", SENT_PATH),
  createTapScenario("viewings-rating", "seeker", SENT_PATH, "4 out of 5"),
  createTapScenario("viewings-menu", "seeker", SENT_PATH, /^More actions/),
  createTapScenario("viewings-cancel-request", "seeker", SENT_PATH, "Cancel request"),
  createTapScenario("viewings-cancel", "seeker", SENT_PATH, /^More actions/, "Cancel viewing"),
  createTapScenario("viewings-empty", "new", SENT_PATH),
  createTapScenario("viewings-signed-out", "guest", SENT_PATH),
  {
    name: "viewings-check-requested",
    user: "seeker",
    async run(context) {
      const screening = await context.user.api.get("/screening");
      await context.app.stubRequests("/screening", { ...screening, checkStatus: "not_started" });
      await openChangedList(context, "seeker", (viewings) =>
        viewings.map((viewing) => ({
          ...viewing,
          checkRequestedAt: viewing.createdAt,
          overlappingSlots: viewing.chosenSlot ? [] : viewing.slots.slice(0, 1),
        })),
      );
    },
  },
  {
    name: "viewings-loading",
    user: "seeker",
    async run({ app }) {
      await app.stallRequests("/viewings");
      await app.open(SENT_PATH);
    },
  },
  {
    name: "viewings-error",
    user: "seeker",
    async run({ app }) {
      await app.failRequests("/viewings");
      await app.open(SENT_PATH);
      await app.waitForText("Retry");
    },
  },
];

const incomingScenarios = [
  createTapScenario("incoming", "provider", INCOMING_PATH),
  createTapScenario("incoming-empty", "new", INCOMING_PATH),
  createTapScenario("incoming-decline", "provider", INCOMING_PATH, "Decline", "Already taken"),
  {
    name: "incoming-overlap",
    user: "provider",
    run: (context) =>
      openChangedList(context, "provider", (viewings) =>
        viewings.filter((viewing) => viewing.overlappingSlots.length > 0),
      ),
  },
  {
    name: "incoming-long-content",
    user: "provider",
    run: (context) =>
      openChangedList(context, "provider", (viewings) => {
        const viewing = viewings.find(({ screening }) => screening);
        const companyName = "Featherstonehaugh Interdisciplinary Architecture Collective";
        return [
          {
            ...viewing,
            seeker: { ...viewing.seeker, firstName: "Maximiliana-Alexandrina" },
            listing: { ...viewing.listing, title: LONG_TITLE },
            screening: { ...viewing.screening, companyName, monthlyBudget: 1_250_000 },
          },
        ];
      }),
  },
  {
    name: "incoming-offline",
    user: "provider",
    async run({ app }) {
      await app.open(INCOMING_PATH);
      await app.waitForText("Needs your answer");
      await app.setOffline(true);
    },
  },
];

const requestScenarios = [
  createTapScenario("request-pending", "seeker", SENT_PATH, /times proposed/),
  createTapScenario("request-accepted", "seeker", SENT_PATH, /Accepted/),
  createTapScenario("request-cancelled", "seeker", SENT_PATH, /Listing withdrawn/),
  createTapScenario("request-incoming", "provider", INCOMING_PATH, /Aisha/),
];

module.exports = [...listScenarios, ...incomingScenarios, ...requestScenarios];
