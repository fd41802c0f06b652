const { DAY_MS } = require("../../domain/time");
const { createListing } = require("../../test/factories/listings");
const { createViewing, createViewingWithParties } = require("../../test/factories/viewings");
const { useTestServer } = require("../../test/testServer");
const { createViewingClient } = require("../../test/viewingClient");

const server = useTestServer();
const { getViewing } = createViewingClient(server);

test.each([
  { status: "declined", dayCount: 0, expectedStatus: "declined" },
  { status: "cancelled", dayCount: 0, expectedStatus: "cancelled" },
  { status: "pending", dayCount: 2, expectedStatus: "expired" },
  { status: "accepted", dayCount: 2, expectedStatus: "completed" },
])("a provider's access ends when the request is $expectedStatus", async (testCase) => {
  const options = { status: testCase.status, shareScreening: true };
  const { provider, viewing } = await createViewingWithParties(server.context, options);
  server.clock.advanceTime(testCase.dayCount * DAY_MS);

  const { body } = await getViewing(provider, viewing);

  expect(body).toMatchObject({ status: testCase.expectedStatus, screening: null });
});

test("consent on one request does not extend to another with the same provider", async () => {
  const options = { status: "accepted", shareScreening: true };
  const { seeker, provider } = await createViewingWithParties(server.context, options);
  const listing = await createListing(server.context, { providerId: provider.id });
  const viewing = await createViewing(server.context, { seeker, listing, shareScreening: false });

  const { body } = await server.requestAs(provider).get("/viewings?role=provider");

  expect(body.items.find(({ id }) => id === viewing.id).screening).toBeNull();
});
