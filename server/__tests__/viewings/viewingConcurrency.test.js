const { setTimeout: delay } = require("node:timers/promises");
const {
  buildViewingInput,
  createViewingParties,
  createViewingWithParties,
} = require("../../test/factories/viewings");
const { useTestServer } = require("../../test/testServer");
const { createViewingClient } = require("../../test/viewingClient");

const server = useTestServer();
const { acceptViewing, declineViewing, getNotifications, getViewing, postViewing } =
  createViewingClient(server);

// Archiving runs more statements before it locks the request. The delays vary which call wins.
const DELAYS_MS = [0, 2, 4, 8, 16, 32];

const CONSISTENT_OUTCOMES = {
  accepted: { httpStatuses: [200, 409, 200], titles: ["Viewing accepted"], cancelReason: null },
  declined: { httpStatuses: [409, 200, 200], titles: ["Request declined"], cancelReason: null },
  cancelled: {
    httpStatuses: [409, 409, 200],
    titles: ["Request cancelled"],
    cancelReason: "Listing withdrawn",
  },
};

function archiveListing(provider, listing) {
  return server.requestAs(provider).post(`/listings/${listing.id}/archive`).send({});
}

test.each(DELAYS_MS)(
  "an accept and a decline %i ms after an archive end in one consistent state",
  async (delayMs) => {
    const { seeker, provider, listing, viewing } = await createViewingWithParties(server.context);

    const responses = await Promise.all([
      delay(delayMs).then(() => acceptViewing(provider, viewing)),
      delay(delayMs).then(() => declineViewing(provider, viewing)),
      archiveListing(provider, listing),
    ]);

    const { body: finalViewing } = await getViewing(seeker, viewing);
    const { body: notifications } = await getNotifications(seeker);
    expect({
      httpStatuses: responses.map(({ status }) => status),
      titles: notifications.items.map(({ title }) => title),
      cancelReason: finalViewing.cancelReason,
    }).toEqual(CONSISTENT_OUTCOMES[finalViewing.status]);
  },
);

test.each(DELAYS_MS)(
  "an archive %i ms after a new request leaves none pending",
  async (delayMs) => {
    const { seeker, provider, listing } = await createViewingParties(server.context);

    await Promise.all([
      postViewing(seeker, buildViewingInput(server.context, listing)),
      delay(delayMs).then(() => archiveListing(provider, listing).expect(200)),
    ]);

    const { ViewingRequest } = server.context.models;
    expect(await ViewingRequest.count({ where: { status: "pending" } })).toBe(0);
  },
);

test.each(DELAYS_MS)("a block %i ms after an accept leaves no viewing", async (delayMs) => {
  const { seeker, provider, viewing } = await createViewingWithParties(server.context);
  const blockProvider = () => server.requestAs(seeker).put(`/blocked-users/${provider.id}`);

  await Promise.all([acceptViewing(provider, viewing), delay(delayMs).then(blockProvider)]);

  expect((await getViewing(seeker, viewing)).body.status).toBe("cancelled");
});
