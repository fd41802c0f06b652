const { createModerator } = require("../../test/factories/profiles");
const { createViewingWithParties } = require("../../test/factories/viewings");
const { useTestServer } = require("../../test/testServer");
const { waitUntil } = require("../../test/waitUntil");

const server = useTestServer();

const LIST_LOCK_WAITERS_SQL = `
  SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;

// Each of these cancels the viewing and notifies its parties.
const REQUEST_SENDERS = {
  "the seeker's deletion": ({ seeker }) => server.requestAs(seeker).delete("/account"),
  "the provider's deletion": ({ provider }) => server.requestAs(provider).delete("/account"),
  "a block by the seeker": ({ seeker, provider }) =>
    server.requestAs(seeker).put(`/blocked-users/${provider.id}`),
  "a block by the provider": ({ seeker, provider }) =>
    server.requestAs(provider).put(`/blocked-users/${seeker.id}`),
  "the provider's suspension": ({ moderator, provider }) =>
    server
      .requestAs(moderator)
      .post(`/moderation/users/${provider.id}/suspend`)
      .send({ reason: "Scam" }),
  "a takedown": ({ moderator, listing }) =>
    server
      .requestAs(moderator)
      .post(`/moderation/listings/${listing.id}/takedown`)
      .send({ reason: "Scam" }),
  archiving: ({ provider, listing }) =>
    server.requestAs(provider).post(`/listings/${listing.id}/archive`),
};

function waitForLockWaiters(expectedCount) {
  const { queryPrepared } = server.context;
  return waitUntil(
    async () => (await queryPrepared(LIST_LOCK_WAITERS_SQL)).length === expectedCount,
  );
}

/** Holds the viewing's row lock until every request waits for a lock, so that all overlap. */
async function sendOverlappingRequests(requestNames, fixture) {
  const responses = [];
  await server.context.sequelize.transaction(async (transaction) => {
    await fixture.viewing.reload({ lock: true, transaction });
    for (const name of requestNames) {
      responses.push(Promise.resolve(REQUEST_SENDERS[name](fixture)));
      await waitForLockWaiters(responses.length);
    }
  });
  return Promise.all(responses);
}

test.each([
  ["the provider's deletion", "the seeker's deletion"],
  ["the provider's suspension", "the seeker's deletion"],
  ["a block by the provider", "the seeker's deletion"],
  ["a block by the provider", "a block by the seeker"],
  ["a takedown", "the seeker's deletion"],
  ["archiving", "the seeker's deletion"],
  ["archiving", "a block by the seeker"],
])("%s and %s do not deadlock", async (firstName, secondName) => {
  const parties = await createViewingWithParties(server.context);
  const fixture = { ...parties, moderator: await createModerator(server.context) };

  const responses = await sendOverlappingRequests([firstName, secondName], fixture);

  expect(responses).toMatchObject([{ ok: true }, { ok: true }]);
});
