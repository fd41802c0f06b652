const { DAY_MS, HOUR_MS } = require("../../domain/time");
const closureJob = require("../../services/cron/viewingClosureJob");
const reminderJob = require("../../services/cron/viewingReminderJob");
const { buildSlot, createViewingWithParties } = require("../../test/factories/viewings");
const { useTestServer } = require("../../test/testServer");
const { createViewingClient } = require("../../test/viewingClient");

const server = useTestServer();
const { acceptViewing, cancelViewing, getNotifications, rateViewing } = createViewingClient(server);

/** Runs `job` as two server processes would, and then once more. */
async function runRepeatedly(job) {
  await Promise.all([job.run(server.context), job.run(server.context)]);
  await job.run(server.context);
}

describe("the closure job", () => {
  test.each([
    { role: "seeker", status: "pending", expectedTitle: "Request expired" },
    { role: "provider", status: "pending", expectedTitle: "Request expired" },
    { role: "seeker", status: "accepted", expectedTitle: "How was your viewing?" },
  ])(
    "notifies the $role of a due $status request once",
    async ({ role, status, expectedTitle }) => {
      const parties = await createViewingWithParties(server.context, { status });
      server.clock.advanceTime(2 * DAY_MS);

      await runRepeatedly(closureJob);

      const { body } = await getNotifications(parties[role]);
      expect(body.items).toMatchObject([{ title: expectedTitle }]);
    },
  );

  test("stores no notification for an account that was deleted after the expiry", async () => {
    const { seeker } = await createViewingWithParties(server.context);
    server.clock.advanceTime(2 * DAY_MS);
    await server.requestAs(seeker).delete("/account").expect(204);

    await closureJob.run(server.context);

    const { Notification } = server.context.models;
    expect(await Notification.count({ where: { userId: seeker.id } })).toBe(0);
  });

  test("leaves a request that is not due", async () => {
    const { viewing } = await createViewingWithParties(server.context);

    await closureJob.run(server.context);

    expect((await viewing.reload()).status).toBe("pending");
  });

  test("does not ask for a rating that was already given", async () => {
    const options = { status: "accepted" };
    const { seeker, viewing } = await createViewingWithParties(server.context, options);
    server.clock.advanceTime(2 * DAY_MS);
    await rateViewing(seeker, viewing, 5).expect(200);

    await closureJob.run(server.context);

    expect((await getNotifications(seeker)).body.items).toEqual([]);
  });
});

describe("the reminder job", () => {
  async function acceptViewingIn72Hours() {
    const slots = [buildSlot(server.context, 72)];
    const parties = await createViewingWithParties(server.context, { slots });
    await acceptViewing(parties.provider, parties.viewing).expect(200);
    return parties;
  }

  async function listRemindedAddresses(elapsedHourCount) {
    server.clock.advanceTime(elapsedHourCount * HOUR_MS);
    await runRepeatedly(reminderJob);
    const mails = await server.deliverMail();
    return mails.filter(({ subject }) => subject.includes("coming up")).map(({ to }) => to);
  }

  test("mails both parties once, a day before the viewing", async () => {
    const { seeker, provider } = await acceptViewingIn72Hours();

    expect(await listRemindedAddresses(48)).toEqual([seeker.email, provider.email]);
  });

  test("mails nobody earlier", async () => {
    await acceptViewingIn72Hours();

    expect(await listRemindedAddresses(47)).toEqual([]);
  });

  test("mails nobody once the viewing has started", async () => {
    await acceptViewingIn72Hours();

    expect(await listRemindedAddresses(72)).toEqual([]);
  });

  test("mails nobody about a cancelled viewing", async () => {
    const { seeker, viewing } = await acceptViewingIn72Hours();
    await cancelViewing(seeker, viewing).expect(200);

    expect(await listRemindedAddresses(48)).toEqual([]);
  });
});
