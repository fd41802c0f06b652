const { useDeployment } = require("../../test/deployment");
const { createMember } = require("../../test/factories/profiles");
const { createViewingParties } = require("../../test/factories/viewings");
const { connectSocket } = require("../../test/socketClient");
const { waitUntil } = require("../../test/waitUntil");

const deployment = useDeployment();
const CLIENT_COUNT = 8;
const MAX_RESPONSE_COUNT = 5000;

/** Browses and creates drafts from several clients while the database is cut and restored. */
async function runLoadAcrossOutage() {
  const server = await deployment.startProcess();
  const agent = server.requestAs(await createMember(deployment.context));
  const responses = [];
  let isRunning = true;

  async function runClient() {
    while (isRunning && responses.length < MAX_RESPONSE_COUNT) {
      responses.push(await agent.get("/listings"));
      responses.push(await agent.post("/listings").send({ title: "Corner loft" }));
    }
  }
  function waitForResponses(isMatch) {
    const startIndex = responses.length;
    return waitUntil(() => responses.slice(startIndex).filter(isMatch).length >= 30);
  }

  const clients = Promise.all(Array.from({ length: CLIENT_COUNT }, runClient));
  await waitForResponses((response) => response.ok);
  deployment.databaseProxy.cutConnections();
  await waitForResponses((response) => !response.ok);
  deployment.databaseProxy.acceptConnections();
  await waitForResponses((response) => response.ok);
  isRunning = false;
  await clients;
  return responses;
}

test("requests get 503 during an outage and succeed after it", async () => {
  const responses = await runLoadAcrossOutage();

  expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([200, 201, 503]));
});

test("every write acknowledged around an outage is stored", async () => {
  const responses = await runLoadAcrossOutage();

  const ids = responses.filter(({ status }) => status === 201).map(({ body }) => body.id);
  expect(await deployment.context.models.Listing.count({ where: { id: ids } })).toBe(ids.length);
});

test("GET /health reports an outage", async () => {
  const server = await deployment.startProcess();

  deployment.databaseProxy.cutConnections();

  const response = await server.requestAsGuest().get("/health");
  expect(response).toMatchObject({ status: 503, body: { code: "database_unavailable" } });
});

test("an outage closes sockets, which makes clients reconnect and fetch what they missed", async () => {
  const server = await deployment.startProcess();
  const socket = await connectSocket(server, await createMember(deployment.context));

  deployment.databaseProxy.cutConnections();
  deployment.databaseProxy.acceptConnections();

  expect(await socket.waitForClose()).toBe(1013);
});

test("sockets receive events again after an outage", async () => {
  const server = await deployment.startProcess();
  const { seeker, provider, listing } = await createViewingParties(deployment.context);
  const firstSocket = await connectSocket(server, provider);
  deployment.databaseProxy.cutConnections();
  deployment.databaseProxy.acceptConnections();
  await firstSocket.waitForClose();
  const reconnectSocket = (member) =>
    waitUntil(() => connectSocket(server, member).catch(() => null));

  const providerSocket = await reconnectSocket(provider);
  await (await reconnectSocket(seeker)).sendMessage({ listingId: listing.id, body: "Hello" });

  expect(await providerSocket.waitForEvent("message.new")).toMatchObject({ body: "Hello" });
});
