const { useDeployment } = require("../../test/deployment");
const { notifyMember } = require("../../test/factories/notifications");
const { createMember } = require("../../test/factories/profiles");
const { waitUntil } = require("../../test/waitUntil");

const deployment = useDeployment();
const MEMBER_COUNT = 30;

function startTwoProcesses() {
  return Promise.all([deployment.startProcess(), deployment.startProcess()]);
}

test("two processes deliver each queued mail once", async () => {
  const { context, smtp } = deployment;
  await startTwoProcesses();
  const members = await Promise.all(
    Array.from({ length: MEMBER_COUNT }, () => createMember(context)),
  );

  await Promise.all(members.map((member) => notifyMember(context, member)));
  await waitUntil(async () => (await context.models.QueuedMail.count()) === 0);

  expect(smtp.mails.map(({ to }) => to).sort()).toEqual(members.map(({ email }) => email).sort());
});

test("a rate limit reached on one process applies on the other", async () => {
  const [firstServer, secondServer] = await startTwoProcesses();
  const requestCode = (server) =>
    server.requestAsGuest().post("/auth/code/request").send({ email: "maya@example.com" });

  await waitUntil(async () => (await requestCode(firstServer)).status === 429);

  expect((await requestCode(secondServer)).status).toBe(429);
});
