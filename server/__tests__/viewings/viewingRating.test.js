const { notifyMember } = require("../../test/factories/notifications");
const { createViewing, createViewingWithParties } = require("../../test/factories/viewings");
const { connectSocket } = require("../../test/socketClient");
const { useTestServer } = require("../../test/testServer");
const { createViewingClient } = require("../../test/viewingClient");

const server = useTestServer();
const { getViewing, rateViewing } = createViewingClient(server);

const createRequest = (status) => createViewingWithParties(server.context, { status });

test("ratings add up to the average and count on the listing", async () => {
  const { seeker, listing, viewing } = await createRequest("completed");
  const otherViewing = await createViewing(server.context, {
    seeker,
    listing,
    status: "completed",
  });
  await rateViewing(seeker, viewing, 5).expect(200);
  await rateViewing(seeker, otherViewing, 4).expect(200);

  const { body } = await server.requestAsGuest().get(`/listings/${listing.id}`);

  expect(body.provider).toMatchObject({ ratingCount: 2, ratingAverage: 4.5 });
});

test("simultaneous ratings of one viewing count once", async () => {
  const { seeker, provider, viewing } = await createRequest("completed");

  await Promise.all([rateViewing(seeker, viewing, 5), rateViewing(seeker, viewing, 5)]);

  expect(await provider.reload()).toMatchObject({ ratingCount: 1, ratingSum: 5 });
});

test.each(["accepted", "declined", "cancelled"])("a %s request cannot be rated", async (status) => {
  const { seeker, viewing } = await createRequest(status);

  await rateViewing(seeker, viewing, 1).expect(409);
});

test("a provider cannot rate", async () => {
  const { provider, viewing } = await createRequest("completed");

  await rateViewing(provider, viewing, 5).expect(403);
});

test.each([0, 6, 4.5])("%p is not a rating", async (rating) => {
  const { seeker, viewing } = await createRequest("completed");

  await rateViewing(seeker, viewing, rating).expect(400);
});

test("a provider does not see the rating of one seeker", async () => {
  const { seeker, provider, viewing } = await createRequest("completed");
  await rateViewing(seeker, viewing, 2).expect(200);

  const { body } = await getViewing(provider, viewing);

  expect(body.rating).toBeNull();
});

test("a rating sends no event to the provider", async () => {
  const { seeker, provider, viewing } = await createRequest("completed");
  const socket = await connectSocket(server, provider);

  await rateViewing(seeker, viewing, 2).expect(200);

  // Events arrive in order, so an event of the rating would precede this one.
  await notifyMember(server.context, provider);
  await socket.waitForEvent("notification.new");
  expect(socket.events).toHaveLength(1);
});
