const fs = require("node:fs/promises");
const { addMilliseconds, HOUR_MS } = require("../../domain/time");
const expiredDataJob = require("../../services/cron/expiredDataJob");
const photoCleanupJob = require("../../services/cron/photoCleanupJob");
const { useDeployment } = require("../../test/deployment");
const { createViewingParties, createViewingWithParties } = require("../../test/factories/viewings");
const { uploadPhoto } = require("../../test/photoUpload");
const { waitUntil } = require("../../test/waitUntil");

const deployment = useDeployment();

/** Kills a server process when the request that `sendRequest` starts writes to `tableName`. */
async function killDuringWrite(tableName, sendRequest) {
  const server = await deployment.startProcess();
  const block = await deployment.blockWrites(tableName);
  const failedRequest = sendRequest(server).catch((error) => error);
  await block.waitForWriter();
  await server.stop("SIGKILL");
  await block.release();
  await failedRequest;
}

async function killDuringUpload() {
  const { provider, listing } = await createViewingParties(deployment.context, { photos: [] });
  await killDuringWrite("listing_photos", (server) =>
    uploadPhoto(server.requestAs(provider), listing),
  );
  return listing;
}

async function acceptViewing(server, { provider, viewing }) {
  const body = { status: "accepted", chosenSlot: viewing.slots[0] };
  return server.requestAs(provider).patch(`/viewings/${viewing.id}`).send(body).expect(200);
}

async function countStoredFiles() {
  const { storageDirectory } = deployment.context.config;
  const entries = await fs.readdir(storageDirectory, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).length;
}

test("a kill during an upload leaves the listing as it was", async () => {
  const listing = await killDuringUpload();

  await listing.reload({ include: "photos" });
  expect(listing.toJSON()).toMatchObject({ status: "verified", revision: 1, photos: [] });
});

test("the cleanup jobs delete the files of a killed upload", async () => {
  await killDuringUpload();
  expect(await countStoredFiles()).toBeGreaterThan(0);
  const clock = { now: () => addMilliseconds(new Date(), 2 * HOUR_MS) };

  for (const job of [photoCleanupJob, expiredDataJob]) {
    await job.run({ ...deployment.context, clock });
  }

  expect(await countStoredFiles()).toBe(0);
});

test("an acknowledged upload survives a kill", async () => {
  const { provider, listing } = await createViewingParties(deployment.context);
  const server = await deployment.startProcess();
  const { body: photo } = await uploadPhoto(server.requestAs(provider), listing);

  await server.stop("SIGKILL");

  const response = await (await deployment.startProcess()).requestAsGuest().get(photo.url);
  expect(response).toMatchObject({ status: 200, type: "image/jpeg" });
});

test("a kill during an accept leaves the request pending, with nobody notified", async () => {
  const { Notification, QueuedMail } = deployment.context.models;
  const parties = await createViewingWithParties(deployment.context);

  await killDuringWrite("notifications", (server) => acceptViewing(server, parties));

  expect(await parties.viewing.reload()).toMatchObject({ status: "pending", chosenSlot: null });
  expect([await Notification.count(), await QueuedMail.count()]).toEqual([0, 0]);
});

test("the invitation of an acknowledged accept is mailed after a kill", async () => {
  const parties = await createViewingWithParties(deployment.context);
  const server = await deployment.startProcess();
  await acceptViewing(server, parties);

  await server.stop("SIGKILL");
  await deployment.startProcess();

  const mail = await waitUntil(() =>
    deployment.smtp.mails.find(({ to }) => to === parties.seeker.email),
  );
  expect(mail.attachments[0].content.toString()).toContain("BEGIN:VEVENT");
});
