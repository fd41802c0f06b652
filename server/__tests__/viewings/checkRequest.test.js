const { createModerator } = require("../../test/factories/profiles");
const { createCheck } = require("../../test/factories/screening");
const { createViewingWithParties } = require("../../test/factories/viewings");
const { useTestServer } = require("../../test/testServer");
const { createViewingClient } = require("../../test/viewingClient");

const server = useTestServer();
const { getNotifications, getViewing, requestCheck } = createViewingClient(server);

test("asking for a check twice notifies the seeker once", async () => {
  const { seeker, provider, viewing } = await createViewingWithParties(server.context);

  await requestCheck(provider, viewing).expect(200);
  await requestCheck(provider, viewing).expect(200);

  const { body } = await getNotifications(seeker);
  expect(body.items).toMatchObject([{ title: "Background check requested" }]);
});

test("a seeker cannot ask for a check", async () => {
  const { seeker, viewing } = await createViewingWithParties(server.context);

  await requestCheck(seeker, viewing).expect(403);
});

test("a check cannot be asked for after accepting", async () => {
  const options = { status: "accepted" };
  const { provider, viewing } = await createViewingWithParties(server.context, options);

  await requestCheck(provider, viewing).expect(409);
});

test("asking is not offered when the provider sees a passed check", async () => {
  const options = { shareScreening: true };
  const { seeker, provider, viewing } = await createViewingWithParties(server.context, options);
  await createCheck(server.context, { userId: seeker.id, status: "passed" });

  const { body } = await getViewing(provider, viewing);

  expect(body.allowedActions).not.toContain("request_check");
});

test("a withheld check changes nothing in the provider's response", async () => {
  const { seeker, provider, viewing } = await createViewingWithParties(server.context);
  const { body: bodyWithoutCheck } = await getViewing(provider, viewing);
  await createCheck(server.context, { userId: seeker.id, status: "passed" });

  const { body } = await getViewing(provider, viewing);

  expect(body).toEqual(bodyWithoutCheck);
});

test.each([
  { shareScreening: true, expectedTitles: ["Background check reviewed"] },
  { shareScreening: false, expectedTitles: [] },
])(
  "with consent $shareScreening, a decision gives the provider who asked $expectedTitles",
  async ({ shareScreening, expectedTitles }) => {
    const options = { shareScreening, checkRequestedAt: server.clock.now() };
    const { seeker, provider } = await createViewingWithParties(server.context, options);
    const check = await createCheck(server.context, { userId: seeker.id });
    const moderator = await createModerator(server.context);

    await server.requestAs(moderator).post(`/moderation/${check.id}/verify`).send({}).expect(200);

    const { body } = await getNotifications(provider);
    expect(body.items.map(({ title }) => title)).toEqual(expectedTitles);
  },
);
