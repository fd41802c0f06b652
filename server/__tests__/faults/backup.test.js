const { execFile } = require("node:child_process");
const fs = require("node:fs/promises");
const os = require("node:os");
const path = require("node:path");
const { promisify } = require("node:util");
const { useDeployment } = require("../../test/deployment");
const { createImage } = require("../../test/factories/listings");
const { createViewingParties } = require("../../test/factories/viewings");
const { createTemporaryEnvironment } = require("../../test/temporaryEnvironment");
const { storePhoto } = require("../../services/photos/photoFiles");

// The commands of "Backups" in docs/deployment.md.
const BACKUP_SCRIPT = `
  mkdir -p backup/storage
  cp -R "$STORAGE_DIRECTORY/." backup/storage
  pg_dump --format=custom --file=backup/database.dump "$DATABASE_URL"
  cp -R "$STORAGE_DIRECTORY/." backup/storage`;
const RESTORE_SCRIPT = `
  pg_restore --no-owner --exit-on-error --dbname="$DATABASE_URL" backup/database.dump
  cp -R backup/storage/. "$STORAGE_DIRECTORY"`;

const deployment = useDeployment();
let workingDirectory;
let restoredEnvironment;

beforeEach(async () => {
  workingDirectory = await fs.mkdtemp(path.join(os.tmpdir(), "floorlark-backup-"));
  restoredEnvironment = await createTemporaryEnvironment();
});

afterEach(async () => {
  await restoredEnvironment.destroy();
  await fs.rm(workingDirectory, { recursive: true });
});

function runScript(script, variables) {
  const options = { cwd: workingDirectory, env: { ...process.env, ...variables } };
  return promisify(execFile)("sh", ["-ec", script], options);
}

async function startFromBackup() {
  const { databaseUrl, storageDirectory } = deployment.context.config;
  const { DATABASE_URL, STORAGE_DIRECTORY } = restoredEnvironment.variables;
  await runScript(BACKUP_SCRIPT, {
    DATABASE_URL: databaseUrl,
    STORAGE_DIRECTORY: storageDirectory,
  });
  await runScript(RESTORE_SCRIPT, { DATABASE_URL, STORAGE_DIRECTORY });
  return deployment.startProcess({ DATABASE_URL, STORAGE_DIRECTORY });
}

test("a restored backup finds a listing by keyword and serves its photo", async () => {
  const photo = await storePhoto(deployment.context, await createImage().jpeg().toBuffer());
  await createViewingParties(deployment.context, { title: "Corner loft", photos: [photo] });

  const guest = (await startFromBackup()).requestAsGuest();

  const [card] = (await guest.get("/listings?q=loft")).body.items;
  expect(await guest.get(card.thumbnailUrl)).toMatchObject({ status: 200, type: "image/jpeg" });
});

test("a restored backup serves a check document to its owner", async () => {
  const { seeker } = await createViewingParties(deployment.context);
  const document = await createImage().png().toBuffer();
  const { body: check } = await (
    await deployment.startProcess()
  )
    .requestAs(seeker)
    .post("/checks")
    .field("consent", "true")
    .attach("document", document, "id.png");

  const restoredServer = await startFromBackup();

  const response = await restoredServer.requestAs(seeker).get(`/checks/${check.id}/document`);
  expect(response.body).toEqual(document);
});
