const { createMember } = require("../../test/factories/profiles");
const {
  buildSlot,
  createViewing,
  createViewingWithParties,
} = require("../../test/factories/viewings");
const { useTestServer } = require("../../test/testServer");
const { createViewingClient } = require("../../test/viewingClient");

const server = useTestServer();
const { acceptViewing, getViewing } = createViewingClient(server);

const buildSlots = (...hourCounts) => hourCounts.map((count) => buildSlot(server.context, count));
const formatInstants = (slots) => slots.map((slot) => slot.toISOString());

function createAcceptedViewing(hourCount) {
  const options = { status: "accepted", slots: buildSlots(hourCount) };
  return createViewingWithParties(server.context, options);
}

async function findOverlappingSlots(member, slots) {
  const query = { slots: formatInstants(slots).join(",") };
  const { body } = await server.requestAs(member).get("/viewings/overlaps").query(query);
  return body.overlappingSlots;
}

test("a provider sees which proposed slots overlap an accepted viewing", async () => {
  const { provider, listing } = await createAcceptedViewing(24);
  const viewing = await createViewing(server.context, { listing, slots: buildSlots(24.25, 48) });

  const { body } = await getViewing(provider, viewing);

  expect(body.overlappingSlots).toEqual(formatInstants(buildSlots(24.25)));
});

test("an overlapping slot can still be accepted", async () => {
  const { provider, listing } = await createAcceptedViewing(24);
  const viewing = await createViewing(server.context, { listing, slots: buildSlots(24) });

  await acceptViewing(provider, viewing).expect(200);
});

test("an accepted viewing does not overlap itself", async () => {
  const { seeker, viewing } = await createAcceptedViewing(24);

  const { body } = await getViewing(seeker, viewing);

  expect(body.overlappingSlots).toEqual([]);
});

test("a seeker's new slots overlap when they start within 30 minutes", async () => {
  const { seeker } = await createAcceptedViewing(24);
  const slots = buildSlots(23.75, 24.25);

  expect(await findOverlappingSlots(seeker, slots)).toEqual(formatInstants(slots));
});

test("back-to-back slots do not overlap", async () => {
  const { seeker } = await createAcceptedViewing(24);

  expect(await findOverlappingSlots(seeker, buildSlots(23.5, 24.5))).toEqual([]);
});

test("another person's viewings are not revealed", async () => {
  await createAcceptedViewing(24);
  const stranger = await createMember(server.context);

  expect(await findOverlappingSlots(stranger, buildSlots(24))).toEqual([]);
});
