const { useDeployment } = require("../../test/deployment");
const { createMember } = require("../../test/factories/profiles");
const { connectSocket } = require("../../test/socketClient");
const { waitUntil } = require("../../test/waitUntil");

const deployment = useDeployment();

function isRefusingConnections(server) {
  return server
    .requestAsGuest()
    .get("/market")
    .then(
      () => false,
      () => true,
    );
}

test("SIGTERM lets a request in progress finish", async () => {
  const server = await deployment.startProcess();
  const agent = server.requestAs(await createMember(deployment.context));
  const block = await deployment.blockWrites("listings");
  const status = agent
    .post("/listings")
    .send({})
    .then((response) => response.status);
  await block.waitForWriter();

  server.stop("SIGTERM");
  await waitUntil(() => isRefusingConnections(server));
  await block.release();

  expect(await status).toBe(201);
});

test("SIGTERM closes sockets with the going-away code", async () => {
  const server = await deployment.startProcess();
  const socket = await connectSocket(server, await createMember(deployment.context));

  await server.stop("SIGTERM");

  expect(await socket.waitForClose()).toBe(1001);
});

test("SIGTERM ends the process with exit code 0", async () => {
  const server = await deployment.startProcess();

  expect(await server.stop("SIGTERM")).toBe(0);
});
