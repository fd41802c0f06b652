const { MINUTE_MS } = require("../../domain/time");
const {
  buildViewingInput,
  createViewingParties,
  createViewingWithParties,
} = require("../../test/factories/viewings");
const { connectSocket } = require("../../test/socketClient");
const { useTestServer } = require("../../test/testServer");
const { createViewingClient } = require("../../test/viewingClient");

const server = useTestServer();
const {
  acceptViewing,
  cancelViewing,
  declineViewing,
  getNotifications,
  postViewing,
  updateViewing,
} = createViewingClient(server);

test("a new request is mailed to the provider, with its times in the listing's zone", async () => {
  const listingOverrides = { city: "Chicago, IL", timeZone: "America/Chicago" };
  const { seeker, provider, listing } = await createViewingParties(
    server.context,
    listingOverrides,
  );
  server.clock.setTime("2027-03-10T12:00:00Z");
  const slots = ["2027-03-13T20:00:00Z", "2027-03-14T19:00:00Z"];

  await postViewing(seeker, buildViewingInput(server.context, listing, { slots })).expect(201);

  const times = expect.stringContaining("Sat, Mar 13 · 2:00 PM CT or Sun, Mar 14 · 2:00 PM CT");
  expect(await server.deliverMail()).toMatchObject([
    { to: provider.email, text: times, html: times },
  ]);
});

test("an accept notifies the seeker, with the time and a link to the request", async () => {
  const { seeker, provider, viewing } = await createViewingWithParties(server.context);

  await acceptViewing(provider, viewing);

  expect((await getNotifications(seeker)).body.items).toMatchObject([
    {
      title: "Viewing accepted",
      body: expect.stringContaining("Tue, Jan 12 · 10:00 AM ET"),
      target: { type: "viewingRequest", id: viewing.id },
    },
  ]);
});

test("the party who acts gets no notification", async () => {
  const { provider, viewing } = await createViewingWithParties(server.context);

  await acceptViewing(provider, viewing);

  expect((await getNotifications(provider)).body.items).toEqual([]);
});

test.each(["seeker", "provider"])("an accept reaches the %s's socket", async (role) => {
  const { viewing, ...parties } = await createViewingWithParties(server.context);
  const socket = await connectSocket(server, parties[role]);

  await acceptViewing(parties.provider, viewing);

  const payload = await socket.waitForEvent("request.updated");
  expect(payload).toEqual({ id: viewing.id, status: "accepted" });
});

test("a decline is mailed to the seeker with its reason", async () => {
  const { seeker, provider, viewing } = await createViewingWithParties(server.context);

  await declineViewing(provider, viewing, "Already taken");

  expect(await server.deliverMail()).toMatchObject([
    { to: seeker.email, text: expect.stringContaining("Reason: Already taken") },
  ]);
});

test("a cancelled pending request is mailed to the provider, with no calendar file", async () => {
  const { seeker, provider, viewing } = await createViewingWithParties(server.context);

  await cancelViewing(seeker, viewing);

  expect(await server.deliverMail()).toMatchObject([
    { to: provider.email, subject: "Request cancelled", attachments: [] },
  ]);
});

test.each([
  { from: false, to: true, expectedTitles: ["Screening shared"] },
  { from: true, to: false, expectedTitles: ["Screening withheld"] },
  { from: true, to: true, expectedTitles: [] },
])("setting consent from $from to $to gives the provider $expectedTitles", async (testCase) => {
  const options = { shareScreening: testCase.from };
  const { seeker, provider, viewing } = await createViewingWithParties(server.context, options);

  await updateViewing(seeker, viewing, { shareScreening: testCase.to }).expect(200);

  const { body } = await getNotifications(provider);
  expect(body.items.map(({ title }) => title)).toEqual(testCase.expectedTitles);
});

test("an accept during an SMTP outage succeeds, and its mail goes out later", async () => {
  const { provider, viewing } = await createViewingWithParties(server.context);
  server.smtp.isAvailable = false;
  await acceptViewing(provider, viewing).expect(200);
  await server.deliverMail();

  server.smtp.isAvailable = true;
  server.clock.advanceTime(MINUTE_MS);

  expect(await server.deliverMail()).toHaveLength(2);
});
