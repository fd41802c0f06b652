const fs = require("node:fs/promises");
const { useDeployment } = require("../../test/deployment");
const { createViewingParties } = require("../../test/factories/viewings");
const { uploadPhoto } = require("../../test/photoUpload");
const { waitUntil } = require("../../test/waitUntil");

const deployment = useDeployment();
const MAIL_RETRY_TIMEOUT_MS = 40_000;
const ACCOUNT = { email: "maya@example.com", password: "correct horse", displayName: "Maya" };

// A file in place of the directory fails every write, for root too.
async function uploadToFailingStorage() {
  const { provider, listing } = await createViewingParties(deployment.context);
  const server = await deployment.startProcess();
  await fs.writeFile(deployment.context.photoStorage.directory, "");
  return { listing, response: await uploadPhoto(server.requestAs(provider), listing) };
}

test("a sign-up during an SMTP outage succeeds, and its mail goes out later", async () => {
  const server = await deployment.startProcess();
  deployment.smtp.isAvailable = false;
  await server.requestAsGuest().post("/auth/signup").send(ACCOUNT).expect(201);
  await waitUntil(() => deployment.context.models.QueuedMail.count({ where: { attemptCount: 1 } }));

  deployment.smtp.isAvailable = true;

  const mail = await waitUntil(() => deployment.smtp.mails[0], MAIL_RETRY_TIMEOUT_MS);
  expect(mail.to).toBe(ACCOUNT.email);
});

test("a code request during an SMTP outage names the cause", async () => {
  const server = await deployment.startProcess();
  deployment.smtp.isAvailable = false;

  const response = await server
    .requestAsGuest()
    .post("/auth/code/request")
    .send({ email: ACCOUNT.email });

  expect(response).toMatchObject({ status: 503, body: { code: "mail_unavailable" } });
});

test("an upload to a failing storage names the cause", async () => {
  const { response } = await uploadToFailingStorage();

  expect(response).toMatchObject({ status: 503, body: { code: "storage_unavailable" } });
});

test("an upload to a failing storage leaves the listing as it was", async () => {
  const { listing } = await uploadToFailingStorage();

  expect(await listing.reload()).toMatchObject({ status: "verified", revision: 1 });
});
