const { DAY_MS, HOUR_MS, MINUTE_MS } = require("../../domain/time");
const { createMember } = require("../../test/factories/profiles");
const { buildSlot, createViewingWithParties } = require("../../test/factories/viewings");
const { useTestServer } = require("../../test/testServer");
const { createViewingClient } = require("../../test/viewingClient");

const server = useTestServer();
const { acceptViewing, cancelViewing, declineViewing, getViewing, updateViewing } =
  createViewingClient(server);

const createRequest = (options) => createViewingWithParties(server.context, options);
const buildSlots = (...hourCounts) => hourCounts.map((count) => buildSlot(server.context, count));

describe("accepting", () => {
  test("sets the chosen slot", async () => {
    const slots = buildSlots(24, 48);
    const { provider, viewing } = await createRequest({ slots });

    const { body } = await acceptViewing(provider, viewing, slots[1]);

    expect(body).toMatchObject({ status: "accepted", chosenSlot: slots[1].toISOString() });
  });

  test("needs a slot", async () => {
    const { provider, viewing } = await createRequest();

    const { body } = await updateViewing(provider, viewing, { status: "accepted" });

    expect(body.fields).toEqual({ chosenSlot: "required" });
  });

  test("refuses a slot that was not proposed", async () => {
    const { provider, viewing } = await createRequest({ slots: buildSlots(24) });

    const { body } = await acceptViewing(provider, viewing, buildSlot(server.context, 25));

    expect(body.fields).toEqual({ chosenSlot: "slot_not_proposed" });
  });

  test("refuses a slot that has passed", async () => {
    const { provider, viewing } = await createRequest({ slots: buildSlots(24, 48) });
    server.clock.advanceTime(DAY_MS);

    const { body } = await acceptViewing(provider, viewing, viewing.slots[0]);

    expect(body.fields).toEqual({ chosenSlot: "slot_passed" });
  });

  test("is forbidden to the seeker", async () => {
    const { seeker, viewing } = await createRequest();

    await acceptViewing(seeker, viewing).expect(403);
  });

  test("does not reveal the request to a stranger", async () => {
    const { viewing } = await createRequest();

    await acceptViewing(await createMember(server.context), viewing).expect(404);
  });

  test.each(["accepted", "declined", "cancelled"])("conflicts with status %s", async (status) => {
    const { provider, viewing } = await createRequest({ status });

    await acceptViewing(provider, viewing).expect(409);
  });

  test("works while the listing is being updated, and shows its verified title", async () => {
    const { provider, listing, viewing } = await createRequest();
    await server.requestAs(provider).patch(`/listings/${listing.id}`).send({ title: "Unverified" });

    const { body } = await acceptViewing(provider, viewing).expect(200);

    expect(body.listing).toMatchObject({ title: listing.title, availability: "updating" });
  });
});

describe("declining", () => {
  test("shows the reason to the seeker", async () => {
    const { seeker, provider, viewing } = await createRequest();
    await declineViewing(provider, viewing, "Already taken");

    const { body } = await getViewing(seeker, viewing);

    expect(body).toMatchObject({ status: "declined", declineReason: "Already taken" });
  });

  test("needs a reason", async () => {
    const { provider, viewing } = await createRequest();

    const { body } = await declineViewing(provider, viewing, "  ");

    expect(body.fields).toEqual({ declineReason: "required" });
  });
});

describe("cancelling", () => {
  test.each(["pending", "accepted"])(
    "a %s request needs no reason from a seeker",
    async (status) => {
      const { seeker, viewing } = await createRequest({ status });

      const { body } = await cancelViewing(seeker, viewing);

      expect(body).toMatchObject({ status: "cancelled", cancelledBy: "seeker" });
    },
  );

  test("an accepted viewing needs a reason from a provider", async () => {
    const { provider, viewing } = await createRequest({ status: "accepted" });

    const { body } = await cancelViewing(provider, viewing);

    expect(body.fields).toEqual({ cancelReason: "required" });
  });
});

describe("consent", () => {
  test.each([true, false])("can be set to %s on an open request", async (shareScreening) => {
    const { seeker, provider, viewing } = await createRequest({ shareScreening: !shareScreening });
    await updateViewing(seeker, viewing, { shareScreening }).expect(200);

    const { body } = await getViewing(provider, viewing);

    expect(body.screening !== null).toBe(shareScreening);
  });

  test("cannot be given by the provider", async () => {
    const { provider, viewing } = await createRequest();

    await updateViewing(provider, viewing, { shareScreening: true }).expect(403);
  });

  test("cannot be combined with a status change", async () => {
    const { provider, viewing } = await createRequest();
    const body = { status: "accepted", chosenSlot: viewing.slots[0], shareScreening: true };

    await updateViewing(provider, viewing, body).expect(400);
  });

  test("cannot be changed on a closed request", async () => {
    const { seeker, viewing } = await createRequest({ status: "declined" });

    await updateViewing(seeker, viewing, { shareScreening: true }).expect(409);
  });
});

describe("before the job has run", () => {
  test("a request is expired 7 days after its creation, and offers no answer", async () => {
    const { provider, viewing } = await createRequest({ slots: buildSlots(30 * 24) });
    server.clock.advanceTime(7 * DAY_MS);

    const { body } = await getViewing(provider, viewing);

    expect(body).toMatchObject({ status: "expired", allowedActions: ["chat"] });
  });

  test("an expired request cannot be accepted", async () => {
    const { provider, viewing } = await createRequest({ slots: buildSlots(30 * 24) });
    server.clock.advanceTime(7 * DAY_MS);

    await acceptViewing(provider, viewing).expect(409);
  });

  test.each([
    { minuteCount: 29, expectedStatus: "accepted" },
    { minuteCount: 30, expectedStatus: "completed" },
  ])("a viewing is $expectedStatus $minuteCount minutes after its start", async (testCase) => {
    const { seeker, viewing } = await createRequest({ status: "accepted", slots: buildSlots(3) });
    server.clock.advanceTime(3 * HOUR_MS + testCase.minuteCount * MINUTE_MS);

    const { body } = await getViewing(seeker, viewing);

    expect(body.status).toBe(testCase.expectedStatus);
  });
});
